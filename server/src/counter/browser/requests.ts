const REQUEST_TIMEOUT_MS = 15_000;

/** A 401 reloads the page, which then shows the sign-in form in place of the orders. */
export async function sendRequest(url: string, init: RequestInit = {}): Promise<Response> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS), ...init });
  if (response.status === 401) location.reload();
  return response;
}

export async function readDocument(response: Response): Promise<Document> {
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

/** Fetches a part of the page for the pharmacy and search in the current address. */
export async function fetchFragment(path: string): Promise<Document> {
  const response = await sendRequest(path + location.search);
  if (!response.ok) throw new Error(`GET ${path} failed with status=${response.status}`);
  return readDocument(response);
}

/** The fallback is for an error page that a proxy, not the server, has produced. */
export function getErrorText(errorDocument: Document): string {
  const alert = errorDocument.querySelector('[role="alert"]');
  return alert?.textContent ?? 'Сервер недоступен. Попробуйте ещё раз';
}

import type { RequestOptions, TestResponse } from '../../support/requestSender';
import type { TestServer } from '../../support/testServer';

export interface RouteRequest extends Omit<RequestOptions, 'token'> {
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** Sent as multipart/form-data. */
  form?: Record<string, string | File>;
}

function buildFormData(fields: Record<string, string | File>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.set(name, value);
  return formData;
}

/** `route` is "METHOD /path/:param". `credential` goes in the bearer header and the page's cookie. */
export function sendRouteRequest(
  server: Pick<TestServer, 'sendRequest'>,
  route: string,
  credential: string | undefined,
  { params = {}, query, form, headers, body, rawBody }: RouteRequest,
): Promise<TestResponse> {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  return server.sendRequest(method, query ? `${path}?${new URLSearchParams(query)}` : path, {
    token: credential,
    body,
    rawBody: rawBody ?? (form && buildFormData(form)),
    headers: {
      Origin: 'http://localhost',
      ...(credential && { Cookie: `counter_key=${credential}` }),
      ...headers,
    },
  });
}

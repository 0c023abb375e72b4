export interface RequestOptions {
  /** Sent as the bearer token. */
  token?: string;
  /** Serialised as JSON. */
  body?: unknown;
  /** Sent unchanged; set its Content-Type in `headers`. */
  rawBody?: BodyInit;
  headers?: Record<string, string>;
}

export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON as it is on the wire (prices in roubles), or text for other media types. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

export type RequestSender = (
  method: string,
  path: string,
  options?: RequestOptions,
) => Promise<TestResponse>;

export function createRequestSender(
  fetchPath: (path: string, init: RequestInit) => Response | Promise<Response>,
): RequestSender {
  return async (method, path, { token, body, rawBody, headers } = {}) => {
    const response = await fetchPath(path, {
      method,
      body: rawBody ?? JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  };
}

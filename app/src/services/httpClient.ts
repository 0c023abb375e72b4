import { ProblemError, problemSchema } from '@medunitsa/domain/contract/problem';
import type { z } from 'zod';
import { ConnectionError } from './backend';
import type { TokenStore } from './tokenStore';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
}

type HttpClient = <Result>(
  method: string,
  path: string,
  responseSchema: z.ZodType<Result>,
  body?: unknown,
) => Promise<Result>;

/** A body that is not JSON, such as a captive portal's page, counts as no response. */
async function fetchJson(url: string, init: RequestInit): Promise<{ ok: boolean; json: unknown }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { ok: response.ok, json: response.status === 204 ? undefined : await response.json() };
  } catch {
    throw new ConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpClient({ baseUrl, tokenStore }: HttpClientOptions): HttpClient {
  return async (method, path, responseSchema, body) => {
    const token = await tokenStore.getToken();
    const headers: Record<string, string> = {};
    if (token !== null) headers.Authorization = `Bearer ${token}`;
    if (body !== undefined) headers['Content-Type'] = 'application/json';

    const url = baseUrl.replace(/\/$/, '') + path;
    const { ok, json } = await fetchJson(url, { method, headers, body: JSON.stringify(body) });
    if (ok) {
      const result = responseSchema.safeParse(json);
      if (result.success) return result.data;
    } else {
      const problem = problemSchema.safeParse(json);
      if (problem.success) throw new ProblemError(problem.data);
    }
    // JSON outside the contract comes from a proxy or a portal, not from our server.
    throw new ConnectionError('unreachable');
  };
}

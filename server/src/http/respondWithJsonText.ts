import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

const gzipAsync = promisify(gzip);
const MIN_COMPRESSED_LENGTH = 1024;
/** Skips short matches, which cost more than they save among ids, prices and times. */
const GZIP_OPTIONS = { strategy: constants.Z_FILTERED };

/**
 * Sends already serialised JSON, gzipped when it is large. One zlib call costs several times less
 * than the streams of Hono's `compress`. The `never` result satisfies any route's response type.
 */
export async function respondWithJsonText(c: Context, jsonText: string): Promise<never> {
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip' || jsonText.length < MIN_COMPRESSED_LENGTH) {
    return c.body(jsonText, 200, headers) as never;
  }
  return c.body(await gzipAsync(jsonText, GZIP_OPTIONS), 200, {
    ...headers,
    'Content-Encoding': 'gzip',
  }) as never;
}

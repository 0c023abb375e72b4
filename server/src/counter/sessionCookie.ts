import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';

const SESSION_COOKIE_NAME = 'counter_key';
const SESSION_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;
const COOKIE_PATH = '/counter';

/** `Origin` names the scheme that the browser used, also behind a proxy that terminates TLS. */
function isHttpsRequest(c: Context): boolean {
  return (c.req.header('Origin') ?? c.req.url).startsWith('https:');
}

/** The cookie holds the key itself, so revoking the key ends the session at once. */
export function setCounterSessionCookie(c: Context, key: string): void {
  setCookie(c, SESSION_COOKIE_NAME, key, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'Lax',
    secure: isHttpsRequest(c),
    maxAge: SESSION_MAX_AGE_SECONDS,
  });
}

export function getCounterSessionKey(c: Context): string | undefined {
  return getCookie(c, SESSION_COOKIE_NAME);
}

export function deleteCounterSessionCookie(c: Context): void {
  deleteCookie(c, SESSION_COOKIE_NAME, { path: COOKIE_PATH });
}

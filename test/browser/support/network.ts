import type { BrowserContext, Page } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const METRO_SOCKET_PATHS = ['/hot', '/message'];

function isApiUrl({ pathname }: URL): boolean {
  return pathname.startsWith('/v1/') || pathname === '/health';
}

/** Makes the server unreachable for `page`. The app itself still loads and reloads. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
}

export async function unblockApi(page: Page): Promise<void> {
  await page.unroute(isApiUrl);
}

export async function blockExternalRequests(context: BrowserContext): Promise<void> {
  await context.route(
    ({ hostname }) => !LOOPBACK_HOSTNAMES.includes(hostname),
    (route) => route.abort('blockedbyclient'),
  );
}

/** Connects Metro's sockets to a silent mock, so that a saved file cannot reload a running test. */
export async function disableHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(
    ({ pathname }) => METRO_SOCKET_PATHS.includes(pathname),
    () => undefined,
  );
}

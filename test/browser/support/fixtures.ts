import { test as baseTest, expect, type ConsoleMessage } from '@playwright/test';
import { createTestServer, type TestServer } from '../../support/testServer';
import { getWebAppSource } from './globalSetup';
import { blockExternalRequests, disableHotReload } from './network';
import { serveWebApp } from './webApp';

export { expect };

interface BrowserFixtures {
  /** The real server on an empty database of its own; `url` is also the `baseURL`. */
  server: TestServer & { url: string };
  /** Console errors, console warnings and uncaught errors so far. Any entry fails the test. */
  consoleProblems: string[];
}

function isConsoleProblem(message: ConsoleMessage): boolean {
  // Chromium logs every refused or blocked request, and tests cause those on purpose.
  if (message.text().startsWith('Failed to load resource')) return false;
  return message.type() === 'error' || message.type() === 'warning';
}

export const test = baseTest.extend<BrowserFixtures>({
  // Playwright reads a fixture's dependencies from this pattern, so it is required even when empty.
  server: async ({}, use) => {
    const server = await createTestServer();
    const site = await serveWebApp(server, getWebAppSource());
    await use({ ...server, url: site.url });
    await site.closeServer();
    await server.stopServer();
  },

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context }, use) => {
    await blockExternalRequests(context);
    if ('metroUrl' in getWebAppSource()) await disableHotReload(context);
    await use(context);
  },

  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('console', (message) => {
        if (isConsoleProblem(message)) problems.push(`${message.type()}: ${message.text()}`);
      });
      context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
      await use(problems);
      expect(problems, 'browser console').toEqual([]);
    },
    { auto: true },
  ],
});

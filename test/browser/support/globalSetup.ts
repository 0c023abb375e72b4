import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportWebApp, type WebAppSource } from './webApp';

export function getWebAppSource(): WebAppSource {
  const { METRO_URL, WEB_EXPORT_DIRECTORY } = process.env;
  if (METRO_URL) return { metroUrl: METRO_URL };
  if (WEB_EXPORT_DIRECTORY) return { exportDirectory: WEB_EXPORT_DIRECTORY };
  throw new Error('Global setup has not run: pass --config test/playwright.config.ts');
}

/** Exports the web app unless METRO_URL names a running Metro. Returns the teardown. */
export default async function prepareWebApp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.METRO_URL) return undefined;
  const exportDirectory = await mkdtemp(join(tmpdir(), 'medunitsa-web-'));
  await exportWebApp(exportDirectory);
  // Workers are separate processes that inherit this environment.
  process.env.WEB_EXPORT_DIRECTORY = exportDirectory;
  return () => rm(exportDirectory, { recursive: true });
}

import { setTimeout as sleep } from 'node:timers/promises';
import { spawnExpo } from './expoCli';
import { LOOPBACK_HOST } from './addresses';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 120_000;

interface MetroOptions {
  metroPort: number;
  apiPort: number;
  /** When false, Metro binds 127.0.0.1 alone. */
  servesNetwork: boolean;
}

/** Starts Metro and ties its lifetime to this process: when either ends, so does the other. */
export function startMetro({ metroPort, apiPort, servesNetwork }: MetroOptions): void {
  const args = ['start', '--port', String(metroPort), servesNetwork ? '--lan' : '--localhost'];
  const metro = spawnExpo(args, { apiPort, stdio: 'inherit' });
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => metro.kill());
  }
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function waitForPage(url: string): Promise<string> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => undefined);
    if (response) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro did not answer at url=${url} within ${START_TIMEOUT_MS} ms`);
}

/** Metro bundles on the first request. Making it here spares the first visitor a blank page. */
export async function prebuildWebBundle(metroPort: number): Promise<void> {
  const metroUrl = `http://${LOOPBACK_HOST}:${metroPort}`;
  const html = await waitForPage(metroUrl);
  for (const [, scriptPath] of html.matchAll(/<script src="(\/[^"]+)"/g)) {
    // Metro prints a compilation error itself and keeps running, so the status is not checked.
    await (await fetch(metroUrl + scriptPath)).arrayBuffer();
  }
}

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { SmsInbox } from '@medunitsa/dev/server/smsInbox';
import type { MockSmsGateway } from './mockSmsGateway';
import { createRequestSender, type RequestSender } from './requestSender';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** Shared by the processes of one test file, as by those of one deployment. */
const AUTH_SECRET = randomBytes(32).toString('hex');

interface ServerProcessOptions {
  databaseUrl: string;
  smsGateway: MockSmsGateway;
  /** Overrides settings; `undefined` unsets one. */
  env?: Record<string, string | undefined>;
}

export interface ServerProcess {
  url: string;
  sendRequest: RequestSender;
  /** The mock gateway's inbox, under the name that `signInShopper` expects. */
  smsSender: SmsInbox;
  /** Standard output and standard error. */
  logLines: string[];
  /** Sends `signal` (SIGTERM by default). Resolves to the exit code, null if the signal killed it. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry on a free loopback port. Rejects with its output if it exits early. */
export async function startServerProcess({
  databaseUrl,
  smsGateway,
  env,
}: ServerProcessOptions): Promise<ServerProcess> {
  const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', AUTH_SECRET };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...settings, ...smsGateway.env, ...env },
  });
  const exitCodePromise = once(child, 'close').then(([exitCode]): number | null => exitCode);

  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes('"Server listening"')) resolve(JSON.parse(line).port);
      });
    }
    exitCodePromise.then((exitCode) => {
      reject(new Error(`The server exited with code=${exitCode}:\n${logLines.join('\n')}`));
    }, reject);
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    logLines,
    smsSender: smsGateway.inbox,
    sendRequest: createRequestSender((path, init) => fetch(url + path, init)),
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}

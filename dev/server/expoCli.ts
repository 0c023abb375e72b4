import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const DEV_APP_DIRECTORY = fileURLToPath(new URL('../app/', import.meta.url));

interface ExpoOptions {
  /** The port of the API. When omitted, the app calls the origin of its own page. */
  apiPort?: number;
  stdio: StdioOptions;
}

/** Runs the Expo CLI on the dev entry, with no access to Expo's online services. */
export function spawnExpo(args: string[], { apiPort, stdio }: ExpoOptions): ChildProcess {
  const cliPath = createRequire(DEV_APP_DIRECTORY).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: DEV_APP_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_API_PORT: apiPort?.toString(),
    },
  });
}

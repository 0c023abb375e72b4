import { pino } from 'pino';
import { afterEach, expect, test, vi } from 'vitest';
import { openDevDatabase } from './devDatabase';
import { buildDatabaseUrl } from './localDatabase';

afterEach(() => {
  vi.unstubAllEnvs();
});

test('names the cause and the setting in one line when it cannot connect', async () => {
  vi.stubEnv('DATABASE_URL', buildDatabaseUrl('medunitsa_missing'));
  await expect(openDevDatabase(pino({ level: 'silent' }))).rejects.toThrow(
    /^.*medunitsa_missing.*set DATABASE_URL=.*$/,
  );
});

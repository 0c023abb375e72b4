import { createRouter } from '@medunitsa/server/http/router';
import { startHttpServer } from '@medunitsa/server/runtime/httpServer';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from './addresses';
import { findFreePort } from './findFreePort';

test('skips a port that is in use', async () => {
  const { address, closeServer } = await startHttpServer(createRouter(), LOOPBACK_HOST, 0);
  onTestFinished(closeServer);
  expect(await findFreePort(address.port)).toBeGreaterThan(address.port);
});

import { afterEach, expect } from 'vitest';
import { findHeldMismatches } from './orderFixtures';
import type { TestServer } from './testServer';
import { useTestServer } from './useTestServer';

/** `useTestServer`, which also checks after each test that held equals the live order lines. */
export function useOrderServer(): TestServer {
  const server = useTestServer();
  afterEach(async () => {
    expect(await findHeldMismatches(server)).toEqual([]);
  });
  return server;
}

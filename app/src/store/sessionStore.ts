import { accountSchema, type Account } from '@medunitsa/domain/contract/accounts';
import { z } from 'zod';
import { queryClient } from '../services/queryClient';
import type { TokenStore } from '../services/tokenStore';
import { createPersistedStore, resetAccountStores } from './persistedStore';
import { hideSnackbar } from './snackbarStore';

export const useSessionStore = createPersistedStore({
  name: 'session',
  version: 1,
  scope: 'device',
  schema: z.object({
    /** The owner of the account-scoped stores. It outlives an expired session, as they do. */
    account: accountSchema.nullable(),
    status: z.enum(['signed-out', 'signed-in', 'expired']),
  }),
  initialState: { account: null, status: 'signed-out' },
});

export function useSignedInAccount(): Account | null {
  return useSessionStore(({ status, account }) => (status === 'signed-in' ? account : null));
}

/** Compare before and after a request, and discard a response that belongs to another account. */
export function getDataOwnerId(): string | null {
  return useSessionStore.getState().account?.id ?? null;
}

export function saveAccount(account: Account): void {
  if (account.id === getDataOwnerId()) useSessionStore.setState({ account });
}

async function clearAccountData(): Promise<void> {
  // A pending undo would restore the previous account's data.
  hideSnackbar();
  queryClient.removeQueries({ type: 'inactive' });
  const storesReset = resetAccountStores();
  // The owner changes in the same tick, so a late response fails its owner check.
  useSessionStore.resetState();
  await storesReset;
}

export async function startSession(
  tokenStore: TokenStore,
  token: string,
  account: Account,
): Promise<void> {
  const ownerId = getDataOwnerId();
  if (ownerId !== null && ownerId !== account.id) await clearAccountData();
  await tokenStore.saveToken(token);
  useSessionStore.setState({ account, status: 'signed-in' });
}

/** Forgets the session and its data on this phone. Revoke the token on the server first. */
export async function endSession(tokenStore: TokenStore): Promise<void> {
  await tokenStore.deleteToken();
  await clearAccountData();
}

/** Handles a 401. The account's data stays, for when the same account signs in again. */
export async function expireSession(tokenStore: TokenStore): Promise<void> {
  if (useSessionStore.getState().status !== 'signed-in') return;
  useSessionStore.setState({ status: 'expired' });
  await tokenStore.deleteToken();
}

/** The iOS keychain outlives a reinstall, so a token may remain without its session. */
export async function deleteOrphanedToken(tokenStore: TokenStore): Promise<void> {
  if (useSessionStore.getState().status !== 'signed-in') await tokenStore.deleteToken();
}

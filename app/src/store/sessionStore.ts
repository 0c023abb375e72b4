import { accountSchema, type Account } from '@medunitsa/domain/contract/accounts';
import { z } from 'zod';
import { queryClient } from '../services/queryClient';
import type { TokenStore } from '../services/tokenStore';
import {
  createPersistedStore,
  findAccountStoresOwner,
  resetAccountStores,
  setAccountStoresOwner,
} from './persistedStore';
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

/** Otherwise the next launch could sync the previous account's data with the new token. */
async function deleteStoredSession(): Promise<void> {
  useSessionStore.resetState();
  const isDeleted = await useSessionStore.waitUntilSaved();
  if (!isDeleted) throw new Error('Failed to delete the previous session from storage');
}

export async function startSession(
  tokenStore: TokenStore,
  token: string,
  account: Account,
): Promise<void> {
  const ownerId = getDataOwnerId();
  if (ownerId !== account.id) {
    if (ownerId !== null) await clearAccountData();
    await deleteStoredSession();
  }
  await tokenStore.saveToken(token);
  useSessionStore.setState({ account, status: 'signed-in' });
  await setAccountStoresOwner(account);
}

/** Forgets the session and its data on this phone. Revoke the token on the server first. */
export async function endSession(tokenStore: TokenStore): Promise<void> {
  await clearAccountData();
  await tokenStore.deleteToken();
}

/** Handles a 401. The account's data stays, for when the same account signs in again. */
export async function expireSession(tokenStore: TokenStore): Promise<void> {
  if (useSessionStore.getState().status !== 'signed-in') return;
  useSessionStore.setState({ status: 'expired' });
  await tokenStore.deleteToken();
}

/** Reconciles the session, the account stores and the token after they have loaded. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const { account } = useSessionStore.getState();
  const owner = account ?? findAccountStoresOwner();
  if (owner) {
    // Data whose session was lost still belongs to its account, as it does after a 401.
    if (!account)
      useSessionStore.setState({ account: { ...owner, name: null }, status: 'expired' });
    await setAccountStoresOwner(owner);
  }
  // The iOS keychain outlives a reinstall, so a token may remain without its session.
  if (useSessionStore.getState().status !== 'signed-in') await tokenStore.deleteToken();
}

import { accountSchema } from '@medunitsa/domain/contract/accounts';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { i18n } from '../i18n/i18n';
import { showSnackbar } from './snackbarStore';
import { readValue, removeValueAndBackup, writeValue } from './storedValues';

/** Stored with each value, because the session's own value can be lost. Null for a guest. */
const dataOwnerSchema = accountSchema.pick({ id: true, phone: true }).nullable();
type DataOwner = z.infer<typeof dataOwnerSchema>;

interface PersistedStoreOptions<State> {
  name: string;
  /** Part of the storage key. Raising it needs a migration from the previous key. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** `account` data is cleared on sign-out and when another account signs in. */
  scope: 'account' | 'device';
}

interface Persistence {
  loadState(): Promise<void>;
  /** Also deletes a value that could not be read. */
  resetState(): void;
  getOwner(): DataOwner;
  /** A guest's state passes to `newOwner`; another account's is reset. */
  setOwner(newOwner: DataOwner): void;
  /** Resolves after pending writes, to whether the current state is in storage. */
  waitUntilSaved(): Promise<boolean>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistence;

const storesByScope: Record<'account' | 'device', Persistence[]> = { account: [], device: [] };

/**
 * A zustand store kept under its own key. zustand's `persist` is unsuitable: it writes before it
 * has loaded, and overwrites a value that it failed to read.
 */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  scope,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const key = `medunitsa.${name}.v${version}`;
  const valueSchema = z.object({ owner: dataOwnerSchema, state: schema });
  const store = create<State>(() => initialState);
  let status: 'loading' | 'loaded' | 'read-failed' = 'loading';
  let owner: DataOwner = null;
  let lastWrite = Promise.resolve(true);

  function enqueueWrite(write: () => Promise<void>): void {
    lastWrite = lastWrite.then(write).then(
      () => true,
      () => {
        showSnackbar(i18n.t('errors.saveFailed'));
        return false;
      },
    );
  }

  function saveState(): void {
    if (status === 'loading') return;
    const value = { owner, state: store.getState() };
    enqueueWrite(async () => {
      if (status === 'read-failed') throw new Error(`Refusing to overwrite the unread key=${key}`);
      await writeValue(key, valueSchema, value);
    });
  }

  async function loadState(): Promise<void> {
    status = 'loading';
    await lastWrite;
    let hasReadFailed = false;
    const value = await readValue(key, valueSchema).catch(() => {
      hasReadFailed = true;
      return null;
    });
    owner = value?.owner ?? null;
    store.setState(value?.state ?? initialState, true);
    status = hasReadFailed ? 'read-failed' : 'loaded';
  }

  function resetState(): void {
    status = 'loaded';
    store.setState(initialState, true);
    enqueueWrite(() => removeValueAndBackup(key));
  }

  function setOwner(newOwner: DataOwner): void {
    if (newOwner?.id === owner?.id) return;
    const isGuestState = owner === null;
    owner = newOwner;
    if (isGuestState) saveState();
    else resetState();
  }

  store.subscribe(saveState);
  const persistence: Persistence = {
    loadState,
    resetState,
    setOwner,
    getOwner: () => owner,
    waitUntilSaved: () => lastWrite,
  };
  storesByScope[scope].push(persistence);
  return Object.assign(store, persistence);
}

export async function loadPersistedStores(): Promise<void> {
  const stores = [...storesByScope.device, ...storesByScope.account];
  await Promise.all(stores.map((store) => store.loadState()));
}

/** Applies `update` to every account store in one tick, and resolves after their writes. */
async function updateAccountStores(update: (store: Persistence) => void): Promise<void> {
  for (const store of storesByScope.account) update(store);
  await Promise.all(storesByScope.account.map((store) => store.waitUntilSaved()));
}

export function findAccountStoresOwner(): DataOwner {
  return storesByScope.account.find((store) => store.getOwner())?.getOwner() ?? null;
}

export function setAccountStoresOwner(owner: NonNullable<DataOwner>): Promise<void> {
  return updateAccountStores((store) => store.setOwner(owner));
}

export function resetAccountStores(): Promise<void> {
  return updateAccountStores((store) => {
    store.resetState();
    store.setOwner(null);
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { i18n } from '../i18n/i18n';
import { showSnackbar } from './snackbarStore';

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
  scope: 'account' | 'device';
  loadState(): Promise<void>;
  resetState(): void;
  /** Resolves after pending writes, to whether the current state is in storage. */
  waitUntilSaved(): Promise<boolean>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistence;

const registeredStores: Persistence[] = [];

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
  const store = create<State>(() => initialState);
  let status: 'loading' | 'loaded' | 'read-failed' = 'loading';
  let lastWrite = Promise.resolve(true);

  async function readState(): Promise<State> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return initialState;
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      await AsyncStorage.setItem(`${key}.unreadable`, text);
      await AsyncStorage.removeItem(key);
      return initialState;
    }
  }

  async function writeState(state: State): Promise<boolean> {
    try {
      if (status === 'read-failed') throw new Error(`Refusing to overwrite the unread key=${key}`);
      await AsyncStorage.setItem(key, JSON.stringify(schema.encode(state)));
      return true;
    } catch {
      showSnackbar(i18n.t('errors.saveFailed'));
      return false;
    }
  }

  store.subscribe((state) => {
    if (status !== 'loading') lastWrite = lastWrite.then(() => writeState(state));
  });

  const persistence: Persistence = {
    scope,
    async loadState() {
      status = 'loading';
      await lastWrite;
      const state = await readState().catch(() => null);
      store.setState(state ?? initialState, true);
      status = state ? 'loaded' : 'read-failed';
    },
    resetState: () => store.setState(initialState, true),
    waitUntilSaved: () => lastWrite,
  };
  registeredStores.push(persistence);
  return Object.assign(store, persistence);
}

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.loadState()));
}

export async function resetAccountStores(): Promise<void> {
  const accountStores = registeredStores.filter((store) => store.scope === 'account');
  for (const store of accountStores) store.resetState();
  await Promise.all(accountStores.map((store) => store.waitUntilSaved()));
}

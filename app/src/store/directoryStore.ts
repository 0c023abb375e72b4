import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { useMemo } from 'react';
import { z } from 'zod';
import type { Backend } from '../services/backend';
import { createPersistedStore } from './persistedStore';
import { useCity, usePreferencesStore } from './preferencesStore';
import { createCachedArraySchema } from './storedValues';

/** Holds the current city only: a large city takes 0.7 MB of the 2 MB that Android allows a value. */
const useDirectoryStore = createPersistedStore({
  name: 'directory',
  version: 1,
  scope: 'device',
  schema: z.object({
    cityId: z.string().nullable(),
    version: z.int(),
    pharmacies: createCachedArraySchema<Pharmacy>(),
  }),
  initialState: { cityId: null, version: 0, pharmacies: [] },
});

/** Call with a response's `directoryVersion` before showing it. Fetches only on a mismatch. */
export async function loadDirectory(
  backend: Backend,
  cityId: string,
  version: number,
): Promise<Pharmacy[]> {
  const saved = useDirectoryStore.getState();
  if (saved.cityId === cityId && saved.version === version) return saved.pharmacies;
  const directory = await backend.getPharmacyDirectory(cityId);
  if (usePreferencesStore.getState().city?.id === cityId)
    useDirectoryStore.setState({ cityId, ...directory });
  return directory.pharmacies;
}

/** The current city's saved pharmacies; empty until `loadDirectory` has run for that city. */
export function usePharmaciesById(): ReadonlyMap<string, Pharmacy> {
  const city = useCity();
  const { cityId, pharmacies } = useDirectoryStore();
  return useMemo(
    () => new Map(cityId === city.id ? pharmacies.map((pharmacy) => [pharmacy.id, pharmacy]) : []),
    [city.id, cityId, pharmacies],
  );
}

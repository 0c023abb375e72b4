import { citySchema, type City } from '@medunitsa/domain/contract/regions';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

const preferencesSchema = z.object({
  city: citySchema.nullable(),
  sort: z.enum(['price', 'distance']),
  packSort: z.enum(['pack-price', 'unit-price']),
  only24h: z.boolean(),
  onlyOpenNow: z.boolean(),
  /** How far a plan's pharmacies may be; null is the whole city. */
  reachKm: z.number().nullable(),
});
type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = createPersistedStore({
  name: 'preferences',
  version: 1,
  scope: 'device',
  schema: preferencesSchema,
  initialState: {
    city: null,
    sort: 'price',
    packSort: 'pack-price',
    only24h: false,
    onlyOpenNow: false,
    reachKm: null,
  },
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

/** For screens behind the region picker, where a city is always chosen. */
export function useCity(): City {
  const city = usePreferencesStore((state) => state.city);
  if (!city) throw new Error('useCity was called before a city was chosen');
  return city;
}

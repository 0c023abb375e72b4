import { packOffersSchema, type Offer } from '@medunitsa/domain/contract/offers';
import { containsMedicine } from '@medunitsa/domain/offers/makers';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { createPersistedStore } from './persistedStore';
import { useCity } from './preferencesStore';
import { createCachedArraySchema } from './storedValues';

export const MAX_SAVED_PACK_COUNT = 20;
/** An offer takes 110 to 250 bytes, which keeps the value well within Android's 2 MB. */
export const MAX_SAVED_OFFER_COUNT = 6000;

const savedOffersSchema = packOffersSchema.extend({
  offers: createCachedArraySchema<Offer>(),
  cityId: z.string(),
  /** Epoch milliseconds. */
  savedAt: z.number(),
});
type SavedOffers = z.infer<typeof savedOffersSchema>;

const useSavedOffersStore = createPersistedStore({
  name: 'saved-offers',
  version: 1,
  scope: 'account',
  schema: z.object({ entries: z.array(savedOffersSchema) }),
  initialState: { entries: [] },
});

/** The current city's last-viewed offers, newest first. */
export function useSavedOffers(): SavedOffers[] {
  const cityId = useCity().id;
  return useSavedOffersStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.cityId === cityId)),
  );
}

export function findSavedOffers(cityId: string, medicineId: string): SavedOffers | undefined {
  return useSavedOffersStore
    .getState()
    .entries.find((entry) => entry.cityId === cityId && containsMedicine(entry.pack, medicineId));
}

/** `offers` are cheapest first. Past the limit, only each pharmacy's cheapest offer is kept. */
function limitOffers(offers: Offer[]): Offer[] {
  if (offers.length <= MAX_SAVED_OFFER_COUNT) return offers;
  const cheapestByPharmacyId = new Map<string, Offer>();
  for (const offer of offers) {
    if (!cheapestByPharmacyId.has(offer.pharmacyId))
      cheapestByPharmacyId.set(offer.pharmacyId, offer);
  }
  return [...cheapestByPharmacyId.values()];
}

function countOffers(entries: readonly SavedOffers[]): number {
  return entries.reduce((total, { offers }) => total + offers.length, 0);
}

/** Replaces the pack's previous entry, and evicts the oldest entries past the limits. */
export function saveOffers(newEntry: SavedOffers): void {
  const otherEntries = useSavedOffersStore
    .getState()
    .entries.filter(
      (entry) =>
        entry.cityId !== newEntry.cityId || !containsMedicine(entry.pack, newEntry.pack.medicineId),
    );
  const entries = [{ ...newEntry, offers: limitOffers(newEntry.offers) }, ...otherEntries];
  while (entries.length > MAX_SAVED_PACK_COUNT || countOffers(entries) > MAX_SAVED_OFFER_COUNT)
    entries.pop();
  useSavedOffersStore.setState({ entries });
}

export function clearSavedOffers(): void {
  useSavedOffersStore.resetState();
}

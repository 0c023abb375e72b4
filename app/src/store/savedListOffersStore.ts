import { packSchema } from '@medunitsa/domain/contract/catalogue';
import type { ListItem, ListItemOffers, ListOffers } from '@medunitsa/domain/contract/listSearch';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';
import { createCachedArraySchema } from './storedValues';

export const MAX_SAVED_SEARCH_COUNT = 5;
/** An offer tuple takes about 22 bytes. */
export const MAX_SAVED_LIST_OFFER_COUNT = 25_000;

type OfferTuple = [pharmacyIndex: number, medicineId: string, price: Kopecks, quantity: number];

const compactOffersSchema = z.object({
  pharmacies: createCachedArraySchema<{ pharmacyId: string; updatedAt: string }>(),
  items: z.array(
    z.object({
      medicineId: z.string(),
      qty: z.number(),
      pack: packSchema,
      offers: createCachedArraySchema<OfferTuple>(),
    }),
  ),
});
type CompactOffers = z.infer<typeof compactOffersSchema>;

/** The latest list searches, so that plans and list results can be called from offline. */
const useSavedListOffersStore = createPersistedStore({
  name: 'saved-list-offers',
  version: 1,
  scope: 'account',
  schema: z.object({
    searches: z.array(compactOffersSchema.extend({ key: z.string(), savedAt: z.number() })),
  }),
  initialState: { searches: [] },
});

function getSearchKey(cityId: string, items: readonly ListItem[]): string {
  return JSON.stringify([cityId, items.map(({ medicineId, qty }) => [medicineId, qty])]);
}

function compactOffers(items: readonly ListItemOffers[]): CompactOffers {
  const updateTimes = new Map(
    items.flatMap((item) => item.offers).map((offer) => [offer.pharmacyId, offer.updatedAt]),
  );
  const pharmacies = [...updateTimes].map(([pharmacyId, updatedAt]) => ({ pharmacyId, updatedAt }));
  const indexById = Object.fromEntries(
    pharmacies.map(({ pharmacyId }, index) => [pharmacyId, index]),
  );
  return {
    pharmacies,
    items: items.map((item) => ({
      ...item,
      offers: item.offers.map((offer) => [
        indexById[offer.pharmacyId],
        offer.medicineId,
        offer.price,
        offer.quantity,
      ]),
    })),
  };
}

function expandOffers({ pharmacies, items }: CompactOffers): ListItemOffers[] {
  return items.map((item) => ({
    ...item,
    offers: item.offers.map(([pharmacyIndex, medicineId, price, quantity]) => ({
      ...pharmacies[pharmacyIndex],
      medicineId,
      price,
      quantity,
    })),
  }));
}

function exceedsLimits(searches: readonly CompactOffers[]): boolean {
  const offerCount = searches
    .flatMap((search) => search.items)
    .reduce((total, item) => total + item.offers.length, 0);
  return searches.length > MAX_SAVED_SEARCH_COUNT || offerCount > MAX_SAVED_LIST_OFFER_COUNT;
}

/** Evicts the oldest searches past the limits. A search over the limit by itself is not saved. */
export function saveListOffers(
  cityId: string,
  items: readonly ListItem[],
  listOffers: ListOffers,
): void {
  const key = getSearchKey(cityId, items);
  const newSearch = { key, savedAt: Date.now(), ...compactOffers(listOffers.items) };
  if (exceedsLimits([newSearch])) return;
  const otherSearches = useSavedListOffersStore
    .getState()
    .searches.filter((search) => search.key !== key);
  const searches = [newSearch, ...otherSearches];
  while (exceedsLimits(searches)) searches.pop();
  useSavedListOffersStore.setState({ searches });
}

export function findSavedListOffers(
  cityId: string,
  items: readonly ListItem[],
): { items: ListItemOffers[]; savedAt: number } | undefined {
  const key = getSearchKey(cityId, items);
  const savedSearch = useSavedListOffersStore
    .getState()
    .searches.find((search) => search.key === key);
  return savedSearch && { items: expandOffers(savedSearch), savedAt: savedSearch.savedAt };
}

export function useHasSavedListOffers(cityId: string, items: readonly ListItem[]): boolean {
  const key = getSearchKey(cityId, items);
  return useSavedListOffersStore(({ searches }) => searches.some((search) => search.key === key));
}

export function clearSavedListOffers(): void {
  useSavedListOffersStore.resetState();
}

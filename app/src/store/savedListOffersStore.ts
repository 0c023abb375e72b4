import {
  decodeListOffers,
  listSearchResponseSchema,
  type ListItem,
  type ListItemOffers,
  type ListOffers,
  type ListSearchResponse,
} from '@medunitsa/domain/contract/listSearch';
import { convertToRoubles } from '@medunitsa/domain/money/kopecks';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

export const MAX_SAVED_SEARCH_COUNT = 5;
/** An offer takes about 18 bytes in the server's columnar format. */
export const MAX_SAVED_LIST_OFFER_COUNT = 30_000;

const savedSearchSchema = z.object({
  key: z.string(),
  /** Epoch milliseconds. */
  savedAt: z.number(),
  response: listSearchResponseSchema,
});
type SavedSearch = z.infer<typeof savedSearchSchema>;

/** The latest list searches, so that plans and list results can be called from offline. */
const useSavedListOffersStore = createPersistedStore({
  name: 'saved-list-offers',
  version: 1,
  scope: 'account',
  schema: z.object({ searches: z.array(savedSearchSchema) }),
  initialState: { searches: [] },
});

function getSearchKey(cityId: string, items: readonly ListItem[]): string {
  return JSON.stringify([cityId, items.map(({ medicineId, qty }) => [medicineId, qty])]);
}

function indexById(ids: readonly string[]): Record<string, number> {
  return Object.fromEntries(ids.map((id, index) => [id, index]));
}

/** The inverse of `decodeListOffers`. */
function encodeListOffers({ directoryVersion, items }: ListOffers): ListSearchResponse {
  const offers = items.flatMap((item) => item.offers);
  const updatedAtByPharmacyId = new Map(offers.map((offer) => [offer.pharmacyId, offer.updatedAt]));
  const pharmacyIds = [...updatedAtByPharmacyId.keys()];
  const pharmacyIndexes = indexById(pharmacyIds);
  const makerIndexes = indexById(
    items.flatMap(({ pack }) => pack.makers.map((maker) => maker.medicineId)),
  );
  return {
    directoryVersion,
    pharmacyIds,
    pharmacyUpdatedAt: [...updatedAtByPharmacyId.values()],
    offers: {
      pharmacyIndexes: offers.map((offer) => pharmacyIndexes[offer.pharmacyId]),
      makerIndexes: offers.map((offer) => makerIndexes[offer.medicineId]),
      pricesInRoubles: offers.map((offer) => convertToRoubles(offer.price)),
      quantities: offers.map((offer) => offer.quantity),
    },
    items: items.map(({ medicineId, qty, pack }) => ({ medicineId, qty, pack })),
  };
}

function exceedsLimits(searches: readonly SavedSearch[]): boolean {
  const offerCount = searches.reduce(
    (total, { response }) => total + response.offers.quantities.length,
    0,
  );
  return searches.length > MAX_SAVED_SEARCH_COUNT || offerCount > MAX_SAVED_LIST_OFFER_COUNT;
}

/** Evicts the oldest searches past the limits. A search over the limit by itself is not saved. */
export function saveListOffers(
  cityId: string,
  items: readonly ListItem[],
  listOffers: ListOffers,
): void {
  const key = getSearchKey(cityId, items);
  const newSearch = { key, savedAt: Date.now(), response: encodeListOffers(listOffers) };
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
  return (
    savedSearch && {
      items: decodeListOffers(savedSearch.response).items,
      savedAt: savedSearch.savedAt,
    }
  );
}

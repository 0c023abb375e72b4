import { groupItems } from '@medunitsa/domain/catalogue/collections';
import { mergeListItems } from '@medunitsa/domain/catalogue/mergeListItems';
import type {
  ListItem,
  ListSearchResponse,
  MakerOffers,
} from '@medunitsa/domain/contract/listSearch';
import type { AvailableOffer } from './availableOffersQuery';
import type { CityScope } from './cityScope';
import type { OfferCache } from './offerCache';
import type { VisiblePharmacy } from './visiblePharmaciesQuery';

interface Upload {
  pharmacy: VisiblePharmacy;
  timeMs: number;
}

/** Oldest first, which keeps the differences between upload times small. */
function collectUploads(offersByPack: AvailableOffer[][], pharmacies: VisiblePharmacy[]): Upload[] {
  const pharmacyIds = new Set<number>();
  for (const offers of offersByPack) {
    for (const offer of offers) pharmacyIds.add(offer.pharmacyId);
  }
  return pharmacies
    .filter((pharmacy) => pharmacyIds.has(pharmacy.id))
    .map((pharmacy) => ({ pharmacy, timeMs: Date.parse(pharmacy.updatedAt) }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** `offers` are one maker's, cheapest first. */
function encodeMakerOffers(
  offers: AvailableOffer[],
  indexesByPharmacyId: Map<number, number>,
): MakerOffers {
  const { medicineId, price: lowestKopecks } = offers[0];
  const quantities = new Array<number>(indexesByPharmacyId.size).fill(0);
  const extraKopecks = new Array<number>(indexesByPharmacyId.size).fill(0);
  for (const { pharmacyId, price, quantity } of offers) {
    const pharmacyIndex = indexesByPharmacyId.get(pharmacyId) as number;
    quantities[pharmacyIndex] = quantity;
    extraKopecks[pharmacyIndex] = price - lowestKopecks;
  }
  return {
    medicineId: String(medicineId),
    quantities,
    lowestKopecks,
    extraKopecks: extraKopecks.filter((_, pharmacyIndex) => quantities[pharmacyIndex] > 0),
  };
}

/** Builds the compact reply that `decodeListOffers` reads. */
export async function searchList(
  offerCache: OfferCache,
  scope: CityScope,
  requestedItems: ListItem[],
): Promise<ListSearchResponse> {
  const items = mergeListItems(scope.catalogue.packIndex, requestedItems);
  const packs = items.map((item) => item.pack);
  const { directoryVersion, pharmaciesById, offersByPack } = await offerCache.getCurrentOffers(
    scope,
    packs,
  );
  const uploads = collectUploads(offersByPack, [...pharmaciesById.values()]);
  const indexesByPharmacyId = new Map(uploads.map(({ pharmacy }, index) => [pharmacy.id, index]));
  return {
    directoryVersion,
    pharmacyIds: uploads.map(({ pharmacy }) => pharmacy.externalId),
    updatedAtDeltasMs: uploads.map(
      ({ timeMs }, index) => timeMs - (index > 0 ? uploads[index - 1].timeMs : 0),
    ),
    items: items.map((item, itemIndex) => {
      const makerGroups = groupItems(offersByPack[itemIndex], (offer) => offer.medicineId);
      const offersByMaker = Array.from(makerGroups.values(), (offers) =>
        encodeMakerOffers(offers, indexesByPharmacyId),
      );
      return { ...item, offersByMaker };
    }),
  };
}

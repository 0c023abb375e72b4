import { mergeListItems } from '@medunitsa/domain/catalogue/mergeListItems';
import type {
  ListItem,
  ListSearchResponse,
  MakerOffers,
} from '@medunitsa/domain/contract/listSearch';
import type { CityScope } from './cityScope';
import type { VisibleOffer, VisibleOffersQuery, VisiblePharmacy } from './visibleOffersQuery';

interface Upload {
  pharmacy: VisiblePharmacy;
  timeMs: number;
}

/** Oldest first, which keeps the differences between upload times small. */
function collectUploads(makerGroups: VisibleOffer[][]): Upload[] {
  const pharmacies = new Set<VisiblePharmacy>();
  for (const offers of makerGroups) {
    for (const offer of offers) pharmacies.add(offer.pharmacy);
  }
  return [...pharmacies]
    .map((pharmacy) => ({ pharmacy, timeMs: Date.parse(pharmacy.updatedAt) }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

function encodeMakerOffers(
  offers: VisibleOffer[],
  pharmacyIndexes: Map<VisiblePharmacy, number>,
): MakerOffers {
  const lowestKopecks = offers.reduce((lowest, { price }) => Math.min(lowest, price), Infinity);
  const quantities = new Array<number>(pharmacyIndexes.size).fill(0);
  const extraKopecks = new Array<number>(pharmacyIndexes.size).fill(0);
  for (const { pharmacy, price, quantity } of offers) {
    const pharmacyIndex = pharmacyIndexes.get(pharmacy) as number;
    quantities[pharmacyIndex] = quantity;
    extraKopecks[pharmacyIndex] = price - lowestKopecks;
  }
  return {
    medicineId: String(offers[0].medicineId),
    quantities,
    lowestKopecks,
    extraKopecks: extraKopecks.filter((_, pharmacyIndex) => quantities[pharmacyIndex] > 0),
  };
}

/** Builds the compact reply that `decodeListOffers` reads. */
export async function searchList(
  queryVisibleOffers: VisibleOffersQuery,
  scope: CityScope,
  requestedItems: ListItem[],
): Promise<ListSearchResponse> {
  const items = mergeListItems(scope.catalogue.packIndex, requestedItems);
  const packs = items.map((item) => item.pack);
  const { directoryVersion, makerGroupsByPack } = await queryVisibleOffers(scope, packs);
  const uploads = collectUploads(makerGroupsByPack.flat());
  const pharmacyIndexes = new Map(uploads.map(({ pharmacy }, index) => [pharmacy, index]));
  return {
    directoryVersion,
    pharmacyIds: uploads.map(({ pharmacy }) => pharmacy.externalId),
    updatedAtDeltasMs: uploads.map(
      ({ timeMs }, index) => timeMs - (index > 0 ? uploads[index - 1].timeMs : 0),
    ),
    items: items.map((item, itemIndex) => ({
      ...item,
      offersByMaker: makerGroupsByPack[itemIndex].map((offers) =>
        encodeMakerOffers(offers, pharmacyIndexes),
      ),
    })),
  };
}

import type { ListItem, ListItemOffers } from '../contract/listSearch';
import type { Offer } from '../contract/offers';
import type { Kopecks } from '../money/kopecks';
import type { SortOrder } from '../offers/offerFilters';
import { compareOffers } from '../offers/offerRows';
import {
  calculatePharmacyDistanceKm,
  compareByDistance,
  type CityContext,
  type PharmacyCandidate,
} from '../offers/pharmacyCandidates';

/** What one pharmacy has of a list. `getListCoverage` gives it item by item. */
export interface ListRow extends PharmacyCandidate {
  coveredCount: number;
  /** The sum of price × qty over the covered items. */
  subtotal: Kopecks;
  /** Parallel to the items: the cheapest covering offer, else the largest one, else null. */
  bestOffers: (Offer | null)[];
}

/** Offers of different makers are not added together: one offer must have the whole quantity. */
export function coversItem(offer: Offer, item: ListItem): boolean {
  return offer.quantity >= item.qty;
}

function compareOffersForItem(first: Offer, second: Offer, item: ListItem): number {
  return (
    Math.min(second.quantity, item.qty) - Math.min(first.quantity, item.qty) ||
    first.price - second.price ||
    // At an equal price the item's own maker wins, so a plan changes a maker only for a gain.
    Number(second.medicineId === item.medicineId) - Number(first.medicineId === item.medicineId) ||
    compareOffers(first, second)
  );
}

function selectBestOffers(items: readonly ListItemOffers[]): Map<string, (Offer | null)[]> {
  const bestOffersByPharmacyId = new Map<string, (Offer | null)[]>();
  items.forEach((item, itemIndex) => {
    for (const offer of item.offers) {
      let bestOffers = bestOffersByPharmacyId.get(offer.pharmacyId);
      if (!bestOffers) {
        bestOffers = new Array<Offer | null>(items.length).fill(null);
        bestOffersByPharmacyId.set(offer.pharmacyId, bestOffers);
      }
      const bestOffer = bestOffers[itemIndex];
      if (!bestOffer || compareOffersForItem(offer, bestOffer, item) < 0)
        bestOffers[itemIndex] = offer;
    }
  });
  return bestOffersByPharmacyId;
}

/** One unsorted row for each pharmacy in the directory that has an offer of any item. */
export function buildListRows(items: readonly ListItemOffers[], context: CityContext): ListRow[] {
  const rows: ListRow[] = [];
  for (const [pharmacyId, bestOffers] of selectBestOffers(items)) {
    const pharmacy = context.pharmaciesById.get(pharmacyId);
    if (!pharmacy) continue;

    let coveredCount = 0;
    let subtotal = 0;
    for (let itemIndex = 0; itemIndex < items.length; itemIndex++) {
      const offer = bestOffers[itemIndex];
      if (!offer || !coversItem(offer, items[itemIndex])) continue;
      coveredCount++;
      subtotal += offer.price * items[itemIndex].qty;
    }
    const distanceKm = calculatePharmacyDistanceKm(pharmacy, context);
    rows.push({ pharmacy, distanceKm, coveredCount, subtotal, bestOffers });
  }
  return rows;
}

function compareByCoverageThenSubtotal(first: ListRow, second: ListRow): number {
  return (
    second.coveredCount - first.coveredCount ||
    first.subtotal - second.subtotal ||
    compareByDistance(first, second)
  );
}

function compareByCoverageThenDistance(first: ListRow, second: ListRow): number {
  return (
    second.coveredCount - first.coveredCount ||
    first.distanceKm - second.distanceKm ||
    compareByCoverageThenSubtotal(first, second)
  );
}

export function sortListRows(rows: readonly ListRow[], sortOrder: SortOrder): ListRow[] {
  return [...rows].sort(
    sortOrder === 'price' ? compareByCoverageThenSubtotal : compareByCoverageThenDistance,
  );
}

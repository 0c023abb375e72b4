import type { Offer } from '../contract/offers';
import type { SortOrder } from './offerFilters';
import {
  calculatePharmacyDistanceKm,
  compareByDistance,
  compareStrings,
  type CityContext,
  type PharmacyCandidate,
} from './pharmacyCandidates';

export interface OfferRow extends PharmacyCandidate {
  /** The pharmacy's cheapest offer of the pack. */
  offer: Offer;
  /** Its remaining offers of the pack, cheapest first. */
  otherOffers: Offer[];
}

/** Orders one pharmacy's offers: the lowest price, then the largest quantity. */
export function compareOffers(first: Offer, second: Offer): number {
  return (
    first.price - second.price ||
    second.quantity - first.quantity ||
    compareStrings(first.medicineId, second.medicineId)
  );
}

/** One unsorted row for each pharmacy. Offers of pharmacies outside the directory are omitted. */
export function buildOfferRows(offers: readonly Offer[], context: CityContext): OfferRow[] {
  const rowsByPharmacyId = new Map<string, OfferRow>();
  for (const offer of offers) {
    const pharmacy = context.pharmaciesById.get(offer.pharmacyId);
    if (!pharmacy) continue;

    const row = rowsByPharmacyId.get(pharmacy.id);
    if (row) {
      const sortedOffers = [row.offer, ...row.otherOffers, offer].sort(compareOffers);
      row.offer = sortedOffers[0];
      row.otherOffers = sortedOffers.slice(1);
    } else {
      const distanceKm = calculatePharmacyDistanceKm(pharmacy, context);
      rowsByPharmacyId.set(pharmacy.id, { pharmacy, distanceKm, offer, otherOffers: [] });
    }
  }
  return [...rowsByPharmacyId.values()];
}

export function compareByPrice(first: OfferRow, second: OfferRow): number {
  return first.offer.price - second.offer.price || compareByDistance(first, second);
}

export function compareByDistanceThenPrice(first: OfferRow, second: OfferRow): number {
  return first.distanceKm - second.distanceKm || compareByPrice(first, second);
}

/** The result does not depend on the input order: the pharmacy id breaks the last tie. */
export function sortOfferRows(rows: readonly OfferRow[], sortOrder: SortOrder): OfferRow[] {
  return [...rows].sort(sortOrder === 'price' ? compareByPrice : compareByDistanceThenPrice);
}

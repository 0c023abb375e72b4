import type { CartGroup } from '@medunitsa/domain/cart/cart';
import { findOffer, type CityOffers } from '@medunitsa/domain/cart/cartOffers';
import { isPriceStale } from '@medunitsa/domain/offers/staleness';

export function hasStalePrice(
  { pharmacy, lines }: CartGroup,
  offersOfCities: readonly CityOffers[],
  now: Date,
): boolean {
  const cityOffers = offersOfCities.find(({ cityId }) => cityId === pharmacy.cityId);
  if (!cityOffers) return false;
  return lines.some(({ medicineId }) => {
    const offer = findOffer(cityOffers, { pharmacyId: pharmacy.id, medicineId });
    return offer !== undefined && isPriceStale(offer.updatedAt, now);
  });
}

import type { packOffersSchema } from '@medunitsa/domain/contract/offers';
import { convertToRoubles } from '@medunitsa/domain/money/kopecks';
import type { z } from 'zod';
import type { CityScope } from './cityScope';
import type { OfferCache } from './offerCache';
import type { VisiblePharmacy } from './visiblePharmaciesQuery';

/** Builds the wire form directly, because `packOffersSchema.encode` would validate every offer. */
export async function listPackOffers(
  offerCache: OfferCache,
  scope: CityScope,
  medicineId: string,
): Promise<z.input<typeof packOffersSchema>> {
  const pack = scope.catalogue.packIndex.getPack(medicineId);
  const { directoryVersion, pharmaciesById, offersByPack } = await offerCache.getCurrentOffers(
    scope,
    [pack],
  );
  const offers = offersByPack[0].map((offer) => {
    const pharmacy = pharmaciesById.get(offer.pharmacyId) as VisiblePharmacy;
    // Of all key orders, this one compresses best.
    return {
      updatedAt: pharmacy.updatedAt,
      medicineId: String(offer.medicineId),
      pharmacyId: pharmacy.externalId,
      price: convertToRoubles(offer.price),
      quantity: offer.quantity,
    };
  });
  return { directoryVersion, pack, offers };
}

import type { packOffersSchema } from '@medunitsa/domain/contract/offers';
import { convertToRoubles } from '@medunitsa/domain/money/kopecks';
import type { z } from 'zod';
import type { CityScope } from './cityScope';
import type { VisibleOffer, VisibleOffersQuery } from './visibleOffersQuery';

function compareByPrice(first: VisibleOffer, second: VisibleOffer): number {
  return (
    first.price - second.price ||
    first.pharmacy.id - second.pharmacy.id ||
    first.medicineId - second.medicineId
  );
}

/** Builds the wire form directly, because `packOffersSchema.encode` would validate every offer. */
export async function listPackOffers(
  queryVisibleOffers: VisibleOffersQuery,
  scope: CityScope,
  medicineId: string,
): Promise<z.input<typeof packOffersSchema>> {
  const pack = scope.catalogue.packIndex.getPack(medicineId);
  const { directoryVersion, makerGroupsByPack } = await queryVisibleOffers(scope, [pack]);
  const sortedOffers = makerGroupsByPack.flat(2).sort(compareByPrice);
  // Of all key orders, this one compresses best.
  const offers = sortedOffers.map((offer) => ({
    updatedAt: offer.pharmacy.updatedAt,
    medicineId: String(offer.medicineId),
    pharmacyId: offer.pharmacy.externalId,
    price: convertToRoubles(offer.price),
    quantity: offer.quantity,
  }));
  return { directoryVersion, pack, offers };
}

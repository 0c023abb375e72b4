import type { Pack } from '../contract/catalogue';
import type { Offer } from '../contract/offers';
import type { Kopecks } from '../money/kopecks';
import { compareStrings } from './pharmacyCandidates';

type PackMakers = Pick<Pack, 'makers'>;

export interface MakerOption {
  manufacturer: string;
  lowestPrice: Kopecks;
  pharmacyCount: number;
}

export function containsMedicine(pack: PackMakers, medicineId: string): boolean {
  return pack.makers.some((maker) => maker.medicineId === medicineId);
}

/** Empty when `medicineId` is not one of the pack's medicines. */
export function getManufacturer(pack: PackMakers, medicineId: string): string {
  return pack.makers.find((maker) => maker.medicineId === medicineId)?.manufacturer ?? '';
}

/**
 * Filters by name, because one manufacturer can have several medicine ids in a pack.
 * An empty `manufacturers` keeps every offer.
 */
export function filterOffersByMakers(
  offers: readonly Offer[],
  pack: PackMakers,
  manufacturers: readonly string[],
): readonly Offer[] {
  if (manufacturers.length === 0) return offers;
  const medicineIds = new Set(
    pack.makers
      .filter((maker) => manufacturers.includes(maker.manufacturer))
      .map((maker) => maker.medicineId),
  );
  return offers.filter((offer) => medicineIds.has(offer.medicineId));
}

/** The manufacturers that have at least one of `offers`, cheapest first. */
export function listMakerOptions(offers: readonly Offer[], pack: PackMakers): MakerOption[] {
  const manufacturers = new Set(pack.makers.map((maker) => maker.manufacturer));
  return [...manufacturers]
    .map((manufacturer) => {
      const makerOffers = filterOffersByMakers(offers, pack, [manufacturer]);
      return {
        manufacturer,
        lowestPrice: Math.min(...makerOffers.map((offer) => offer.price)),
        pharmacyCount: new Set(makerOffers.map((offer) => offer.pharmacyId)).size,
      };
    })
    .filter((option) => option.pharmacyCount > 0)
    .sort(
      (first, second) =>
        first.lowestPrice - second.lowestPrice ||
        compareStrings(first.manufacturer, second.manufacturer),
    );
}

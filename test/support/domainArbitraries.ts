import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { OfferFilters, SortOrder } from '@medunitsa/domain/offers/offerFilters';
import fc from 'fast-check';
import {
  buildCityContext,
  buildCoordinates,
  buildListItem,
  buildPack,
  buildPharmacy,
  buildWeeklyHours,
} from './domainFixtures';

const PHARMACY_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const LATE_CLOSING_TIME = '23:00';

/** 21:30 in Novosibirsk, when the 24-hour and the late-closing pharmacies are open. */
export const EVENING = new Date('2027-01-07T21:30+07:00');

/** A model of the filters at `EVENING` that does not use the code for opening hours. */
export function passesEveningFilters(pharmacy: Pharmacy, filters: OfferFilters): boolean {
  if (pharmacy.is24h) return true;
  if (filters.only24h) return false;
  return !filters.onlyOpenNow || pharmacy.hours[4]?.close === LATE_CLOSING_TIME;
}

const rarelyTrueArbitrary = fc.constantFrom(false, false, false, false, false, true);
// Few distinct values, so that ties are common.
const coordinatesArbitrary = fc.constantFrom(0, 0.7, 1.6, 3.1, 4.3, 7.9).map(buildCoordinates);
const priceArbitrary = fc.oneof(
  fc.constantFrom(1000, 2000, 3000),
  fc.integer({ min: 1, max: 5000 }),
);

function createPharmacyArbitrary(id: string): fc.Arbitrary<Pharmacy> {
  return fc
    .record({
      coordinates: coordinatesArbitrary,
      close: fc.constantFrom('21:00', LATE_CLOSING_TIME),
      is24h: fc.boolean(),
      isPaused: rarelyTrueArbitrary,
    })
    .map(({ coordinates, close, is24h, isPaused }) =>
      buildPharmacy({
        id,
        ...coordinates,
        hours: buildWeeklyHours({ open: '09:00', close }),
        is24h,
        acceptsOrders: !isPaused,
      }),
    );
}

export const cityContextArbitrary = fc
  .tuple(fc.tuple(...PHARMACY_IDS.map(createPharmacyArbitrary)), fc.option(coordinatesArbitrary))
  .map(([pharmacies, position]) => buildCityContext(pharmacies, position));

export const filtersArbitrary = fc.record<OfferFilters>({
  only24h: rarelyTrueArbitrary,
  onlyOpenNow: rarelyTrueArbitrary,
});
export const sortOrderArbitrary = fc.constantFrom<SortOrder>('price', 'distance');

/** An item whose pack has three makers, offered by the pharmacies of `cityContextArbitrary`. */
export function createListItemArbitrary(itemIndex: number): fc.Arbitrary<ListItemOffers> {
  const makers = ['Озон', 'Вертекс', 'Синтез'].map((manufacturer, makerIndex) => ({
    medicineId: `${itemIndex}-${makerIndex}`,
    manufacturer,
  }));
  const offersArbitrary = fc.uniqueArray(
    fc.record({
      pharmacyId: fc.constantFrom(...PHARMACY_IDS),
      medicineId: fc.constantFrom(...makers.map((maker) => maker.medicineId)),
      price: priceArbitrary,
      quantity: fc.integer({ min: 1, max: 4 }),
    }),
    { selector: (offer) => `${offer.pharmacyId}/${offer.medicineId}`, maxLength: 16, size: 'max' },
  );
  return fc
    .tuple(offersArbitrary, fc.integer({ min: 1, max: 3 }), rarelyTrueArbitrary)
    .map(([offers, qty, restricted]) =>
      buildListItem(makers[0].medicineId, offers, { qty, pack: buildPack({ makers, restricted }) }),
    );
}

export function createListArbitrary(
  minItemCount: number,
  maxItemCount: number,
): fc.Arbitrary<ListItemOffers[]> {
  return fc
    .integer({ min: minItemCount, max: maxItemCount })
    .chain((length) =>
      fc.tuple(...Array.from({ length }, (_, itemIndex) => createListItemArbitrary(itemIndex))),
    );
}

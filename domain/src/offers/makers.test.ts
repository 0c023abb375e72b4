import { buildOffer, buildPack } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { filterOffersByMakers, getManufacturer, listMakerOptions } from './makers';

const pack = buildPack({
  makers: [
    { medicineId: '1', manufacturer: 'Озон' },
    { medicineId: '2', manufacturer: 'Озон' },
    { medicineId: '3', manufacturer: 'Синтез' },
    { medicineId: '4', manufacturer: 'Вертекс' },
  ],
});
const offers = [
  buildOffer({ pharmacyId: 'a', medicineId: '1', price: 3000 }),
  buildOffer({ pharmacyId: 'a', medicineId: '2', price: 2000 }),
  buildOffer({ pharmacyId: 'a', medicineId: '3', price: 1000 }),
  buildOffer({ pharmacyId: 'b', medicineId: '3', price: 4000 }),
];

test('the maker filter keeps every medicine of a selected manufacturer', () => {
  expect(filterOffersByMakers(offers, pack, ['Озон'])).toEqual([offers[0], offers[1]]);
});

test('an empty selection keeps every offer', () => {
  expect(filterOffersByMakers(offers, pack, [])).toEqual(offers);
});

test('lists each manufacturer in stock once, cheapest first', () => {
  expect(listMakerOptions(offers, pack)).toEqual([
    { manufacturer: 'Синтез', lowestPrice: 1000, pharmacyCount: 2 },
    { manufacturer: 'Озон', lowestPrice: 2000, pharmacyCount: 1 },
  ]);
});

test('returns the manufacturer of a medicine id', () => {
  expect(getManufacturer(pack, '3')).toBe('Синтез');
});

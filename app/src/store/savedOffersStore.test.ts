import { buildOffer, buildPack } from '@medunitsa/test/support/domainFixtures';
import { loadPersistedStores } from './persistedStore';
import {
  findSavedOffers,
  MAX_SAVED_OFFER_COUNT,
  MAX_SAVED_PACK_COUNT,
  saveOffers,
} from './savedOffersStore';

const CITY_ID = 'tomsk';

function savePack(medicineId, { offerCount = 1, pharmacyCount = offerCount } = {}) {
  saveOffers({
    cityId: CITY_ID,
    savedAt: 0,
    directoryVersion: 1,
    pack: buildPack({ medicineId }),
    offers: Array.from({ length: offerCount }, (_, index) =>
      buildOffer({
        medicineId,
        pharmacyId: `pharmacy-${index % pharmacyCount}`,
        price: 100 + index,
      }),
    ),
  });
}

beforeEach(() => loadPersistedStores());

test('replaces the saved offers of a pack that is viewed again', () => {
  savePack('1', { offerCount: 3 });

  savePack('1', { offerCount: 2 });

  expect(findSavedOffers(CITY_ID, '1').offers).toHaveLength(2);
});

test('does not return offers saved in another city', () => {
  savePack('1');

  expect(findSavedOffers('omsk', '1')).toBeUndefined();
});

test('evicts only the oldest pack past the pack limit', () => {
  for (let index = 0; index <= MAX_SAVED_PACK_COUNT; index += 1) savePack(String(index));

  expect(findSavedOffers(CITY_ID, '0')).toBeUndefined();
  expect(findSavedOffers(CITY_ID, '1')).toBeDefined();
});

test('evicts the oldest pack past the offer limit', () => {
  savePack('1', { offerCount: MAX_SAVED_OFFER_COUNT });

  savePack('2');

  expect(findSavedOffers(CITY_ID, '1')).toBeUndefined();
  expect(findSavedOffers(CITY_ID, '2')).toBeDefined();
});

test("keeps each pharmacy's cheapest offer of a pack that exceeds the offer limit alone", () => {
  savePack('1', { offerCount: MAX_SAVED_OFFER_COUNT + 1, pharmacyCount: 2 });

  expect(findSavedOffers(CITY_ID, '1').offers.map(({ price }) => price)).toEqual([100, 101]);
});

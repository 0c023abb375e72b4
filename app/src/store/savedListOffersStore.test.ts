import { buildListItem } from '@medunitsa/test/support/domainFixtures';
import { loadPersistedStores, resetAccountStores } from './persistedStore';
import {
  findSavedListOffers,
  MAX_SAVED_LIST_OFFER_COUNT,
  MAX_SAVED_SEARCH_COUNT,
  saveListOffers,
} from './savedListOffersStore';

const ITEMS = [
  buildListItem('1', [
    { pharmacyId: 'a', price: 1999 },
    { pharmacyId: 'b', updatedAt: '2027-01-05T01:00:00.000Z' },
  ]),
  buildListItem('2', [{ pharmacyId: 'a', quantity: 1 }], { qty: 3 }),
];

function saveSearch(items) {
  saveListOffers('novosibirsk', items, { directoryVersion: 1, items });
}

beforeEach(async () => {
  await loadPersistedStores();
  saveSearch(ITEMS);
});

test('a search is restored exactly after a restart', async () => {
  await loadPersistedStores();

  expect(findSavedListOffers('novosibirsk', ITEMS).items).toEqual(ITEMS);
});

test.each([
  ['another city', 'omsk', ITEMS],
  ['another quantity', 'novosibirsk', [ITEMS[0], { ...ITEMS[1], qty: 4 }]],
])('a search is not returned for %s', (_, cityId, items) => {
  expect(findSavedListOffers(cityId, items)).toBeUndefined();
});

test('the oldest search is evicted past the limit', () => {
  for (let index = 0; index < MAX_SAVED_SEARCH_COUNT; index++)
    saveSearch([buildListItem(String(index + 1), [])]);

  expect(findSavedListOffers('novosibirsk', ITEMS)).toBeUndefined();
});

test('an oversized search is not saved and evicts nothing', () => {
  const oversizedItems = [buildListItem('3', new Array(MAX_SAVED_LIST_OFFER_COUNT + 1).fill({}))];

  saveSearch(oversizedItems);

  expect(findSavedListOffers('novosibirsk', oversizedItems)).toBeUndefined();
  expect(findSavedListOffers('novosibirsk', ITEMS)).toBeDefined();
});

test('signing out clears the searches', async () => {
  await resetAccountStores();

  expect(findSavedListOffers('novosibirsk', ITEMS)).toBeUndefined();
});

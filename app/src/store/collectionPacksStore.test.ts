import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildProductPack } from '../../../test/support/domainFixtures';
import { addFavourite, removeFavourite } from './collectionActions';
import { savePricedPacks, useCollectionPacksStore } from './collectionPacksStore';
import { loadPersistedStores } from './persistedStore';

const firstPack = buildProductPack({ medicineId: '1' });
const secondPack = buildProductPack({ medicineId: '2' });

beforeEach(loadPersistedStores);

function getSavedIds() {
  return useCollectionPacksStore
    .getState()
    .entries.map(({ pack }) => pack.medicineId)
    .sort();
}

test('a reply keeps a pack that was starred after its request', () => {
  addFavourite(firstPack);
  addFavourite(secondPack);
  savePricedPacks('novosibirsk', [firstPack]);
  expect(getSavedIds()).toEqual(['1', '2']);
});

test('a reply evicts a pack that nothing refers to', () => {
  addFavourite(firstPack);
  removeFavourite(firstPack);
  savePricedPacks('novosibirsk', [firstPack]);
  expect(getSavedIds()).toEqual([]);
});

test('the stored value stays within 1 MiB', async () => {
  for (let index = 0; index < 30; index++)
    addFavourite(buildProductPack({ medicineId: String(index), tradeName: 'я'.repeat(40_000) }));
  await useCollectionPacksStore.waitUntilSaved();

  const byteCount = Buffer.byteLength(await AsyncStorage.getItem('medunitsa.collection-packs.v1'));

  expect(byteCount).toBeGreaterThan(900_000);
  expect(byteCount).toBeLessThan(2 ** 20);
});

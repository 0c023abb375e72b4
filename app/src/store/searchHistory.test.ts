import { buildListItem } from '@medunitsa/test/support/domainFixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setMakerFilter } from './makerFilterStore';
import { loadPersistedStores } from './persistedStore';
import { addRecentQuery } from './recentQueriesStore';
import { saveListOffers } from './savedListOffersStore';
import { saveOffers } from './savedOffersStore';
import { clearSearchHistory } from './searchHistory';

test('clearing the history leaves nothing of a search in storage', async () => {
  await loadPersistedStores();
  const item = buildListItem('1', [{}]);
  const { pack, offers } = item;
  addRecentQuery({ ...pack, preferredMedicineIds: [] });
  saveOffers({ pack, offers, cityId: 'tomsk', directoryVersion: 1, savedAt: 0 });
  saveListOffers('tomsk', [item], { directoryVersion: 1, items: [item] });
  setMakerFilter('1', ['Фармстандарт']);

  clearSearchHistory();

  await loadPersistedStores();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

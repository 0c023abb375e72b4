import { withholdReplies } from '@medunitsa/test/components/cartScenario';
import { createCollectionsDevice } from '@medunitsa/test/components/collectionsDevice';
import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { addFavourite } from '../store/collectionActions';
import { useCollectionPacksStore } from '../store/collectionPacksStore';

test("yesterday's favourites have the banner while their request is pending", async () => {
  const device = await createCollectionsDevice();
  addFavourite(await device.getPack(device.ibuprofen));
  useCollectionPacksStore.setState({ savedAt: subDays(new Date(), 1).getTime() });
  withholdReplies(device.backend, 'getLowestPrices');

  await device.launchApp('/favourites');

  expect(await screen.findByText(/Сохранённые данные от/)).toBeOnTheScreen();
});

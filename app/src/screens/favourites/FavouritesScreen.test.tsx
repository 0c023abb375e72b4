import { MEMORY_REGIONS } from '@medunitsa/dev/backend/memoryRegions';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/components/cartScenario';
import { createCollectionsDevice } from '../../../../test/components/collectionsDevice';
import { addFavourite } from '../../store/collectionActions';
import { updatePreferences } from '../../store/preferencesStore';

async function launchWithFavourite() {
  const device = await createCollectionsDevice();
  addFavourite(await device.getPack(device.ibuprofen));
  await device.launchApp('/favourites');
  await screen.findByText('от 100 ₽');
  return device;
}

test('the empty state points to the star', async () => {
  const device = await createCollectionsDevice();
  await device.launchApp('/favourites');
  expect(await screen.findByText(/Нажмите звёздочку/)).toBeOnTheScreen();
});

test('prices all favourites in one request', async () => {
  const device = await createCollectionsDevice();
  addFavourite(await device.getPack(device.ibuprofen));
  addFavourite(await device.getPack(device.amoxicillin));
  const getLowestPrices = jest.spyOn(device.backend, 'getLowestPrices');

  await device.launchApp('/favourites');

  expect(await screen.findAllByText('от 100 ₽')).toHaveLength(2);
  expect(getLowestPrices.mock.calls[0][1]).toHaveLength(2);
});

test('undo restores an un-starred medicine', async () => {
  await launchWithFavourite();
  await pressButton('Убрать из избранного: Ибупрофен');
  await screen.findByText('В избранном пока пусто');

  await pressButton('Вернуть');

  expect(await screen.findByText('от 100 ₽')).toBeOnTheScreen();
});

test('does not show a saved price in another city', async () => {
  const device = await launchWithFavourite();
  screen.unmount();
  device.server.setReachable(false);
  updatePreferences({ city: MEMORY_REGIONS[0].cities[1] });

  await device.launchApp('/favourites');

  await screen.findByText(/^Сохранённые данные от/);
  expect(screen.getByText('Ибупрофен')).toBeOnTheScreen();
  expect(screen.getByText('Цена ещё не загружена')).toBeOnTheScreen();
});

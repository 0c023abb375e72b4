import { MEMORY_REGIONS } from '@medunitsa/dev/backend/memoryRegions';
import { pressButton } from '@medunitsa/test/components/cartScenario';
import { createCollectionsDevice } from '@medunitsa/test/components/collectionsDevice';
import { act, screen } from '@testing-library/react-native';
import { loadDirectory } from '../store/directoryStore';
import { updatePreferences } from '../store/preferencesStore';

const [CITY, OTHER_CITY] = MEMORY_REGIONS[0].cities;
let device, listPath;

beforeEach(async () => {
  device = await createCollectionsDevice();
  listPath = `/lists/${await device.createList('Маме', [device.ibuprofen])}`;
  await device.launchApp(listPath);
  await pressButton(/^Найти/);
  await screen.findAllByTestId('list-result');
});

test('saved results open from their list after an offline restart', async () => {
  device.server.setReachable(false);
  await device.launchApp(listPath);
  await screen.findByText(/Сохранённые данные от/);

  await pressButton(/^Найти/);

  expect(await screen.findAllByTestId('list-result')).toHaveLength(2);
});

test("results whose directory another city's has replaced are not shown as sold out", async () => {
  await pressButton('Назад');
  await act(async () => updatePreferences({ city: OTHER_CITY }));
  await act(() => loadDirectory(device.backend, OTHER_CITY.id, 1));
  await act(async () => updatePreferences({ city: CITY }));
  device.server.setReachable(false);

  await pressButton(/^Найти/);

  expect(await screen.findByText('Не удалось загрузить')).toBeOnTheScreen();
});

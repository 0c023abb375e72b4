import { createOffersDevice } from '@medunitsa/test/components/offersDevice';
import { buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import { screen } from '@testing-library/react-native';
import { loadDirectory } from './directoryStore';

test('saved offers whose pharmacies the directory lacks are not shown as sold out', async () => {
  const device = await createOffersDevice();
  await device.launchOffers();
  screen.unmount();
  const directory = { version: 1000, pharmacies: [buildPharmacy({ id: 'other' })] };
  await loadDirectory({ getPharmacyDirectory: async () => directory }, 'novosibirsk', 1000);
  device.server.setReachable(false);

  await device.launchApp(`/medicines/${device.medicine.id}/offers`);

  expect(await screen.findByText('Не удалось загрузить')).toBeOnTheScreen();
});

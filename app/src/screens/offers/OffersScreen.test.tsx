import {
  createOffersDevice,
  getOfferPrices,
  getOfferRows,
  NORTH_POSITION,
} from '@medunitsa/test/components/offersDevice';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '../../services/backend';

const SAVED_DATA_PATTERN = /^Сохранённые данные от/;

function pullToRefresh() {
  fireEvent(screen.getByTestId('offer-list'), 'refresh');
}

test('shows the street, unit price, maker and quantity in a row', async () => {
  const device = await createOffersDevice();

  await device.launchOffers();

  expect(getOfferRows()[0]).toHaveTextContent(
    /Дневная.*улица Ленина, 1.*90 ₽.*4,50 ₽ за шт\..*Синтез · 7 уп\./,
  );
});

test('summarises the price range and the number of pharmacies', async () => {
  const device = await createOffersDevice();

  await device.launchOffers();

  expect(screen.getByText('90 ₽ – 150 ₽ в 3 аптеках')).toBeOnTheScreen();
});

test('tags the cheapest and the nearest rows', async () => {
  const device = await createOffersDevice({ position: NORTH_POSITION });

  await device.launchOffers();

  expect(getOfferRows()[0]).toHaveTextContent(/Лучшая цена/);
  expect(getOfferRows()[2]).toHaveTextContent(/Ближайшая/);
});

test('says what the nearest open pharmacy costs more', async () => {
  const device = await createOffersDevice({ position: NORTH_POSITION });

  await device.launchOffers();

  expect(screen.getByText('Ближайшая открытая дороже на 60 ₽')).toBeOnTheScreen();
});

test('shows no distance and no nearest pharmacy without a position', async () => {
  const device = await createOffersDevice();

  await device.launchOffers();

  expect(screen.queryByText(/км|Ближайшая/)).toBeNull();
});

test('marks a stale row without moving it', async () => {
  const { server, pharmacies, medicine, launchOffers } = await createOffersDevice();
  const twoDaysAgo = new Date(Date.now() - 48 * 3_600_000);
  server.setStock(pharmacies.daytime, [{ medicine, quantity: 7, priceRoubles: 90 }], twoDaysAgo);

  await launchOffers();

  expect(getOfferRows()[0]).toHaveTextContent(/Цена могла измениться/);
});

test('says why a pharmacy that takes no orders has no add button', async () => {
  const { server, pharmacies, launchOffers } = await createOffersDevice();
  server.updatePharmacy(pharmacies.daytime, { acceptsOrders: false });

  await launchOffers();

  expect(getOfferRows()[0]).toHaveTextContent(/Аптека не берёт заказы онлайн/);
  expect(getOfferRows()[0]).not.toHaveTextContent(/В корзину/);
});

test('says why a restricted medicine has no add button', async () => {
  const device = await createOffersDevice({ medicineFields: { restricted: true } });

  await device.launchOffers();

  expect(screen.getAllByText('Строгий учёт: заказать нельзя')).toHaveLength(3);
  expect(screen.queryByText('В корзину')).toBeNull();
});

test('leads to the offers of a cheaper equivalent', async () => {
  const { server, addMedicine, launchOffers } = await createOffersDevice();
  const largePack = addMedicine({ packSize: 100 });
  server.setStock(server.addPharmacy(), [{ medicine: largePack, quantity: 1, priceRoubles: 200 }]);
  await launchOffers();

  fireEvent.press(await screen.findByText('Дешевле: Ибупрофен, № 100'));

  await waitFor(() => expect(getOfferPrices()).toEqual([200]));
});

test('offers analogues of a pack that no pharmacy has', async () => {
  const device = await createOffersDevice();
  const unstockedPack = device.addMedicine({ packSize: 100 });

  await device.launchApp(`/medicines/${unstockedPack.id}/offers`);

  expect(await screen.findByRole('button', { name: 'Показать аналоги' })).toBeOnTheScreen();
});

test('loads new prices on a pull to refresh', async () => {
  const { server, pharmacies, launchOffers } = await createOffersDevice();
  await launchOffers();
  server.setStock(pharmacies.daytime, []);

  pullToRefresh();

  await waitFor(() => expect(getOfferPrices()).toEqual([120, 150]));
});

test('keeps the rows under the banner when a refresh times out', async () => {
  const device = await createOffersDevice();
  const getOffers = jest.spyOn(device.services.backend, 'getOffers');
  await device.launchOffers();
  getOffers.mockRejectedValueOnce(new ConnectionError('timeout'));

  pullToRefresh();

  expect(await screen.findByText(SAVED_DATA_PATTERN)).toBeOnTheScreen();
  expect(getOfferPrices()).toEqual([90, 120, 150]);
});

test('replaces the saved offers when a retry reaches the server', async () => {
  const { server, pharmacies, launchOffers } = await createOffersDevice();
  await launchOffers();
  server.setReachable(false);
  await launchOffers();
  server.setStock(pharmacies.daytime, []);
  server.setReachable(true);

  fireEvent.press(await screen.findByRole('button', { name: 'Повторить', disabled: false }));

  await waitFor(() => expect(getOfferPrices()).toEqual([120, 150]));
  expect(screen.queryByText(SAVED_DATA_PATTERN)).toBeNull();
});

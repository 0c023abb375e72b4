import { createDailyHours } from '@medunitsa/dev/backend/memoryFixtures';
import { listLines } from '@medunitsa/domain/cart/cart';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/components/cartScenario';
import { createCollectionsDevice } from '../../../../test/components/collectionsDevice';
import { useCartStore } from '../../store/cartStore';

let device;

beforeEach(async () => {
  device = await createCollectionsDevice();
  device.server.setStock(device.otherPharmacy, []);
});

async function launchResults(medicines = [device.ibuprofen, device.ibuprofen, device.amoxicillin]) {
  await device.launchApp(`/lists/${await device.createList('Маме', medicines)}/results`);
}

function getCartQuantities() {
  return Object.fromEntries(
    listLines(useCartStore.getState().groups).map((line) => [line.tradeName, line.qty]),
  );
}

test('a double tap on "add all" does not double the cart', async () => {
  await launchResults();
  const button = await screen.findByRole('button', { name: /^Добавить всё в корзину/ });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(getCartQuantities()).toEqual({ Ибупрофен: 2, Амоксициллин: 1 });
});

test('a short item shows its quantity and opens its analogues', async () => {
  device.uploadStock(device.pharmacy, { quantity: 1 });
  await launchResults();
  const shortageLine = await screen.findByRole('button', { name: /Аналоги/ });
  expect(shortageLine).toHaveTextContent(/Ибупрофен.*есть 1 из 2/);

  fireEvent.press(shortageLine);

  expect(await screen.findByText('Аналогов не нашлось')).toBeOnTheScreen();
});

test('a short item is not added to the cart', async () => {
  device.uploadStock(device.pharmacy, { quantity: 1 });
  await launchResults();
  await pressButton(/^Добавить всё, что есть/);
  expect(getCartQuantities()).toEqual({ Амоксициллин: 1 });
});

test('a restricted item is named and not added to the cart', async () => {
  const medicines = [
    device.ibuprofen,
    device.server.addMedicine({ tradeName: 'Морфин', restricted: true }),
  ];
  device.server.setStock(
    device.pharmacy,
    medicines.map((medicine) => ({ medicine, quantity: 5, priceRoubles: 100 })),
  );
  await launchResults(medicines);

  await pressButton(/^Добавить всё, что есть/);

  expect(screen.getByText('Строгий учёт, заказать нельзя: Морфин')).toBeOnTheScreen();
  expect(getCartQuantities()).toEqual({ Ибупрофен: 1 });
});

test('a pharmacy that takes no orders can only be called', async () => {
  device.server.updatePharmacy(device.pharmacy, { acceptsOrders: false });
  await launchResults();
  expect(await screen.findByRole('button', { name: /^Позвонить: Первая/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Добавить всё/ })).toBeNull();
});

test('says so when a filter leaves no pharmacy', async () => {
  device.server.updatePharmacy(device.pharmacy, {
    is24h: false,
    hours: createDailyHours('08:00', '21:00'),
  });
  await launchResults();
  fireEvent.press(await screen.findByRole('checkbox', { name: '24 часа' }));
  expect(await screen.findByText('Нет в круглосуточных аптеках')).toBeOnTheScreen();
});

test('offers analogues of each item when the city has none of them', async () => {
  device.server.setStock(device.pharmacy, []);
  await launchResults();
  await screen.findByText('В Новосибирске этих лекарств сейчас нет');
  expect(screen.getAllByRole('button', { name: /Аналоги/ })).toHaveLength(2);
});

test('renders only a window of 1,200 pharmacies', async () => {
  const stock = [{ medicine: device.ibuprofen, quantity: 5, priceRoubles: 100 }];
  for (let index = 0; index < 1200; index++)
    device.server.setStock(device.server.addPharmacy(), stock);
  await launchResults();
  expect((await screen.findAllByTestId('list-result')).length).toBeLessThan(30);
});

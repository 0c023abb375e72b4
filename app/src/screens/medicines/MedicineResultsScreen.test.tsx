import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { fireEvent, screen, within } from '@testing-library/react-native';

const ALWAYS_CLOSED = { 1: null, 2: null, 3: null, 4: null, 5: null, 6: null, 7: null };

async function createDevice() {
  const device = await createTestDevice();
  const { server } = device;
  const addPack = (fields) =>
    server.addMedicine({
      tradeName: 'Амброксол',
      activeIngredients: 'Амброксол',
      dosage: '30 мг',
      ...fields,
    });
  const packs = {
    unstocked: addPack({ packSize: 10 }),
    small: addPack({ packSize: 20 }),
    large: addPack({ packSize: 50 }),
    capsules: addPack({ form: 'капсулы', dosage: '75 мг', packSize: 30 }),
  };
  const pharmacy = server.addPharmacy();
  server.setStock(pharmacy, [
    { medicine: packs.small, quantity: 5, priceRoubles: 60 },
    { medicine: packs.large, quantity: 5, priceRoubles: 100 },
    { medicine: packs.capsules, quantity: 5, priceRoubles: 80 },
  ]);
  return { ...device, packs, pharmacy };
}

async function findPackSizes() {
  const cards = await screen.findAllByTestId('pack-card');
  return cards.map((card) => Number(within(card).getByText(/№/).props.children.match(/\d+$/)[0]));
}

test('groups packs by form and puts those that nobody has last', async () => {
  const device = await createDevice();

  await device.launchApp(`/medicines/${device.packs.small.id}`);

  expect(await findPackSizes()).toEqual([20, 50, 30, 10]);
});

test('sorts by unit price within a form', async () => {
  const device = await createDevice();
  await device.launchApp(`/medicines/${device.packs.small.id}`);

  fireEvent.press(await screen.findByRole('radio', { name: 'Цена за единицу' }));

  expect(await findPackSizes()).toEqual([50, 20, 30, 10]);
});

test('puts the pack with the typed strength first', async () => {
  const device = await createDevice();
  await device.launchApp();
  fireEvent.changeText(screen.getByLabelText('Поиск лекарства'), 'амброксол 75');

  fireEvent.press(await screen.findByTestId('suggestion'));

  expect(await findPackSizes()).toEqual([30, 20, 50, 10]);
});

test('counts the pharmacies of a pack and those that are open', async () => {
  const { server, packs, launchApp } = await createDevice();
  server.setStock(server.addPharmacy({ hours: ALWAYS_CLOSED }), [
    { medicine: packs.small, quantity: 1, priceRoubles: 70 },
  ]);

  await launchApp(`/medicines/${packs.small.id}`);

  expect(await screen.findByText('В 2 аптеках · открыта 1')).toBeOnTheScreen();
});

test('updates the lowest price on a return from Offers', async () => {
  const { server, packs, pharmacy, launchApp } = await createDevice();
  await launchApp(`/medicines/${packs.small.id}`);
  const priceText = await screen.findByText('от 60 ₽');
  server.setStock(pharmacy, [{ medicine: packs.small, quantity: 5, priceRoubles: 65 }]);
  fireEvent.press(priceText);
  await screen.findByTestId('offer-row');

  fireEvent.press(screen.getByRole('button', { name: 'Назад' }));

  expect(await screen.findByText('от 65 ₽')).toBeOnTheScreen();
});

import {
  createOffersDevice,
  getOfferPrices,
  getOfferRows,
  NORTH_POSITION,
} from '@medunitsa/test/components/offersDevice';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// 02:00 in Novosibirsk.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T02:00:00+07:00') }));
afterEach(() => jest.useRealTimers());

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function launchWithSecondMaker() {
  const device = await createOffersDevice();
  device.server.setStock(device.pharmacies.central, [
    { medicine: device.medicine, quantity: 5, priceRoubles: 120 },
    { medicine: device.addMedicine({ manufacturer: 'Озон' }), quantity: 2, priceRoubles: 135 },
  ]);
  await device.launchOffers();
  return device;
}

function filterByMaker(name) {
  pressControl('button', 'Производитель');
  pressControl('checkbox', name);
  pressControl('button', 'Готово');
}

test('asks for the location only when the distance sort is chosen', async () => {
  const locator = {
    getPermission: async () => 'undetermined',
    requestPermission: jest.fn(async () => 'granted'),
    getPosition: async () => NORTH_POSITION,
  };
  const device = await createOffersDevice({ locator });
  await device.launchOffers();
  expect(locator.requestPermission).not.toHaveBeenCalled();

  pressControl('radio', 'По расстоянию');

  await waitFor(() => expect(getOfferRows()[0]).toHaveTextContent(/Северная/));
});

test('hides closed pharmacies under the open-now filter', async () => {
  const device = await createOffersDevice();
  await device.launchOffers();

  pressControl('checkbox', 'Открыто сейчас');

  expect(getOfferPrices()).toEqual([120, 150]);
});

test('remembers a filter across a restart', async () => {
  const device = await createOffersDevice();
  await device.launchOffers();
  pressControl('checkbox', '24 часа');

  await device.launchOffers();

  expect(getOfferPrices()).toEqual([120, 150]);
});

describe('when a filter leaves no pharmacy', () => {
  beforeEach(async () => {
    const { server, pharmacies, launchOffers } = await createOffersDevice();
    server.setStock(pharmacies.central, []);
    server.setStock(pharmacies.northern, []);
    await launchOffers();
    pressControl('checkbox', 'Открыто сейчас');
  });

  test('names the first pharmacy to open', () => {
    expect(screen.getByText(/Первой откроется.*08:00/)).toBeOnTheScreen();
    expect(screen.getByText(/Дневная/)).toBeOnTheScreen();
  });

  test('shows the rows again after a reset', () => {
    pressControl('button', 'Сбросить фильтры');

    expect(getOfferPrices()).toEqual([90]);
  });
});

test("opens a pharmacy's other makers from its row", async () => {
  await launchWithSecondMaker();
  expect(screen.queryByTestId('other-offer')).toBeNull();

  pressControl('button', /Ещё 1 вариант/);

  expect(screen.getByTestId('other-offer')).toHaveTextContent(/Озон · 2 уп\..*135 ₽.*В корзину/);
});

test("shows only the chosen maker's prices", async () => {
  await launchWithSecondMaker();

  filterByMaker(/Озон/);

  expect(getOfferPrices()).toEqual([135]);
});

test('remembers the chosen maker across a restart', async () => {
  const device = await launchWithSecondMaker();
  filterByMaker(/Озон/);

  await device.launchOffers();

  expect(getOfferPrices()).toEqual([135]);
});

test('ignores a remembered maker that no pharmacy has any more', async () => {
  const device = await launchWithSecondMaker();
  filterByMaker(/Озон/);
  device.server.setStock(device.pharmacies.central, []);

  await device.launchOffers();

  expect(getOfferPrices()).toEqual([90, 150]);
});

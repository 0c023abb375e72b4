import { buildWeeklyHours } from '@medunitsa/test/support/domainFixtures';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCallScenario, NIGHT } from '../../../../test/components/callScenario';
import { createCartScenario, pressButton } from '../../../../test/components/cartScenario';

beforeEach(() => jest.useFakeTimers({ now: NIGHT }));
afterEach(() => jest.useRealTimers());

async function openPharmacy(fields, deviceOptions) {
  const { launchPharmacy } = await createCallScenario([fields], deviceOptions);
  await launchPharmacy();
  await screen.findByText('Часы работы');
}

test('lists the week with breaks, days off and the city’s today', async () => {
  const dayHours = { open: '08:00', close: '21:00', breaks: [{ start: '14:00', end: '15:00' }] };
  await openPharmacy({ hours: buildWeeklyHours(dayHours, { 7: null }) });

  const weekdayRows = screen.getAllByTestId('weekday-row');
  expect(weekdayRows[3]).toHaveTextContent(/Четверг, сегодня.*08:00–21:00.*перерыв 14:00–15:00/);
  expect(weekdayRows[6]).toHaveTextContent(/Воскресенье.*Выходной/);
});

test('flags a 24-hour pharmacy', async () => {
  await openPharmacy({ is24h: true });

  expect(screen.getByText('24 часа')).toBeOnTheScreen();
});

test('keeps the open state current', async () => {
  await openPharmacy({ hours: buildWeeklyHours({ open: '08:00', close: '02:02' }) });
  expect(screen.getByText('Закроется через 2 мин')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(150_000));

  expect(screen.getByText('Откроется в 08:00')).toBeOnTheScreen();
});

test('shows the distance from the shopper’s position', async () => {
  await openPharmacy({ lat: 55.1, lon: 83 }, { position: { lat: 55, lon: 83 } });

  expect(await screen.findByText('11,1 км от вас')).toBeOnTheScreen();
});

test('shows no distance without a position', async () => {
  await openPharmacy({ lat: 55.1 });

  expect(screen.queryByText(/км/)).toBeNull();
});

test('marks the pharmacy on the map', async () => {
  await openPharmacy({ name: 'Первая', lat: 55.1, lon: 83 });

  expect(screen.getByTestId('map-marker')).toHaveTextContent('Первая: 55.1, 83');
});

test.each([
  ['07T01:15', 'Цены обновлены сегодня в 01:15'],
  ['06T20:00', 'Цены обновлены вчера в 20:00'],
  ['04T09:00', 'Цены обновлены 4 января в 09:00 и могли измениться'],
])('an upload at 2027-01-%s reads «%s»', async (time, expectedText) => {
  const { server, pharmacies, launchPharmacy } = await createCallScenario([{}]);
  server.setStock(pharmacies[0], [], new Date(`2027-01-${time}+07:00`));

  await launchPharmacy();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a call names the offer from which the screen was opened', async () => {
  const { launchOffers } = await createCallScenario([{ name: 'Первая' }, { name: 'Вторая' }]);
  await launchOffers();
  fireEvent.press(screen.getByText('Вторая'));

  await pressButton(/^Набрать/);

  expect(await screen.findByTestId('call-script')).toHaveTextContent(/Ибупрофен.*110 ₽/);
});

test('a call names the order from which the screen was opened', async () => {
  const { placeOrder, launchApp } = await createCartScenario();
  const order = await placeOrder();
  await launchApp(`/orders/${order.id}`);
  fireEvent.press(await screen.findByText('Первая'));

  await pressButton(/^Набрать/);

  expect(await screen.findByTestId('call-script')).toHaveTextContent(new RegExp(order.number));
});

test('warns when a saved pharmacy has left the directory', async () => {
  const { services, launchOffers, launchPharmacy } = await createCallScenario([{}]);
  await launchOffers();
  const problem = { status: 404, code: 'pharmacy-not-found', detail: 'Аптека не найдена' };
  services.backend.getPharmacy = () => Promise.reject(new ProblemError(problem));

  await launchPharmacy();

  expect(await screen.findByText('Аптеки больше нет в справочнике')).toBeOnTheScreen();
});

describe('offline', () => {
  test('shows saved details under the banner', async () => {
    const { server, launchOffers, launchPharmacy } = await createCallScenario([{}]);
    await launchOffers();
    server.setReachable(false);

    await launchPharmacy();

    expect(await screen.findByText('Сохранённые данные от 7 января, 02:00')).toBeOnTheScreen();
    expect(screen.getByText('Цены обновлены сегодня в 02:00')).toBeOnTheScreen();
  });

  test('shows a cart’s pharmacy from another city', async () => {
    const { server, uploadStock, addToCart, launchApp } = await createCartScenario({
      isSignedIn: false,
    });
    const pharmacy = server.addPharmacy({ cityId: 'omsk', phone: '+73812200000' });
    uploadStock(pharmacy);
    await addToCart(pharmacy);
    server.setReachable(false);

    await launchApp(`/pharmacies/${pharmacy.id}`);

    expect(await screen.findByText('+7 (381) 220-00-00')).toBeOnTheScreen();
    expect(await screen.findByText('Сохранённые данные')).toBeOnTheScreen();
  });

  test('offers a retry when nothing is saved', async () => {
    const { server, launchPharmacy } = await createCallScenario([{ name: 'Первая' }]);
    server.setReachable(false);
    await launchPharmacy();
    await screen.findByText('Не удалось загрузить');

    server.setReachable(true);
    await pressButton('Повторить');

    expect(await screen.findByText('Первая')).toBeOnTheScreen();
  });
});

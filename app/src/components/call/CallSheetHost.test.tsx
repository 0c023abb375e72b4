import { createDailyHours } from '@medunitsa/dev/backend/memoryFixtures';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { createCallScenario, NIGHT } from '../../../../test/components/callScenario';
import { pressButton } from '../../../../test/components/cartScenario';

const CLOSED_PHARMACY = {
  name: 'Дневная',
  phone: '+73832000009',
  hours: createDailyHours('08:00', '21:00'),
};
const PHONES = [
  { number: '+73833120106', extension: '5659', kind: 'branch', label: null },
  { number: '+73832301818', extension: null, kind: 'call-centre', label: 'справочная' },
  { number: '+78007004455', extension: null, kind: 'toll-free', label: null },
];

beforeEach(() => jest.useFakeTimers({ now: NIGHT }));
afterEach(() => jest.useRealTimers());

async function callFirstPharmacy(pharmacyFields) {
  const scenario = await createCallScenario(pharmacyFields);
  await scenario.launchOffers();
  const { name, address } = scenario.pharmacies[0];
  await pressButton(`Позвонить: ${name}, ${address}`);
  return scenario;
}

test('one tap dials an open pharmacy with one number', async () => {
  const { openDialer } = await callFirstPharmacy([{ phone: '+73832239865' }]);

  expect(openDialer.mock.calls).toEqual([['tel:+73832239865']]);
});

test('the script names the pack, maker, price and address', async () => {
  await callFirstPharmacy([{ address: 'Морской проспект, 6' }]);

  expect(screen.getByTestId('call-script')).toHaveTextContent(
    /Ибупрофен.*200 мг, № 20, таблетки.*Синтез.*100 ₽.*Морской проспект, 6/,
  );
});

test('several numbers are listed with their labels before any is dialled', async () => {
  const { openDialer } = await callFirstPharmacy([{ phones: PHONES }]);

  const phoneRows = screen.getAllByTestId('phone-row');
  expect(phoneRows[0]).toHaveTextContent(/312-01-06 доб\. 5659.*Телефон аптеки/);
  expect(phoneRows[1]).toHaveTextContent(/230-18-18.*Справочная/);
  expect(phoneRows[2]).toHaveTextContent(/8 800 700-44-55.*Бесплатная линия/);
  expect(openDialer).not.toHaveBeenCalled();
});

test('the chosen number is dialled', async () => {
  const { openDialer } = await callFirstPharmacy([{ phones: PHONES }]);

  await pressButton(/^Набрать 8 800 700-44-55/);

  expect(openDialer.mock.calls).toEqual([['tel:88007004455']]);
});

test('a closed pharmacy shows its opening time and the nearest open one before dialling', async () => {
  const { openDialer } = await callFirstPharmacy([
    CLOSED_PHARMACY,
    { name: 'Дальняя', lat: 55.2 },
    { name: 'Ближняя', lat: 55.04 },
  ]);

  expect(screen.getByText('Закрыто, откроется в 08:00')).toBeOnTheScreen();
  expect(screen.getByTestId('call-candidate')).toHaveTextContent(/Ближняя.*120 ₽/);
  expect(openDialer).not.toHaveBeenCalled();
});

test('a closed pharmacy can still be dialled', async () => {
  const { openDialer } = await callFirstPharmacy([CLOSED_PHARMACY]);

  await pressButton(/^Набрать/);

  expect(openDialer.mock.calls).toEqual([['tel:+73832000009']]);
});

test('the next call skips a branch with the dialled number and updates the script', async () => {
  const { openDialer } = await callFirstPharmacy([
    { phone: '+78007004455' },
    { phone: '+78007004455' },
    { phone: '+73832239865', address: 'улица Кирова, 3' },
  ]);

  await pressButton(/^Позвонить/, within(screen.getByTestId('call-candidate')));

  expect(await screen.findByTestId('call-script')).toHaveTextContent(/120 ₽.*улица Кирова, 3/);
  expect(openDialer.mock.calls).toEqual([['tel:88007004455'], ['tel:+73832239865']]);
});

test('the sheet says when no pharmacy is left to call', async () => {
  await callFirstPharmacy([{}, CLOSED_PHARMACY]);

  expect(screen.getByText(/^Больше открытых аптек/)).toBeOnTheScreen();
});

test('the sheet adds the offer to the cart', async () => {
  await callFirstPharmacy([{}]);

  fireEvent.press(within(screen.getByTestId('reserve-prompt')).getByRole('button'));
  await pressButton('Закрыть');

  expect(await screen.findByRole('button', { name: /^Корзина:.*100/ })).toBeOnTheScreen();
});

test('a tap while the dialer is opening does not dial again', async () => {
  const dialer = { openDialer: jest.fn(() => new Promise(() => undefined)) };
  const { launchOffers } = await createCallScenario([{}], { dialer });
  await launchOffers();

  await pressButton(/^Позвонить:/);
  await pressButton(/^Набрать/);

  expect(dialer.openDialer).toHaveBeenCalledTimes(1);
});

test('only the called row is marked after a restart', async () => {
  const { launchOffers } = await callFirstPharmacy([{ name: 'Первая' }, { name: 'Вторая' }]);

  await launchOffers();

  expect(screen.getAllByText('Вы звонили в 02:00')).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Позвонить ещё раз: Первая/ })).toBeOnTheScreen();
});

test('the mark is gone on the next day', async () => {
  const { launchOffers } = await callFirstPharmacy([{}]);

  jest.setSystemTime(new Date('2027-01-08T00:01+07:00'));
  await launchOffers();

  expect(screen.queryByText(/^Вы звонили/)).toBeNull();
});

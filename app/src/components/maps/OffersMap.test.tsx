import { createDailyHours } from '@medunitsa/dev/backend/memoryFixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { createCallScenario, NIGHT } from '../../../../test/components/callScenario';
import { pressButton } from '../../../../test/components/cartScenario';

const DAYTIME_HOURS = createDailyHours('08:00', '21:00');

beforeEach(() => jest.useFakeTimers({ now: NIGHT }));
afterEach(() => jest.useRealTimers());

async function openMap(pharmacyFields) {
  const { launchOffers } = await createCallScenario(pharmacyFields);
  await launchOffers();
  await pressButton('Карта');
  await screen.findAllByTestId('map-marker');
}

function getPinLabels() {
  return screen
    .getAllByTestId('map-marker')
    .map((marker) => marker.props['aria-label'])
    .sort();
}

test('pins give the price, and say which is cheapest or closed', async () => {
  await openMap([
    { name: 'Первая', lat: 55 },
    { name: 'Вторая', lat: 55.1 },
    { name: 'Дневная', lat: 55.2, hours: DAYTIME_HOURS },
  ]);

  expect(getPinLabels()).toEqual([
    '100\u00A0₽, Первая, улица Ленина, 1, лучшая цена',
    '110\u00A0₽, Вторая, улица Ленина, 1',
    '120\u00A0₽, Дневная, улица Ленина, 1, закрыто',
  ]);
});

test('a tapped cluster splits into its pins', async () => {
  await openMap([{ lat: 55 }, { lat: 55.0005 }]);
  expect(getPinLabels()).toEqual(['2 аптеки, от 100\u00A0₽']);

  await pressButton(/^2 аптеки/);

  expect(getPinLabels()).toEqual([expect.stringMatching(/^100/), expect.stringMatching(/^110/)]);
});

test('the card of a tapped pin adds its offer to the cart', async () => {
  await openMap([{ lat: 55 }, { lat: 55.1 }]);

  await pressButton(/^110/);
  await pressButton(/^В корзину/);

  expect(await screen.findByRole('button', { name: /^Корзина:.*110/ })).toBeOnTheScreen();
});

test('every pharmacy at the same coordinates is reachable', async () => {
  await openMap([{ name: 'Первая' }, { name: 'Вторая' }]);

  await pressButton(/^2 аптеки/);
  expect(screen.getByTestId('pin-card')).toHaveTextContent(/Первая.*Аптека 1 из 2/);

  await pressButton('Следующая аптека');
  expect(screen.getByTestId('pin-card')).toHaveTextContent(/Вторая.*Аптека 2 из 2/);
});

test('the card closes when a filter removes its pharmacy', async () => {
  await openMap([{ lat: 55, hours: DAYTIME_HOURS }, { lat: 55.1 }]);
  await pressButton(/^100/);

  fireEvent.press(screen.getByRole('checkbox', { name: '24 часа' }));

  expect(await screen.findAllByTestId('map-marker')).toHaveLength(1);
  expect(screen.queryByTestId('pin-card')).toBeNull();
});

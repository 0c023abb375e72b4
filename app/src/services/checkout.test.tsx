import { ProblemError } from '@medunitsa/domain/contract/problem';
import {
  completeSignIn,
  createCartScenario,
  pressButton,
  withholdReplies,
} from '@medunitsa/test/components/cartScenario';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useInFlightStore } from '../store/inFlightStore';
import { useOrdersStore } from '../store/ordersStore';
import { ConnectionError } from './backend';
import { queryClient } from './queryClient';

let scenario, backend, server;

beforeEach(async () => {
  scenario = await createCartScenario();
  ({ backend, server } = scenario);
  await scenario.addToCart();
});

afterEach(() => useInFlightStore.setState({ orderIds: [] }));

async function submitCart() {
  await scenario.launchCart();
  await pressButton('Забронировать');
}

function failAfterCommit(error) {
  const { placeOrder } = backend;
  backend.placeOrder = jest.fn((request) => placeOrder(request).then(() => Promise.reject(error)));
}

/** A new process has no request in flight. */
async function killAndRelaunchApp() {
  screen.unmount();
  useInFlightStore.setState({ orderIds: [] });
  await scenario.launchApp('/cart');
}

test('a double tap sends one request a group', async () => {
  await scenario.addToCart(scenario.otherPharmacy);
  jest.spyOn(backend, 'placeOrder');
  await scenario.launchCart();
  const button = screen.getByRole('button', { name: 'Забронировать' });

  // One batch, so the second tap arrives before the button is disabled.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Заказы оформлены');
  expect(backend.placeOrder).toHaveBeenCalledTimes(2);
});

test('a refused group stays while a placed one shows its number', async () => {
  await scenario.addToCart(scenario.otherPharmacy);
  await scenario.launchCart();
  scenario.uploadStock(scenario.pharmacy, { priceRoubles: 120 });

  await pressButton('Забронировать');

  await screen.findByText(/Цена выросла/);
  expect(server.listOrders()).toMatchObject([{ pharmacyId: scenario.otherPharmacy.id }]);
  expect(
    screen.getByText(new RegExp(`${server.listOrders()[0].number} — Вторая`)),
  ).toBeOnTheScreen();
});

test.each([
  ['a timeout', new ConnectionError('timeout')],
  ['a 500', new ProblemError({ status: 500, code: 'internal', detail: 'Ошибка сервера' })],
])('%s after the commit is settled without a second request', async (_description, error) => {
  failAfterCommit(error);

  await submitCart();

  await screen.findByText('Заказ оформлен');
  expect(backend.placeOrder).toHaveBeenCalledTimes(1);
});

describe('when the server becomes unreachable at the tap', () => {
  beforeEach(async () => {
    await scenario.launchCart();
    server.setReachable(false);
    await pressButton('Забронировать');
    await screen.findByText('Пока неизвестно, оформлен ли заказ');
  });

  test('the group cannot be edited', () => {
    expect(screen.queryByRole('button', { name: /(Больше|Убрать).*Ибупрофен/ })).toBeNull();
  });

  test('reconnecting unlocks the group and sends nothing', async () => {
    server.setReachable(true);

    await screen.findByText(/Заказ не был оформлен/);
    expect(server.listOrders()).toEqual([]);
  });

  test('a tap after settling places one order', async () => {
    server.setReachable(true);

    await pressButton('Забронировать');

    await screen.findByText('Заказ оформлен');
    expect(server.listOrders()).toHaveLength(1);
  });
});

describe('while the reply of a committed order is in flight', () => {
  let releaseReplies;

  beforeEach(async () => {
    ({ releaseReplies } = withholdReplies(backend, 'placeOrder'));
    jest.spyOn(backend, 'settleOrder');
    await submitCart();
    await waitFor(() => expect(server.listOrders()).toHaveLength(1));
  });

  test('refetching does not settle it', async () => {
    await act(() => queryClient.refetchQueries());
    await releaseReplies();

    await screen.findByText('Заказ оформлен');
    expect(backend.settleOrder).not.toHaveBeenCalled();
  });

  test('a killed app finds the order at the next launch', async () => {
    await killAndRelaunchApp();

    await screen.findByText(`Заказ № ${server.listOrders()[0].number} оформлен`);
    expect(backend.placeOrder).toHaveBeenCalledTimes(1);
  });

  test('another account that signs in does not receive it', async () => {
    server.endSessions();
    await act(() => queryClient.refetchQueries());
    await completeSignIn(server, '+79130000002');
    await screen.findByText('В корзине пусто');

    await releaseReplies();

    expect(useOrdersStore.getState().orders).toEqual([]);
  });
});

test('after a 401 and a sign-in, only the next tap places the order', async () => {
  await scenario.launchCart();
  server.endSessions();
  await pressButton('Забронировать');
  await completeSignIn(server);
  await screen.findByText(/Заказ не был оформлен/);
  expect(server.listOrders()).toEqual([]);

  await pressButton('Забронировать');

  await screen.findByText('Заказ оформлен');
  expect(server.listOrders()).toHaveLength(1);
});

test('an order whose id cannot be saved is not sent', async () => {
  await scenario.launchCart();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));

  await pressButton('Забронировать');

  await waitFor(() =>
    expect(screen.getByTestId('cart-group')).toHaveTextContent(/Не удалось сохранить/),
  );
  expect(server.listOrders()).toEqual([]);
});

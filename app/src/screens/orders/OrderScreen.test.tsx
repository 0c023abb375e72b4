import { createCartScenario, pressButton } from '@medunitsa/test/components/cartScenario';
import { screen } from '@testing-library/react-native';
import { sub } from 'date-fns/sub';

/** `age` is how long ago the order was placed and last changed. */
async function createOrderScenario(age = {}) {
  const scenario = await createCartScenario({ now: () => sub(new Date(), age) });
  const order = await scenario.placeOrder();
  async function launchOrder() {
    await scenario.launchApp(`/orders/${order.id}`);
    await screen.findByTestId('order-number');
  }
  return { ...scenario, order, launchOrder };
}

test('keeps the order when the confirmation is declined', async () => {
  const { server, launchOrder } = await createOrderScenario();
  await launchOrder();

  await pressButton(/^Отменить заказ/);
  await pressButton('Оставить');

  expect(server.listOrders()).toMatchObject([{ status: 'submitted' }]);
});

test('shows the new state when a cancellation loses to the pharmacy', async () => {
  const { server, order, launchOrder } = await createOrderScenario();
  await launchOrder();
  await pressButton(/^Отменить заказ/);
  server.advanceOrder(order.id, 'ready', { confirm: true });

  await pressButton('Да, отменить');

  expect(await screen.findByText(/^Заберите до/)).toBeOnTheScreen();
});

test('is readable offline after a restart', async () => {
  const { server, order, launchOrder } = await createOrderScenario();
  await launchOrder();
  server.setReachable(false);

  await launchOrder();

  expect(await screen.findByText(/Сохранённые данные от/)).toBeOnTheScreen();
  expect(screen.getByText(order.number)).toBeOnTheScreen();
});

test("repeats a past order at today's prices", async () => {
  const { backend, order, pharmacy, uploadStock, launchOrder } = await createOrderScenario();
  await backend.cancelOrder(order.id);
  uploadStock(pharmacy, { priceRoubles: 130 });
  await launchOrder();

  await pressButton('Повторить заказ');

  await screen.findByTestId('plans-card');
  expect(screen.getByTestId('bar-total')).toHaveTextContent(/230\s₽/);
});

test('returns the rest of a rejected order to the cart and finds the missing line elsewhere', async () => {
  const { server, order, amoxicillin, launchOrder } = await createOrderScenario();
  server.advanceOrder(order.id, 'rejected', { missingMedicineIds: [amoxicillin.id] });
  await launchOrder();

  await pressButton('Найти недостающее');

  await screen.findByTestId('plans-card');
  const [substituteGroup, originalGroup] = screen.getAllByTestId('cart-group');
  expect(substituteGroup).toHaveTextContent(/Вторая.*Амоксициллин/);
  expect(originalGroup).toHaveTextContent(/Первая.*Ибупрофен/);
});

test('warns when the pharmacy closes before the deadline', async () => {
  const { server, closePharmacy, placeOrder, launchApp } = await createCartScenario();
  const { close } = closePharmacy();
  const order = await placeOrder();
  server.advanceOrder(order.id, 'ready', { confirm: true });

  await launchApp(`/orders/${order.id}`);

  expect(await screen.findByText(/аптека закроется раньше/)).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^Заберите до .*${close}`))).toBeOnTheScreen();
});

test('prompts after a day in confirmed', async () => {
  const { server, order, launchOrder } = await createOrderScenario({ hours: 25 });
  server.advanceOrder(order.id, 'confirmed');

  await launchOrder();

  expect(screen.getByText('Заказ собирают дольше суток')).toBeOnTheScreen();
});

test('cancels an unanswered order and fills the cart from another pharmacy', async () => {
  const { server, launchOrder } = await createOrderScenario({ minutes: 11 });
  await launchOrder();

  await pressButton(/^Отменить и заказать в другой/);
  await pressButton('Да, отменить');

  await screen.findByTestId('plans-card');
  expect(screen.getByTestId('cart-group')).toHaveTextContent(/Вторая/);
  expect(server.listOrders()).toMatchObject([{ status: 'cancelled' }]);
});

test('keeps an unanswered order that no other pharmacy can fill', async () => {
  const { server, otherPharmacy, launchOrder } = await createOrderScenario({ minutes: 11 });
  server.setStock(otherPharmacy, []);
  await launchOrder();

  await pressButton(/^Отменить и заказать в другой/);
  await pressButton('Да, отменить');

  await screen.findByText(/Заказ не отменён/);
  expect(server.listOrders()).toMatchObject([{ status: 'submitted' }]);
});

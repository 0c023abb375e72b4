import { MEMORY_REGIONS } from '@medunitsa/dev/backend/memoryRegions';
import { createCartScenario, pressButton } from '@medunitsa/test/components/cartScenario';
import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { updatePreferences } from '../../store/preferencesStore';

let scenario;

beforeEach(async () => {
  scenario = await createCartScenario();
  await scenario.addToCart(scenario.pharmacy, scenario.ibuprofen, 2);
});

test('asks for a prescription only in the group that needs one', async () => {
  await scenario.addToCart(scenario.otherPharmacy, scenario.amoxicillin);

  await scenario.launchCart();

  const [firstGroup, secondGroup] = screen.getAllByTestId('cart-group');
  expect(firstGroup).not.toHaveTextContent(/рецепт/);
  expect(secondGroup).toHaveTextContent(/При получении нужен рецепт/);
});

test("stops the stepper at the offer's quantity", async () => {
  scenario.uploadStock(scenario.pharmacy, { quantity: 3 });
  await scenario.launchCart();

  await pressButton('Больше: Ибупрофен');

  expect(screen.getByRole('button', { name: 'Больше: Ибупрофен' })).toBeDisabled();
});

test('restores a removed line with its quantity on undo', async () => {
  await scenario.launchCart();
  await pressButton('Убрать из корзины: Ибупрофен');
  await screen.findByText('В корзине пусто');

  await pressButton('Вернуть');

  await screen.findByTestId('plans-card');
  expect(screen.getByTestId('cart-line')).toHaveTextContent(/2\s×\s100\s₽/);
});

test('marks only the group whose prices are older than a day', async () => {
  const { server, otherPharmacy, ibuprofen } = scenario;
  const stock = [{ medicine: ibuprofen, quantity: 5, priceRoubles: 100 }];
  server.setStock(otherPharmacy, stock, subHours(new Date(), 30));
  await scenario.addToCart(otherPharmacy, ibuprofen);

  await scenario.launchCart();

  const [freshGroup, staleGroup] = screen.getAllByTestId('cart-group');
  expect(freshGroup).not.toHaveTextContent(/Цена могла измениться/);
  expect(staleGroup).toHaveTextContent(/Цена могла измениться/);
});

test('shows one remove button at a quantity of 1', async () => {
  await scenario.launchCart();

  await pressButton('Меньше: Ибупрофен');

  expect(screen.getAllByRole('button', { name: /^Убрать/ })).toHaveLength(1);
});

test('keeps the accepted price in the total when the offer rises', async () => {
  scenario.uploadStock(scenario.pharmacy, { priceRoubles: 120 });

  await scenario.launchCart();

  expect(screen.getByText('Цена выросла: было 100 ₽, стало 120 ₽')).toBeOnTheScreen();
  expect(screen.getByTestId('bar-total')).toHaveTextContent(/200\s₽/);
});

test('applies a higher price once it is accepted', async () => {
  scenario.uploadStock(scenario.pharmacy, { priceRoubles: 120 });
  await scenario.launchCart();

  await pressButton('Принять цену: Ибупрофен');

  expect(screen.getByTestId('bar-total')).toHaveTextContent(/240\s₽/);
});

test('says that a pharmacy has stopped taking orders', async () => {
  scenario.server.updatePharmacy(scenario.pharmacy, { acceptsOrders: false });

  await scenario.launchCart();

  expect(screen.getByText(/Аптека сейчас не принимает заказы/)).toBeOnTheScreen();
});

test('says when a closed pharmacy will see the order', async () => {
  const { open } = scenario.closePharmacy();

  await scenario.launchCart();

  expect(screen.getByText(new RegExp(`увидит заказ .*${open}`))).toBeOnTheScreen();
});

test('withdraws the undo of a removal when the cart is submitted', async () => {
  await scenario.addToCart(scenario.pharmacy, scenario.amoxicillin);
  await scenario.launchCart();
  await pressButton('Убрать из корзины: Ибупрофен');

  await pressButton('Забронировать');

  await screen.findByText('Заказ оформлен');
  expect(screen.queryByRole('button', { name: 'Вернуть' })).toBeNull();
});

test('disables ordering with a message offline', async () => {
  scenario.server.setReachable(false);

  await scenario.launchApp('/cart');

  expect(await screen.findByText(/бронь недоступна/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Забронировать' })).toBeDisabled();
});

describe('after a change of city', () => {
  beforeEach(() => updatePreferences({ city: MEMORY_REGIONS[1].cities[0] }));

  test("checks a group against its own city's offers", async () => {
    scenario.uploadStock(scenario.pharmacy, { quantity: 1 });

    await scenario.launchApp('/cart');

    expect(await screen.findByText('Осталась только 1 упаковка')).toBeOnTheScreen();
  });

  test('marks the group and still orders it', async () => {
    await scenario.launchApp('/cart');
    await screen.findByDisplayValue('Анна');
    expect(screen.getByText('Аптека в другом городе')).toBeOnTheScreen();

    await pressButton('Забронировать');

    expect(await screen.findByText('Заказ оформлен')).toBeOnTheScreen();
  });
});

import {
  completeSignIn,
  createCartScenario,
  pressButton,
} from '@medunitsa/test/components/cartScenario';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useOrderDraftStore } from '../../store/orderDraftStore';
import { useSessionStore } from '../../store/sessionStore';

async function launchFilledCart(options) {
  const scenario = await createCartScenario(options);
  await scenario.addToCart();
  await scenario.launchCart();
  return scenario;
}

test('is prefilled from the account', async () => {
  await launchFilledCart();

  expect(screen.getByLabelText('Имя')).toHaveDisplayValue('Анна');
  expect(screen.getByLabelText('Телефон')).toHaveDisplayValue('+7 (913) 000-00-01');
});

test('sends nothing while a field is invalid', async () => {
  const { server } = await launchFilledCart();
  fireEvent.changeText(screen.getByLabelText('Телефон'), '12345');

  await pressButton('Забронировать');

  expect(await screen.findByText(/Введите номер с кодом/)).toBeOnTheScreen();
  expect(server.listOrders()).toEqual([]);
});

test('uses a changed name for one order only', async () => {
  const { server } = await launchFilledCart();
  fireEvent.changeText(screen.getByLabelText('Имя'), 'Пётр');

  await pressButton('Забронировать');

  await screen.findByText('Заказ оформлен');
  expect(server.listOrders()).toMatchObject([{ customerName: 'Пётр' }]);
  expect(useOrderDraftStore.getState().customerName).toBeNull();
});

test('keeps typed text across a restart', async () => {
  const { launchCart } = await launchFilledCart();
  fireEvent.changeText(screen.getByLabelText('Комментарий'), 'Зайду вечером');

  await launchCart();

  expect(screen.getByLabelText('Комментарий')).toHaveDisplayValue('Зайду вечером');
});

test('returns from sign-in with the typed text and no order sent', async () => {
  const { server } = await launchFilledCart({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Имя'), 'Пётр');

  await pressButton('Войти для брони');
  await completeSignIn(server);

  await screen.findByRole('button', { name: 'Забронировать' });
  expect(screen.getByLabelText('Имя')).toHaveDisplayValue('Пётр');
  expect(server.listOrders()).toEqual([]);
});

test("saves the first order's name to the account", async () => {
  const { server } = await launchFilledCart({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Имя'), 'Пётр');
  await pressButton('Войти для брони');
  await completeSignIn(server);

  await pressButton('Забронировать');

  await waitFor(() => expect(useSessionStore.getState().account.name).toBe('Пётр'));
});

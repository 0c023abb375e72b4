import { createCartScenario, withholdReplies } from '@medunitsa/test/components/cartScenario';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '../../store/sessionStore';

test('asks a signed-out shopper to sign in', async () => {
  const { launchApp } = await createCartScenario({ isSignedIn: false });

  await launchApp('/orders');

  expect(await screen.findByText('Войдите, чтобы видеть заказы')).toBeOnTheScreen();
});

test('lists and counts orders under the tab of their state', async () => {
  const { backend, placeOrder, launchApp } = await createCartScenario();
  const [cancelledOrder] = await Promise.all([placeOrder(), placeOrder(), placeOrder()]);
  await backend.cancelOrder(cancelledOrder.id);
  await launchApp('/orders');
  await screen.findByRole('tab', { name: /Активные\s2/ });

  fireEvent.press(screen.getByRole('tab', { name: /Остальные\s1/ }));

  expect(await screen.findByTestId('order-row')).toHaveTextContent(
    new RegExp(cancelledOrder.number),
  );
});

test('discards orders that arrive after a sign-out', async () => {
  const { backend, services, placeOrder, launchApp } = await createCartScenario();
  await placeOrder();
  const { releaseReplies } = withholdReplies(backend, 'getOrders');
  await launchApp('/orders');
  await waitFor(() => expect(backend.getOrders).toHaveBeenCalled());
  await act(() => endSession(services.tokenStore));

  await releaseReplies();

  expect(screen.getByText('Войдите, чтобы видеть заказы')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { pressButton, withholdReplies } from '../../../../test/components/cartScenario';
import { createCollectionsDevice } from '../../../../test/components/collectionsDevice';
import { ConnectionError } from '../../services/backend';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

let device;

beforeEach(async () => {
  device = await createCollectionsDevice({ isSignedIn: true });
});

async function changeName(name) {
  await pressButton(/Изменить имя|Указать имя/);
  fireEvent.changeText(screen.getByLabelText('Имя'), name);
  await pressButton('Сохранить');
}

async function signOut() {
  await pressButton('Выйти из аккаунта');
  await pressButton('Выйти');
  await screen.findByText('Вы не вошли');
}

test('saves a new name to the account', async () => {
  await device.launchApp('/profile');
  await changeName('Мария');
  await screen.findByText('Мария');
  expect(await device.backend.getAccount()).toMatchObject({ name: 'Мария' });
});

test('a failed name change shows the error and keeps the typed name', async () => {
  device.server.setReachable(false);
  await device.launchApp('/profile');
  await changeName('Мария');
  expect(await screen.findByText(/^Нет связи с сервером/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Имя')).toHaveDisplayValue('Мария');
});

test('a denied location permission leads to the system settings', async () => {
  await device.launchApp('/profile');
  await pressButton(/Запрещена/);
  expect(openSettings).toHaveBeenCalled();
});

test('signs out when the revocation gets no reply', async () => {
  withholdReplies(device.backend, 'deleteSession');
  await device.launchApp('/profile');
  await signOut();
  expect(await device.services.tokenStore.getToken()).toBeNull();
});

test('signing out with a revoked token does not ask to sign in', async () => {
  await device.launchApp('/profile');
  await screen.findByText('Сохранены в аккаунте');
  device.server.endSessions();
  await signOut();
  expect(screen.queryByLabelText('Номер телефона')).toBeNull();
});

test('signing out warns of unsynced edits', async () => {
  await device.createList('Маме');
  device.server.setReachable(false);
  await device.launchApp('/profile');
  await pressButton('Выйти из аккаунта');
  expect(await screen.findByText(/ещё не сохранены в аккаунте и пропадут/)).toBeOnTheScreen();
});

test('signing out warns of an order with an unknown outcome', async () => {
  device.backend.placeOrder = () => Promise.reject(new ConnectionError('timeout'));
  device.backend.settleOrder = () => Promise.reject(new ConnectionError('timeout'));
  await device.addToCart();
  await device.launchCart();
  await pressButton('Забронировать');
  await screen.findByText('Пока неизвестно, оформлен ли заказ');

  await device.launchApp('/profile');
  await pressButton('Выйти из аккаунта');

  expect(await screen.findByText(/дошёл ли ваш заказ до аптеки/)).toBeOnTheScreen();
});

test('the deletion dialog gives the number of a ready order', async () => {
  const order = await device.placeOrder();
  device.server.advanceOrder(order.id, 'confirmed');
  device.server.advanceOrder(order.id, 'ready');
  await device.launchApp('/profile');
  await pressButton('Удалить аккаунт');
  expect(await screen.findByText(new RegExp(`${order.number} — Первая`))).toBeOnTheScreen();
});

test('a failed deletion shows the error and keeps the session', async () => {
  device.server.setReachable(false);
  await device.launchApp('/profile');
  await pressButton('Удалить аккаунт');
  await pressButton('Удалить');
  expect(await screen.findByText(/^Нет связи с сервером/)).toBeOnTheScreen();
  expect(await device.services.tokenStore.getToken()).not.toBeNull();
});

import { createTestDevice, SHOPPER_PHONE } from '@medunitsa/test/components/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

async function launchOnCodeForm() {
  const device = await createTestDevice();
  await device.launchApp('/sign-in');
  fireEvent.changeText(screen.getByLabelText('Номер телефона'), '8 (913) 000-00-01');
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Получить код' }));
  return { ...device, codeInput: await screen.findByLabelText('Код из SMS') };
}

test('requires consent before it sends a code', async () => {
  const device = await createTestDevice();
  await device.launchApp('/sign-in');

  fireEvent.changeText(screen.getByLabelText('Номер телефона'), SHOPPER_PHONE);
  fireEvent.press(screen.getByRole('button', { name: 'Получить код' }));

  expect(await screen.findByText(/Нужно согласие/)).toBeOnTheScreen();
});

test('stores a token once the sixth digit of the right code is typed', async () => {
  const { server, services, codeInput } = await launchOnCodeForm();

  fireEvent.changeText(codeInput, server.getLatestCode(SHOPPER_PHONE));

  await screen.findByRole('tab', { name: 'Поиск' });
  expect(await services.tokenStore.getToken()).not.toBeNull();
});

test('shows the refusal of a wrong code', async () => {
  const { server, codeInput } = await launchOnCodeForm();

  fireEvent.changeText(
    codeInput,
    server.getLatestCode(SHOPPER_PHONE) === '000000' ? '111111' : '000000',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(/Неверный код/);
});

test('opens after a 401', async () => {
  const device = await createTestDevice();
  await device.signIn();
  device.server.endSessions();

  await device.launchApp();

  expect(await screen.findByText(/Нужно войти ещё раз/)).toBeOnTheScreen();
});

test('deletes a token that outlived a reinstall', async () => {
  const device = await createTestDevice();
  await device.services.tokenStore.saveToken('token-of-a-previous-install');

  await device.launchApp();

  expect(await device.services.tokenStore.getToken()).toBeNull();
});

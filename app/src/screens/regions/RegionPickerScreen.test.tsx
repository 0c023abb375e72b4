import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

async function chooseTomsk() {
  fireEvent.press(await screen.findByText('Томская область'));
  fireEvent.press(await screen.findByText('Томск'));
  await screen.findByRole('tab', { name: 'Поиск' });
}

test('skips the picker on the launch after a city was chosen', async () => {
  const device = await createTestDevice({ city: null });
  await device.launchApp();
  await chooseTomsk();

  await device.launchApp();

  expect(await screen.findByRole('tab', { name: 'Поиск' })).toBeSelected();
});

test('passes the chosen region to the crash reporter', async () => {
  const device = await createTestDevice({ city: null });
  await device.launchApp();

  await chooseTomsk();

  expect(device.services.crashReporter.setRegionId).toHaveBeenLastCalledWith('tomsk-oblast');
});

test('loads the regions on a retry after a connection error', async () => {
  const device = await createTestDevice({ city: null });
  device.server.setReachable(false);
  await device.launchApp();
  const retryButton = await screen.findByRole('button', { name: 'Повторить' });

  device.server.setReachable(true);
  fireEvent.press(retryButton);

  expect(await screen.findByText('2 города')).toBeOnTheScreen();
});

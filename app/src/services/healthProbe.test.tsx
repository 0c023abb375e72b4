import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { screen, waitFor } from '@testing-library/react-native';
import { useConnectivityStore } from '../store/connectivityStore';
import { ConnectionError } from './backend';

test('one failing route does not make the app offline', async () => {
  const { services, launchApp } = await createTestDevice({ city: null });
  jest.spyOn(services.backend, 'getRegions').mockRejectedValue(new ConnectionError('unreachable'));

  await launchApp();

  await screen.findByRole('button', { name: 'Повторить' });
  expect(useConnectivityStore.getState().isOffline).toBe(false);
});

test('reloads by itself once the server is reachable again', async () => {
  const { server, launchApp } = await createTestDevice({ city: null });
  server.setReachable(false);
  await launchApp();
  await waitFor(() => expect(useConnectivityStore.getState().isOffline).toBe(true));

  server.setReachable(true);

  expect(await screen.findByText('Томская область')).toBeOnTheScreen();
});

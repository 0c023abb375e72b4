import { createTestDevice } from '@medunitsa/test/components/testDevice';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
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

test('the late timeout of a probe on the previous network does not make the app offline', async () => {
  const { services, launchApp } = await createTestDevice();
  const checkHealth = jest.spyOn(services.backend, 'checkHealth');
  await launchApp();
  const [notifyNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  let rejectProbe;
  const pendingProbe = new Promise((_resolve, reject) => (rejectProbe = reject));
  checkHealth.mockReturnValueOnce(pendingProbe);
  await act(async () => notifyNetworkChange());
  await act(async () => notifyNetworkChange());
  const onConnectivityChange = jest.fn();
  const unsubscribe = useConnectivityStore.subscribe(onConnectivityChange);

  await act(async () => rejectProbe(new ConnectionError('timeout')));

  unsubscribe();
  expect(onConnectivityChange).not.toHaveBeenCalled();
});

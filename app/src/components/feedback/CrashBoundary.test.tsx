import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

const renderError = new Error('The map failed to render');

async function launchCrashingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const MapView = jest.fn(() => {
    throw renderError;
  });
  const device = await createTestDevice({ MapView });
  const pharmacy = device.server.addPharmacy({ name: 'Первая' });
  await device.launchApp(`/pharmacies/${pharmacy.id}`);
  await screen.findByText('В приложении произошёл сбой');
  return device;
}

test('reports a rendering error', async () => {
  const { services } = await launchCrashingScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('lets the shopper continue after a rendering error', async () => {
  const { services } = await launchCrashingScreen();
  services.MapView.mockReturnValue(null);

  fireEvent.press(screen.getByRole('button', { name: 'Продолжить' }));

  expect(await screen.findByText('Первая')).toBeOnTheScreen();
});

import * as Location from 'expo-location';
import { deviceLocator } from './deviceLocator';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test('prefers a recent position to a new request', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 55, longitude: 83 },
  });
  expect(await deviceLocator.getPosition()).toEqual({ lat: 55, lon: 83 });
});

test('resolves to null when location services fail', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Provider unavailable'));
  expect(await deviceLocator.getPosition()).toBeNull();
});

test('resolves to null when the request hangs', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  const position = deviceLocator.getPosition();
  await jest.runAllTimersAsync();
  expect(await position).toBeNull();
});

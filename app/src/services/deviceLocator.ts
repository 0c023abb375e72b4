import * as Location from 'expo-location';
import type { Locator } from './locator';

const RECENT_POSITION_MAX_AGE_MS = 2 * 60_000;
const POSITION_TIMEOUT_MS = 8000;

async function findLocation(): Promise<Location.LocationObject> {
  const recentLocation = await Location.getLastKnownPositionAsync({
    maxAge: RECENT_POSITION_MAX_AGE_MS,
  });
  return (
    recentLocation ??
    // Android's settings dialog backgrounds the app, whose return would ask for a position again.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const deviceLocator: Locator = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  // A position request can hang indoors, and rejects on phones without Google services.
  getPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      findLocation()
        .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};

import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the host that served the bundle; without a port setting, on the same origin. */
export function getDevServerUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT || bundleUrl.port;
  return `${bundleUrl.protocol}//${bundleUrl.hostname}:${port}`;
}

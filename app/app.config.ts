import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND_COLOR = '#3A2986';
const APPLICATION_ID = 'ru.medunitsa.app';

const config: ExpoConfig = {
  name: 'Медуница',
  slug: 'medunitsa',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { CFBundleDevelopmentRegion: 'ru' },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/flower.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/flower.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Чтобы показать расстояние до аптек. Местоположение остаётся на телефоне.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;

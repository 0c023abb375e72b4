import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const BRAND_COLOR = '#3A2986';
const APPLICATION_ID = 'ru.medunitsa.app';

/** Holds every store and its backup at 2 MB each, so that no cache can crowd out another value. */
const ANDROID_STORAGE_SIZE_MB = 64;

/** Gradle and Xcode make the bundle of a native build with `export:embed`. */
const NATIVE_BUILD_COMMANDS = ['prebuild', 'run:android', 'run:ios', 'export:embed'];
/** Release builds block plain HTTP. */
const REQUIRED_SETTING_PATTERNS = {
  EXPO_PUBLIC_API_URL: /^https:\/\/\S+$/,
  EXPO_PUBLIC_MAP_TILES: /^https:\/\/\S+$/,
  EXPO_PUBLIC_BUGSNAG_KEY: /^[\da-f]{32}$/i,
};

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

function assertRequiredSettings(settings: Record<string, string | undefined>): void {
  const errors = Object.entries(REQUIRED_SETTING_PATTERNS)
    .filter(([name, pattern]) => !pattern.test(settings[name] ?? ''))
    .map(([name, pattern]) => `${name} must be set and match ${pattern}`);
  if (errors.length > 0)
    throw new Error(['Invalid build settings; see docs/phone-apps.md', ...errors].join('\n'));
}

/** AsyncStorage's default on Android is 6 MB for all values together. */
function withAndroidStorageSize(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_SIZE_MB),
    ),
  }));
}

export default function createConfig(): ExpoConfig {
  const isNativeBuild = NATIVE_BUILD_COMMANDS.some((command) => process.argv.includes(command));
  if (isNativeBuild) assertRequiredSettings(process.env);
  return withAndroidStorageSize(config);
}

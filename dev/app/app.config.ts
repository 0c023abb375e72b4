import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Медуница',
  slug: 'medunitsa-dev',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { lang: 'ru', output: 'single', favicon: '../../app/assets/icon.png' },
};

export default config;

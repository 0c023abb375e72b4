interface BuildSettings {
  apiUrl: string;
  mapTiles: { urlTemplate: string; attribution: string };
  bugsnagKey: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when this bundle was built`);
  return value;
}

/** Expo inlines a variable only where its name is written out after `process.env.`. */
export function readBuildSettings(): BuildSettings {
  return {
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    mapTiles: {
      urlTemplate: requireSetting('EXPO_PUBLIC_MAP_TILES', process.env.EXPO_PUBLIC_MAP_TILES),
      attribution: process.env.EXPO_PUBLIC_MAP_ATTRIBUTION ?? '© участники OpenStreetMap',
    },
    bugsnagKey: requireSetting('EXPO_PUBLIC_BUGSNAG_KEY', process.env.EXPO_PUBLIC_BUGSNAG_KEY),
  };
}

import createConfig from './app.config';

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.test',
  EXPO_PUBLIC_MAP_TILES: 'https://tiles.example.test/{z}/{x}/{y}.png',
  EXPO_PUBLIC_BUGSNAG_KEY: 'a'.repeat(32),
};

function mockCommand(command, settings) {
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  jest.replaceProperty(process, 'env', settings);
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(SETTINGS))('a native build fails without %s', (name) => {
  mockCommand('export:embed', { ...SETTINGS, [name]: undefined });
  expect(createConfig).toThrow(name);
});

test('a native build fails with a plain HTTP server', () => {
  mockCommand('prebuild', { ...SETTINGS, EXPO_PUBLIC_API_URL: 'http://api.example.test' });
  expect(createConfig).toThrow('EXPO_PUBLIC_API_URL');
});

test('a native build accepts valid settings', () => {
  mockCommand('export:embed', SETTINGS);
  expect(createConfig().slug).toBe('medunitsa');
});

test('an export needs no settings', () => {
  mockCommand('export', {});
  expect(createConfig().slug).toBe('medunitsa');
});

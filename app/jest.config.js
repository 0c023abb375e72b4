const path = require('node:path');

/** Dependencies that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@bugsnag',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

const rootDir = path.dirname(require.resolve('../package.json'));

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const sourcePattern = '\\.[jt]sx?$';
  const [transformer, babelOptions] = preset.transform[sourcePattern];
  return {
    rootDir,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      [sourcePattern]: [
        transformer,
        { ...babelOptions, configFile: require.resolve('./babel.config.js') },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/components/setup.ts'],
  };
}

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(createProject),
  // The first test of a run also transpiles React Native.
  testTimeout: 120_000,
};

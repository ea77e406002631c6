/** Packages that publish untranspiled code or only ES modules, matched by name prefix. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'color',
  'uuid',
  'p-retry',
  'is-network-error',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
];

const NODE_TEST_PATTERN = '\\.node\\.test\\.js$';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns,
    testPathIgnorePatterns: [NODE_TEST_PATTERN],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  // The first test of a file also pays for transpiling the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      // Plain JavaScript with Node's real fetch and sockets, for tests against a real server.
      displayName: 'node',
      rootDir: __dirname,
      testEnvironment: 'node',
      testRegex: NODE_TEST_PATTERN,
      transformIgnorePatterns,
    },
  ],
};

import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** The app's layers, top to bottom. A layer imports only from its own row and the rows below. */
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/auth', 'src/components'],
  ['src/api', 'src/adapters', 'src/theme'],
  ['src/lib'],
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: ['dev', 'test', ...LAYERS.slice(0, index).flat()],
  message: 'Imports go down the layers, and never into dev/ or test/.',
}));

const featureNames = readdirSync(new URL('mobile/src/features', import.meta.url));
const featureZones = featureNames.map((name) => ({
  target: `src/features/${name}`,
  from: 'src/features',
  except: [`./${name}`, ...featureNames.map((otherName) => `./${otherName}/index.js`)],
  message: 'Import another feature through its index.js.',
}));

const entryPointZone = {
  target: ['index.js', 'src/Root.js', 'src/providers.js'],
  from: ['dev', 'test'],
};

const declareGlobals = (...names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

const PRODUCT_FILES = ['mobile/index.js', 'mobile/{app,src}/**/*.js'];
const TEST_FILES = ['**/__tests__/**', 'mobile/test/**'];
const NETWORK_MESSAGE = 'Only src/api and src/adapters use the network.';

export default defineConfig([
  globalIgnores([
    '**/{dist,generated,.expo}/',
    '{server,screenshots,test-results,playwright-report}/',
  ]),
  expoConfig,
  {
    // Parsing dependencies for their exports and cycles takes minutes and finds nothing of ours.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: new URL('mobile', import.meta.url).pathname,
          zones: [...layerZones, ...featureZones, entryPointZone],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
          message: 'Product code has no development or browser branch; pass an adapter from dev/.',
        },
      ],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: [...TEST_FILES, 'mobile/src/{api,adapters}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        ...['socket.io-client', 'openapi-fetch', '@react-native-community/netinfo'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: {
        ...declareGlobals('jest', 'describe', 'it', 'expect'),
        ...declareGlobals('beforeAll', 'beforeEach', 'afterAll', 'afterEach'),
      },
    },
  },
  {
    files: [...TEST_FILES, 'e2e/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: declareGlobals('__dirname', 'Buffer') },
  },
]);

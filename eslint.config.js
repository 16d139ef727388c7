const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**'];

// A directory imports only from its own layer and earlier ones.
const LAYERS = [
  ['theme', 'lib'],
  ['adapters'],
  ['api', 'stores'],
  ['ui'],
  ['features'],
  ['navigation'],
];

// A feature imports only from earlier rows, which rules out a cycle between features.
const FEATURE_LAYERS = [
  ['cards', 'help', 'notifications', 'places', 'services'],
  ['auth', 'bookings', 'payments', 'problemreports'],
  ['booking', 'chat', 'driver', 'reviews', 'wallet'],
  ['bookingdetail', 'profile', 'subscriptions', 'tracking'],
  ['home'],
];

const DEVICE_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-clipboard',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
  'expo-web-browser',
  'react-native-maps',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(index + 1)
    .flat()
    .map((directory) => ({
      target: layer.map((name) => `${SOURCE}/${name}`),
      from: `${SOURCE}/${directory}`,
      // Screens need the route types, and that file imports no screen.
      except: directory === 'navigation' ? ['./routes.ts'] : [],
    })),
);

// A feature without a row may import no other feature.
const featureZones = readdirSync(join(__dirname, SOURCE, 'features')).map((feature) => {
  const layerIndex = Math.max(
    0,
    FEATURE_LAYERS.findIndex((layer) => layer.includes(feature)),
  );
  return {
    target: `${SOURCE}/features/${feature}`,
    from: `${SOURCE}/features`,
    except: [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()],
    message: 'See FEATURE_LAYERS in eslint.config.js.',
  };
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/server/',
    'apps/mobile/{android,ios}/',
    'apps/mobile/src/api/schema.ts',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 350],
      // tsc makes these checks, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './apps/mobile', from: ['./dev', './e2e', './apps/mobile/test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TEST_FILES, 'apps/mobile/src/adapters/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'zod', message: 'Use zod/mini, which keeps the bundle smaller.' },
            ...DEVICE_MODULES.map((name) => ({ name, message: 'Use getAdapters().' })),
            {
              name: '@expo/vector-icons',
              message: 'Use Icon: this import bundles every icon font.',
            },
            {
              name: 'react-native',
              importNames: ['Alert', 'Linking', 'Share'],
              message: 'Use ConfirmDialog or getAdapters().system.',
            },
          ],
          patterns: [
            {
              group: ['**/adapters/device', '**/adapters/device/*'],
              message: 'Use getAdapters().',
            },
          ],
        },
      ],
    },
  },
  // bench/ has its own package.json, which the root's `npm ci` does not install.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // jest.mock factories run before imports, so they load modules with require.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);

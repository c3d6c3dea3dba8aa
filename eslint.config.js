const { globSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each directory of `src/`, with the directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'ui'],
  features: ['hooks', 'services', 'db', 'domain', 'content', 'i18n', 'ui'],
  hooks: ['services', 'db', 'domain', 'content', 'i18n'],
  ui: ['domain', 'content', 'i18n'],
  services: ['db', 'domain', 'content'],
  db: ['domain'],
  content: ['domain'],
  i18n: ['domain'],
  domain: [],
};
const FEATURES = globSync('*', { cwd: 'src/features' });

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
}));
const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature does not import another feature. Navigate to its route instead.',
}));
const releaseZone = {
  target: ['src', 'server', 'index.ts'],
  from: ['dev', 'test', 'e2e', 'tools'],
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_APIS = [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'server/test/**'];

const DEVICE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  'expo-audio',
  'expo-clipboard',
  'expo-haptics',
  'expo-iap',
  'expo-mail-composer',
  'expo-notifications',
  'expo-sqlite',
  'react-native-volume-manager',
].map((name) => ({ name, message: 'Only its adapter in src/services imports this library.' }));
const ICON_INDEX = {
  name: 'phosphor-react-native',
  allowTypeImports: true,
  message: 'Import one icon at a time from phosphor-react-native/src/icons.',
};
const UNISTYLES = {
  name: 'react-native-unistyles',
  message: 'The Unistyles Babel plugin processes only src/ui/layout.',
};
const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Image', 'Switch', 'Alert', 'Modal', 'TouchableOpacity'],
  message: 'Use the primitive from src/ui.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'src/db/migrations']),
  expoConfig,
  {
    files: ['src/**', 'server/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/{app,features,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ICON_INDEX,
        UNISTYLES,
        RAW_PRIMITIVES,
        ...DEVICE_LIBRARIES,
      ],
    },
  },
  {
    files: ['src/ui/**'],
    ignores: ['src/ui/layout/**'],
    rules: { 'no-restricted-imports': ['error', ICON_INDEX, UNISTYLES, ...DEVICE_LIBRARIES] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
]);

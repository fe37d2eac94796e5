const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'catalogue', 'domain'];
const JEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];
const TEST_FILES = [...JEST_FILES, 'e2e/**'];
const TOOLING_DIRECTORIES = ['dev', 'testing', 'e2e', 'bench', 'scripts'];

const toDirectories = (names) => names.map((name) => `./${name}`);
const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: toDirectories(LAYERS.slice(0, index + 1)),
  })),
  { target: './domain', from: './constants' },
  { target: ['./constants', './functions'], from: toDirectories(LAYERS.slice(0, -1)) },
  {
    target: toDirectories([...LAYERS, 'constants', 'functions', 'index.tsx']),
    from: toDirectories(TOOLING_DIRECTORIES),
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this feature.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // An iterator helper, such as map.values().filter(...).
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        ...[
          'date-fns',
          '@expo/vector-icons',
          '@expo-google-fonts/inter',
          '@expo-google-fonts/outfit',
        ].map((name) => ({
          name,
          message: 'Import by subpath: the package root bundles everything.',
        })),
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: ['react*', '@react*', 'expo*', '@expo*', 'firebase*'] },
      ],
    },
  },
  { files: JEST_FILES, ...jestPlugin.configs['flat/recommended'] },
  {
    files: JEST_FILES,
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
]);

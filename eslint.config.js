const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory imports only from those after it. */
const FEATURES = [
  'shell',
  'today',
  'family',
  'onboarding',
  'settings',
  'care',
  'carpools',
  'checklists',
  'tasks',
  'calendars',
  'nudges',
  'plans',
  'people',
  'auth',
];
const LAYERS = [
  'e2e',
  'benchmarks',
  'test-support',
  'dev',
  'index.ts',
  'bootstrap',
  'app',
  ...FEATURES.map((feature) => `features/${feature}`),
  'components',
  'lib',
  'services',
  'utils',
  'constants',
];

const PRODUCT_FILES = [
  'index.ts',
  '{app,bootstrap,features,components,lib,services,utils,constants}/**/*.{ts,tsx}',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/__tests__/**', '**/testSupport/**'];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const PRODUCT_SYNTAX = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Hand a stand-in to registerApp instead.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Hand a stand-in to registerApp instead.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray|take|drop)$/][callee.object.callee.property.name=/^(values|keys|entries)$/][callee.object.arguments.length=0]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'lib/api/schema.d.ts', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['e2e/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: LAYERS.slice(0, index + 1),
            message: 'Imports point down the LAYERS list in eslint.config.js.',
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...PRODUCT_SYNTAX],
    },
  },
  {
    files: ['{app,features,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...PRODUCT_SYNTAX,
        {
          selector: 'Literal[value=/#[0-9a-f]{6}\\b|rgba?\\(/i]',
          message: 'Use a token from constants/palette.json.',
        },
      ],
    },
  },
  {
    files: ['{app,features}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Switch', 'Alert', 'Button'],
          message: 'Use the primitive in components/ui.',
        },
      ],
    },
  },
]);

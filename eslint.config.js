const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier')

const importZones = require('./dev/import-zones')

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}']
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}']
const NODE_FILES = ['dev/site/**', 'dev/scripts/**', 'bench/**', 'plugins/**', '**/*.config.ts']

// TypeScript, Jest and Chromium accept these APIs, so only lint keeps them out of the phone bundle.
const HERMES_MESSAGE = 'Hermes does not implement it.'
const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' }
]

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript reports these, and the rules parse every imported module.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } }
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
    files: ['test/browser/helpers/**'],
    rules: { 'no-empty-pattern': 'off' }
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error'
    }
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }]
    }
  },
  {
    // `queryOptions()` infers the return type, and tags the query key with the type of its data.
    files: ['features/*/queries/options.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' }
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: [...TEST_FILES, ...NODE_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: HERMES_MESSAGE }))]
    }
  }
])

const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier')

const importZones = require('./dev/import-zones')
const missingHermesApis = require('./dev/missing-hermes-apis')

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}']
const TEST_FILES = ['test/**', 'bench/requests/**', '**/*.test.{ts,tsx}']
const NODE_FILES = ['dev/site/**', 'dev/scripts/**', 'bench/**', 'plugins/**', '**/*.config.ts']

const HERMES_MESSAGE = 'Hermes does not implement it.'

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
      'no-restricted-properties': ['error', ...missingHermesApis.map((api) => ({ ...api, message: HERMES_MESSAGE }))]
    }
  }
])

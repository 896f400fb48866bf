const { availableParallelism } = require('node:os')

/** Each worker can hold 2 GB. */
const MAX_WORKER_COUNT = 4

/** Only the shared components and native adapters differ by platform. They and the acceptance tests run on both. */
const TEST_PATTERNS = {
  ios: ['**/*.test.ts?(x)'],
  android: ['<rootDir>/{adapters,components,test/acceptance}/**/*.test.ts?(x)']
}

/** Name prefixes of the packages that publish JSX, Flow, TypeScript or ES modules only. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  'd3-',
  'p-limit',
  'yocto-queue'
]

function createProject(platform) {
  // Metro passes the same caller, so tests run the React Compiler's output, as phones do.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true }
  const babelTransformer = ['babel-jest', { caller }]

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: TEST_PATTERNS[platform],
    modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios)/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/'
    ],
    moduleNameMapper: {
      // The React Native build needs XMLHttpRequest; the Node build reaches the site stand-in over real HTTP.
      '^axios$': require.resolve('axios'),
      // Metro loads these packages from source; their CommonJS builds contain no worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      // Jest does not resolve this package's per-locale export patterns.
      '^chrono-node/(\\w+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
      '\\.css$': '<rootDir>/test/setup/empty-stylesheet.js',
      '^@/(.*)$': '<rootDir>/$1'
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/native-modules.ts',
      '<rootDir>/test/setup/rendering.ts',
      '<rootDir>/test/setup/lifecycle.ts'
    ]
  }
}

module.exports = {
  projects: Object.keys(TEST_PATTERNS).map(createProject),
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first test of a file also transforms and loads the screens that it renders.
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB'
}

const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  'firebase',
  '@firebase',
  'immer',
  'react-redux',
  '@reduxjs',
  'make-plural',
  'node-diff3',
  'uuid',
];
const APP_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  '@hookform',
  'markdown-it',
];

/** Metro bundles these sources. In the package's CommonJS build, Babel does not find the worklets. */
const GESTURE_HANDLER_SOURCES = {
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

/** Tests that render components run on the iOS and Android presets. All others run in Node. */
const APP_TEST_DIRECTORIES = ['tests/acceptance', 'tests/screens', 'src/components', 'src/hooks'];

/**
 * These tests use the Firestore client of a phone. The fault test cannot: the emulator keeps the
 * listeners of every closed WebChannel, and runs out of memory in a long run.
 */
const SYNC_TEST_PATTERN = '/tests/(sync/(?!faults)|compatibility/).*\\.test\\.js$';

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist', '<rootDir>/dev/dist'],
};

const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.js'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/tests/integration/',
    SYNC_TEST_PATTERN,
    ...APP_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
  ],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!.*\\.mjs$)`],
};

const syncProject = {
  ...commonOptions,
  displayName: 'sync',
  testRegex: SYNC_TEST_PATTERN,
  testEnvironment: '<rootDir>/tests/support/sync/SyncEnvironment.cjs',
  resolver: '<rootDir>/tests/support/sync/resolveModule.cjs',
  setupFilesAfterEnv: ['<rootDir>/tests/support/sync/setup.js'],
  transform: nodeProject.transform,
  transformIgnorePatterns: [`/node_modules/(?!.*\\.(mjs|rn\\.js)$)`],
};

function createAppProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...commonOptions,
    displayName: platform,
    testEnvironment: '<rootDir>/tests/support/app/AppEnvironment.js',
    testMatch: APP_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...ESM_PACKAGES, ...APP_PACKAGES].join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, ...GESTURE_HANDLER_SOURCES },
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setup.js'],
  };
}

module.exports = {
  projects: [nodeProject, syncProject, createAppProject('ios'), createAppProject('android')],
  testTimeout: 120_000,
  maxWorkers: Math.max(availableParallelism() - 1, 2),
  workerIdleMemoryLimit: '1500MB',
};

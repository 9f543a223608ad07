const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const PRODUCTION_PATHS = ['./index.js', './App.js', './src', './functions'];
const UI_PATHS = ['./src/screens', './src/components', './src/navigation', './src/hooks'];

/** `target` may not import `from`. Imports run screens → store → services → domain. */
const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ['./dev', './tests', './bench'] },
  { target: ['./src', './App.js', './index.js'], from: './functions/src' },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions/src' },
  { target: './src/services', from: [...UI_PATHS, './src/store'] },
  { target: './src/store', from: UI_PATHS },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens', './src/navigation'] },
  { target: UI_PATHS, from: './src/services' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'Segmenter',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];
const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as `map.values().filter()`.
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name="Object"])',
];

const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  message: 'Import by subpath: Metro bundles the whole package otherwise.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '.cache', '**/.expo', 'screenshots']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // `import/named` checks the project's own modules: it cannot read many packages' exports.
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These rules cannot follow package `exports`. Metro, Node and knip resolve every import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', 'functions/**', 'dev/**', 'tests/**', 'bench/**', 'plugins/**'],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'functions/domain/**'],
    ignores: ['**/*.test.js'],
    plugins: { i18next, 'react-native': reactNative },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'subtitle',
              'label',
              'message',
              'placeholder',
              'accessibilityLabel',
              'accessibilityHint',
              '.*Label',
            ],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['title', 'label', 'message'] },
        },
      ],
      'react-native/no-raw-text': ['error', { skip: ['Animated.Text'] }],
      'react-native/no-unused-styles': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: ['node:*'] }],
    },
  },
  {
    files: ['functions/domain/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['node:*', 'react*', 'expo*', 'firebase*'] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'tests/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/no-standalone-expect': ['error', { additionalTestBlockFunctions: ['beforeEach'] }],
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'waitForDocuments'] },
      ],
    },
  },
  { files: ['tests/support/**'], rules: { 'jest/no-export': 'off' } },
]);

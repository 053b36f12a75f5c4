const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Top to bottom. A folder imports only from its own row and the rows below.
const LAYERS = [
  ['App.js', 'navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['services'],
  ['format'],
  ['clinical'],
  ['data', 'theme', 'i18n', 'locales'],
];
const APP_CODE = ['index.js', 'App.js', ...LAYERS.flat().map((folder) => `${folder}/**`)];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: 'components', from: 'store' },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: 'components/ui', from: 'clinical', except: ['./time.js'] },
  { target: 'clinical', from: ['theme', 'i18n', 'locales'] },
  { target: LAYERS.flat(), from: 'tests' },
];

const DEVICE_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    'idb-keyval',
    'react-native-view-shot',
    ...[
      'brightness',
      'crypto',
      'file-system',
      'haptics',
      'local-authentication',
      'print',
      'screen-capture',
      'secure-store',
      'sharing',
    ].map((name) => `expo-${name}`),
  ],
  message: 'Only services/ touches the device.',
};
const NETWORK_PACKAGES = {
  group: ['expo/fetch', 'expo-updates', 'axios'],
  message: 'The app is offline.',
};
const REACT = { group: ['react', 'react-*', 'expo-*'], message: 'This layer is pure.' };
const banImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [NETWORK_PACKAGES, ...patterns] }],
});

const offline = (name) => ({ name, message: 'The app is offline.' });
const notInHermes = (entry) => ({
  ...entry,
  message: 'Hermes lacks this: it would throw on a phone.',
});
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'upload',
  'openURL',
];

module.exports = [
  { ignores: ['dist', 'dist-native', 'test-results', 'android', 'ios', '.expo'] },
  ...expo,
  {
    settings: { 'import/resolver': { node: { extensions: ['.js', '.web.js', '.mjs', '.json'] } } },
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: APP_CODE,
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      ...banImports(DEVICE_PACKAGES),
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(offline),
        ...['crypto', 'Iterator'].map((name) => notInHermes({ name })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: 'The app is offline.' })),
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map(notInHermes),
      ],
      'no-restricted-syntax': [
        'error',
        notInHermes({
          selector:
            'CallExpression > MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
        }),
      ],
    },
  },
  { files: ['services/**'], ignores: ['**/*.test.js'], rules: banImports() },
  {
    files: ['clinical/**', 'format/**'],
    ignores: ['**/*.test.js'],
    rules: banImports(DEVICE_PACKAGES, REACT),
  },
  {
    files: ['**/*.test.js', 'tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['*.config.js', 'plugins/**', 'bench/**'], languageOptions: { globals: globals.node } },
];

const inSrc = (...folders) => folders.map(folder => `./src/${folder}`);

const SERVICES = [
  'account',
  'devices',
  'downloads',
  'home',
  'library',
  'listening',
  'playback',
  'playlists',
  'selection',
  'shell',
  'wave',
];
// Top to bottom. A layer may import only from itself and the layers below it.
const APP_LAYERS = [
  inSrc('navigation'),
  inSrc('screens', 'overlays'),
  inSrc('components', 'hooks', 'theme'),
  inSrc(...SERVICES),
  inSrc('api', 'storage', 'i18n'),
];
const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
}));

// Bottom to top. An area may import only the areas before it, and these modules.
const SERVER_BASICS = [
  'coalesce.js',
  'errors.js',
  'groupBy.js',
  'lowerPriority.js',
];
const SERVER_AREAS = [
  'processes',
  'text',
  'startup',
  'files',
  'ffmpeg',
  'tags',
  'database',
  'http',
  'library',
  'accounts',
  'listening',
  'playlists',
  'analysis',
  'media',
  'scanner',
  'imports',
  'wave',
  'home',
  'devices',
  'party',
  'speakers',
  'subsonic',
  'status',
  'discovery',
];
const areaZones = SERVER_AREAS.map((area, index) => ({
  target: `./server/src/${area}`,
  from: './server/src',
  except: [...SERVER_BASICS, ...SERVER_AREAS.slice(0, index + 1)],
  message: 'An area imports only those before it in SERVER_AREAS.',
}));

const PRODUCT = ['./src', './web', './protocol', './index.js', './server/src'];
const TOOLING = ['./dev', './e2e', './bench', './__tests__', './server/test'];
const zones = [
  ...layerZones,
  ...areaZones,
  {
    target: SERVER_BASICS.map(file => `./server/src/${file}`),
    from: './server/src',
  },
  { target: APP_LAYERS.flat(), from: './src/platform' },
  { target: './src/platform', from: APP_LAYERS.slice(0, 2).flat() },
  { target: './src/platform/web', from: './src/platform/phone' },
  { target: './src/platform/phone', from: './src/platform/web' },
  { target: PRODUCT, from: TOOLING },
  { target: ['./src', './web', './protocol'], from: './server' },
  { target: ['./server/src', './protocol'], from: './src' },
];

const PHONE_ONLY = {
  group: [
    '@react-native-community/netinfo',
    'react-native-fs',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-share',
    '@react-native-clipboard/clipboard',
    'react-native-track-player',
    'react-native-watch-connectivity',
    'react-native-zeroconf',
  ],
  message: 'Phone-only libraries belong in src/platform/phone.',
};
const REACT = {
  group: ['react', 'react-native', 'react-i18next'],
  message: 'Services hold no React.',
};
const SQL = {
  group: ['sql-template-tag'],
  message: 'SQL belongs in a …Queries.js file.',
};
const ROUTES = {
  group: ['**/*Routes.js'],
  message: 'Imports run from routes to rules to queries.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

// Node and browsers have these, so tests pass; Hermes 0.14 and React Native 0.83 do not.
const NOT_ON_PHONES = {
  globals:
    'window document navigator structuredClone TextDecoder DOMException EventTarget FinalizationRegistry'.split(
      ' ',
    ),
  properties: [
    '.toSorted .toWellFormed .isWellFormed .throwIfAborted signal.reason AbortSignal.any AbortSignal.timeout',
    'Object.groupBy Map.groupBy Array.fromAsync Promise.withResolvers Promise.try Symbol.asyncIterator',
    'Intl.RelativeTimeFormat Intl.ListFormat Intl.Segmenter Intl.DisplayNames Intl.Locale Intl.DurationFormat',
  ]
    .flatMap(names => names.split(' '))
    .map(name => name.split('.'))
    .map(([object, property]) => ({ property, ...(object && { object }) })),
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/dist/', '/data/', '/android/', '/ios/', '/test-results/'],
  reportUnusedDisableDirectives: true,
  rules: {
    complexity: ['error', 15],
    'max-lines': ['error', 400],
    'no-bitwise': 'off',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones }],
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    // A browser shows such text, and a phone refuses it.
    'react-native/no-raw-text': ['error', { skip: ['Heading'] }],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs', '*.cjs'],
      // ESLint's own parser is quicker than Babel's, which only Flow needs.
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      // The slowest rules, each of which needs JSX to find anything.
      files: ['*.js', '*.mjs', '*.cjs'],
      parserOptions: { ecmaFeatures: { jsx: false } },
      rules: {
        'react/no-unstable-nested-components': 'off',
        'react-native/no-inline-styles': 'off',
      },
    },
    {
      // No React runs here.
      files: ['{server,protocol,bench}/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      files: ['src/**/*.{js,jsx}'],
      excludedFiles: ['src/platform/phone/**'],
      rules: forbid(PHONE_ONLY),
    },
    {
      // Compiled for a phone, a constant that is read too early is a silent undefined.
      files: ['src/**/*.js'],
      rules: {
        'no-use-before-define': [
          'error',
          { functions: false, variables: false },
        ],
      },
    },
    {
      files: ['{src,protocol}/**/*.{js,jsx}'],
      excludedFiles: ['src/platform/web/**'],
      rules: {
        'no-restricted-globals': ['error', ...NOT_ON_PHONES.globals],
        'no-restricted-properties': ['error', ...NOT_ON_PHONES.properties],
      },
    },
    {
      // Android stops JavaScript's own timers in the background: use platform.clock.
      files: [`src/{${SERVICES},api,storage,platform/phone}/**/*.js`],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NOT_ON_PHONES.globals,
          'setTimeout',
          'setInterval',
        ],
      },
    },
    {
      files: [`src/{${SERVICES},api,storage}/**/*.js`],
      rules: forbid(PHONE_ONLY, REACT),
    },
    {
      files: ['server/src/*/**/*.js'],
      excludedFiles: [
        'index.js',
        '*Routes.js',
        '*Queries.js',
        'server/src/http/**',
      ],
      rules: forbid(SQL, ROUTES),
    },
    { files: ['server/src/**/*Routes.js'], rules: forbid(SQL) },
    { files: ['server/src/**/*Queries.js'], rules: forbid(ROUTES) },
    {
      files: [
        '{server,dev,e2e,bench,__tests__}/**/*.{js,jsx,mjs,cjs}',
        './*.{js,cjs}',
      ],
      env: { node: true },
    },
    {
      files: ['{web,dev,e2e,bench,src/platform/web}/**/*.{js,jsx}'],
      env: { browser: true },
    },
    { files: ['__tests__/**/*.{js,jsx,cjs}'], env: { jest: true } },
    {
      // Playwright names its fixture callback `use`, like React's hook.
      files: ['e2e/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
    },
  ],
};

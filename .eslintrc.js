const DEV = {
  group: ['**/dev/**', '**/__tests__/**'],
  message: 'Shipped code must not import dev/ or tests.',
};
const FIREBASE = {
  group: ['firebase', 'firebase/*'],
  message: 'Firebase SDK calls belong in src/backend/.',
};
const NATIVE_ADAPTERS = {
  group: ['**/platform/**/native*', '**/platform/**/Native*'],
  message:
    'Depend on the platform interface; an entry point passes the adapter.',
};
const SCREENS = {
  group: ['**/screens/**'],
  message: 'Only navigation imports screens.',
};
const USER_INTERFACE = {
  group: [
    '**/screens/**',
    '**/components/**',
    '**/hooks/**',
    '**/navigation/**',
  ],
  message: 'This layer must not import the user interface.',
};
const REACT = {
  group: ['react', 'react-native', 'react-native-*'],
  message: 'This layer is plain TypeScript.',
};
const SERVICES = {
  group: ['**/services/**', '**/store/**'],
  message: 'Services and stores import this layer, not the reverse.',
};
const APP = {
  group: ['**/src/**'],
  message: 'The contract and the functions must not import the app.',
};

// Node and Chromium have these APIs, so no test would notice that the phone lacks them.
const MISSING_ON_PHONE =
  'This API is missing or incomplete in Hermes and React Native.';
const MISSING_GLOBALS = [
  'Buffer',
  'DOMException',
  'document',
  'localStorage',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  signal: ['reason'],
  URL: ['canParse', 'parse'],
};
const MISSING_METHODS = [
  'formatRange',
  'formatToParts',
  'throwIfAborted',
  'toSorted',
];

const phoneApiRestrictions = {
  files: ['App.tsx', 'src/**', 'packages/contract/src/**'],
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map(name => ({ name, message: MISSING_ON_PHONE })),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(
        ([object, properties]) =>
          properties.map(property => ({
            object,
            property,
            message: MISSING_ON_PHONE,
          })),
      ),
      ...MISSING_METHODS.map(property => ({
        property,
        message: MISSING_ON_PHONE,
      })),
    ],
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['functions/lib/', '.dev/', 'coverage/'],
  rules: { curly: 'error', 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '__tests__/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    {
      // Users' texts come from src/i18n.
      files: ['src/**/*.tsx'],
      excludedFiles: ['*.test.tsx'],
      rules: { 'react/jsx-no-literals': 'error' },
    },
    phoneApiRestrictions,
    restrictImports(['index.js'], [DEV]),
    restrictImports(['App.tsx', 'src/**'], [DEV, FIREBASE, NATIVE_ADAPTERS]),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [DEV, FIREBASE, NATIVE_ADAPTERS, SCREENS],
    ),
    restrictImports(
      ['src/services/**', 'src/store/**'],
      [DEV, FIREBASE, NATIVE_ADAPTERS, USER_INTERFACE, REACT],
    ),
    restrictImports(
      ['src/backend/**'],
      [DEV, NATIVE_ADAPTERS, USER_INTERFACE, REACT, SERVICES],
    ),
    restrictImports(
      ['src/platform/**'],
      [DEV, FIREBASE, USER_INTERFACE, SERVICES],
    ),
    restrictImports(['src/entry/**', 'src/types/firebaseAuth.d.ts'], [DEV]),
    restrictImports(['packages/**', 'functions/src/**'], [DEV, APP, REACT]),
  ],
};

import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const FOUNDATION_DIRECTORIES = ['./src/components/ui', './src/data', './src/global'];

/** Imports point one way: routes, screens, feature components, then ui, data and global. */
const IMPORT_RESTRICTIONS = [
  {
    target: ['./index.js', './src', './server'],
    from: ['./dev', './e2e', './benchmarks', './art'],
  },
  { target: './server', from: './src' },
  { target: './src', from: './server/src' },
  {
    target: ['./src/screens', './src/components', ...FOUNDATION_DIRECTORIES],
    from: './src/routes',
  },
  { target: ['./src/components', ...FOUNDATION_DIRECTORIES], from: './src/screens' },
  { target: FOUNDATION_DIRECTORIES, from: './src/components', except: ['./ui'] },
  {
    target: ['./src/routes', './src/screens', './src/components', ...FOUNDATION_DIRECTORIES],
    from: './src/services',
    message: 'Get device adapters from useServices().',
  },
];

/** Chromium and Jest have these, so no test would show that a phone lacks them. */
const UNAVAILABLE_GLOBALS = [
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'MessageChannel',
  'WebAssembly',
  'crypto',
  'localStorage',
  'navigator',
  'sessionStorage',
].map((name) => ({ name, message: 'React Native does not implement it.' }));

const UNAVAILABLE_PROPERTIES = [
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
  ),
  { object: 'Array', property: 'fromAsync', message: 'Hermes does not implement it.' },
  { property: 'toSorted', message: 'Hermes does not implement it. Sort a copy.' },
  { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
  { property: 'addUpdateRange', message: 'expo-gl ignores the source offset and length.' },
];

const ITERATOR_HELPER_RESTRICTION = {
  selector:
    'MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
};

const GESTURE_THREAD_RESTRICTION = {
  selector:
    'CallExpression[callee.name=/^use[A-Za-z]+Gesture$/]' +
    ' > ObjectExpression:not(:has(> Property[key.name="runOnJS"]))' +
    ' > Property > :function:not([body.body.0.directive="worklet"])',
  message: "On a phone this callback runs on the UI thread. Add 'worklet' or set runOnJS: true.",
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/ignore': ['node_modules'],
    },
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_RESTRICTIONS }],
      'import-x/no-unresolved': ['error', { ignore: ['^(?!\\.|#|@rotunda/)'] }],
    },
  },
  {
    files: ['index.js', 'src/**', 'dev/preview/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['index.js', 'src/**', 'server/protocol/**'],
    ignores: ['**/*.test.js', 'src/testing/**'],
    rules: {
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_RESTRICTION, GESTURE_THREAD_RESTRICTION],
    },
  },
  {
    files: ['dev/preview/**', 'e2e/**', '**/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['src/**/*.test.js', 'src/testing/**', 'jest.setup.js'],
    languageOptions: { globals: globals.jest },
  },
];

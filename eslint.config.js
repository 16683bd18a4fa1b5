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
    files: ['dev/preview/**', 'e2e/**', '**/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['src/**/*.test.js', 'src/testing/**', 'jest.setup.js'],
    languageOptions: { globals: globals.jest },
  },
];

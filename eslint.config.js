const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports point down this list only.
const LAYERS = [
  ['dev', 'test', 'scripts'],
  ['index.ts', 'app'],
  ['screens'],
  ['components'],
  ['store'],
  ['storage', 'api', 'lib'],
  ['engine'],
  ['theme', 'assets'],
];
const appFolders = LAYERS.slice(1).flat();
const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: appFolders, from: 'server' },
  { target: 'server', from: LAYERS.flat().filter((folder) => folder !== 'engine') },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'ios/', 'android/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The barrel ships every icon font.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(json|ttf|wav|mp3|wasm)$'] },
      ],
    },
  },
  {
    files: ['engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react*', 'node:*', 'zustand'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'performance', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // Tests load modules afresh to stand for a relaunch.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

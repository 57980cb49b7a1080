const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING_FILES = [
  'dev/**',
  'e2e/**',
  'test/**',
  'scripts/**',
  '**/__tests__/**',
  '*.config.js',
];

module.exports = [
  { ignores: ['server/', 'build/', 'dev/preview/dist/', 'api/schema.d.ts', '**/.expo/'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // React Native renders text, not HTML, so quotes and apostrophes need no entities.
      'react/no-unescaped-entities': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    ignores: TOOLING_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/**', '**/test/**', '**/e2e/**', '**/server/**'] },
      ],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  },
  { files: TOOLING_FILES, languageOptions: { globals: globals.node } },
  { files: ['test/**', '**/__tests__/**'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's dependencies from its object pattern, which can be empty.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
];

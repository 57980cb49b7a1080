import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['dev/console/page/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'src', from: ['dev', 'test', 'bench', 'scripts'] },
            { target: 'src/**/*.repository.js', from: 'src/**/*.{service,routes,jobs}.js' },
            { target: 'src/**/*.service.js', from: 'src/**/*.{routes,jobs}.js' },
          ],
        },
      ],
    },
  },
];

import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import prettier from 'eslint-plugin-prettier';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import native from 'eslint-plugin-react-native';
import globals from 'globals';

import { zones } from './layers.js';

export default [
  { ignores: ['dist/', 'mobile/android/', 'mobile/ios/', 'mobile/vendor/'] },
  js.configs.recommended,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      sourceType: 'module',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    plugins: { import: imports, prettier },
    settings: { 'import/ignore': ['node_modules'], 'import/parsers': { espree: ['.js', '.mjs'] } },
    rules: {
      eqeqeq: 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'prettier/prettier': 'error',
    },
  },
  {
    ignores: ['rules/**/!(*.test).js', 'mobile/src/**', 'mobile/web/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**'],
    languageOptions: {
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', process: 'readonly' },
    },
    plugins: { react, 'react-hooks': hooks, 'react-native': native },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['mobile/web/**', '**/*.web.js', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
];

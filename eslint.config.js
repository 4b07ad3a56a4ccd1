import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import prettier from 'eslint-plugin-prettier';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import native from 'eslint-plugin-react-native';
import globals from 'globals';

import { zones } from './layers.js';

// Node and Chromium have these, so no test would miss them before a phone did.
const notInHermes = restriction => ({ ...restriction, message: "The phones' engine lacks this." });

const MISSING_GLOBALS = ['structuredClone', 'TextDecoder', 'Iterator', 'FinalizationRegistry'].map(
  name => notInHermes({ name }),
);

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'URL', property: 'canParse' },
  { object: 'URL', property: 'parse' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
].map(notInHermes);

const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

const MISSING_SYNTAX = [
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  `MemberExpression[property.name=${ITERATOR_HELPER}]` +
    "[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object']",
].map(selector => notInHermes({ selector }));

const LIVE_REGION = {
  selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
  message: 'iOS ignores live regions. Use LiveText or useAnnouncement.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colours belong in the theme.',
};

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
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        Intl: 'readonly',
        process: 'readonly',
      },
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
  {
    files: ['mobile/App.js', 'mobile/index.js', 'mobile/src/**', 'rules/**'],
    ignores: ['**/*.web.js', 'rules/test/**'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...MISSING_SYNTAX, COLOR_LITERAL, LIVE_REGION],
    },
  },
  {
    files: ['mobile/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_SYNTAX] },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
];

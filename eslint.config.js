const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const APP = [
  'index.js',
  'App.js',
  '{components,data,logic,navigation,pages,styles}/**/*.js',
];

module.exports = [
  {ignores: ['android', 'ios', 'assets', 'web/dist', 'test-results', '.data']},
  js.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: [...APP, '{__tests__,__mocks__,jest,web}/**/*.js'],
    plugins: {react, 'react-hooks': reactHooks},
    languageOptions: {
      parserOptions: {ecmaFeatures: {jsx: true}},
      globals: {__DEV__: 'readonly'},
    },
    settings: {react: {version: 'detect'}},
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{__tests__,__mocks__,jest}/**/*.js'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['**/*.web.js', '{web,e2e}/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
];

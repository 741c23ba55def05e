import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test/**'];

/** Each layer may import the ones after it, and none before. */
function oneWay(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: [layer].flat().map((name) => `${root}/${name}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((name) => `${root}/${name}`),
  }));
}

const zones = [
  ...oneWay('server/src', ['demo', 'api', 'domain', 'infra']),
  ...oneWay('mobile', [
    'app',
    'src/screens',
    'src/components',
    ['src/hooks', 'src/navigation'],
    'src/auth',
    'src/stores',
    ['src/api', 'src/live'],
    'src/device',
  ]),
  { target: 'rules', from: ['server', 'mobile'] },
  { target: 'mobile', from: 'server' },
  { target: 'server', from: 'mobile' },
];

function banImports(patterns, message) {
  return {
    'no-restricted-imports': ['error', { patterns: [{ regex: patterns.join('|'), message }] }],
  };
}

export default [
  { ignores: ['server/web', 'mobile/{dist,android,ios,.expo}', 'test-results', 'data'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({
          conditionNames: ['import', 'require', 'node', 'default'],
          extensions: ['.js', '.mjs', '.json', '.tsx'],
        }),
      ],
      'import-x/ignore': ['node_modules', '\\.json$'],
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-unresolved': ['error', { commonjs: true }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { ignores: TESTS, rules: { 'import-x/no-restricted-paths': ['error', { zones }] } },
  {
    ignores: ['rules/**', 'mobile/{app,src,public}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/public/**'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['rules/**'],
    ignores: TESTS,
    rules: banImports(['^node:', '^react'], 'Rules are pure.'),
  },
  {
    files: ['mobile/{app,src,test}/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: false,
        require: false,
        requestAnimationFrame: false,
        cancelAnimationFrame: false,
      },
    },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-literals': ['error', { allowedStrings: ['·'] }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/**/*.web.js', 'mobile/src/device/platform.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/**/*.phone.test.js', 'mobile/test/phone/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['mobile/src/{api,live,stores,auth}/**'],
    rules: banImports(
      ['^react-native', '^@?expo'],
      'This layer also runs in Node: go through device/.',
    ),
  },
  {
    files: ['mobile/src/{screens,components,hooks}/**'],
    rules: banImports(
      ['^axios$', '^date-fns$'],
      'Call api/; import date-fns one function at a time.',
    ),
  },
  {
    files: ['mobile/src/**', 'rules/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'Segmenter',
          'RelativeTimeFormat',
          'ListFormat',
          'PluralRules',
          'DisplayNames',
        ].map((property) => ({ property, message: 'Hermes may lack it.' })),
      ],
    },
  },
];

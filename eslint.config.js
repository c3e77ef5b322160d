const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/test/**'];

/** Imports point one way. Each folder lists the folders that it may not reach. */
const FORBIDDEN_IMPORTS = {
  packages: ['mobile', 'server', 'editor', 'dev'],
  mobile: ['server', 'editor', 'dev'],
  server: ['mobile', 'editor', 'dev'],
  editor: ['mobile', 'dev'],
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '*/ios/', '*/android/']),
  expo,
  prettier,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
        },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'packages/*/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'structuredClone', 'TextDecoder'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    // This rule is about what Metro can inline, and these files run in Node.
    files: ['**/*.js', 'server/**', 'editor/**', 'dev/{bench,scripts,server,test}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);

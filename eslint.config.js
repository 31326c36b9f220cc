const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const banning = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: patterns.map(([regex, message]) => ({ regex, message })) }],
});

const TOOLING = ['(^|/)(dev|test|tests|bench)/', 'Nothing that ships imports development or test code.'];
const SERVER = ['(^|/)backend/|^@porchlight/backend', 'The app and the server share code only through domain.'];
const APP = ['(^|/)mobile(/|$)', 'The app and the server share code only through domain.'];

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', '.data', 'test-results', 'mobile/{ios,android}'] },
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: {
      // The compiler checks these, and far faster.
      ...Object.fromEntries(
        [
          'namespace',
          'named',
          'default',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{domain,backend,mobile}/src/**/*.{ts,tsx}', '{dev,bench}/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/{test,tests}/**'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['domain/src/**'],
    rules: banning(TOOLING, SERVER, APP, ['^(node:|react|expo|@porchlight)', 'The rules do no I/O, and run anywhere.']),
  },
  { files: ['backend/src/**'], rules: banning(TOOLING, APP, ['^pg$|/models/sql$', 'Only models/ holds SQL.']) },
  { files: ['backend/src/models/**'], rules: banning(TOOLING, APP) },
  { files: ['mobile/src/**', 'mobile/*.{ts,tsx}'], rules: banning(TOOLING, SERVER) },
  {
    files: ['mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])`,
          message: 'A phone cannot draw text outside Text, though a browser can.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/offline/**'],
    rules: banning(TOOLING, SERVER, ['^(react|expo|@react|@expo)', 'The engine also runs in Node.']),
  },
  {
    files: ['mobile/src/{screens,components}/**'],
    rules: banning(TOOLING, SERVER, [
      '^axios$|async-storage|idb-keyval|secure-store|/api/http$|/device/storage$',
      'Screens use neither HTTP nor storage directly.',
    ]),
  },
);

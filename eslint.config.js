import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer of the app may import only those after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'context', 'services', 'stores', 'api'];
const APP_BASICS = ['theme', 'i18n', 'platform', 'utils'];
const inApp = (folder) => `app/src/${folder}`;
const TOOLING = ['dev', 'test', 'bench'];

const importZones = [
  { target: 'domain/src', from: ['app', 'server', ...TOOLING] },
  { target: ['server/src', 'server/main.js'], from: ['app', ...TOOLING] },
  { target: 'server/src/plumbing', from: 'server/src', except: ['./plumbing'] },
  { target: 'app', from: ['server', ...TOOLING] },
  { target: 'dev', from: ['test', 'bench'] },
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: inApp(layer),
    from: APP_LAYERS.slice(0, index + 1).map(inApp),
  })),
  { target: APP_BASICS.map(inApp), from: APP_LAYERS.map(inApp) },
];

const LANGUAGE_TABLE = {
  selector: "ObjectExpression:has(> Property[key.name='en']):has(> Property[key.name='fr'])",
  message: 'Wording belongs in domain/src/strings. If this is data, disable the rule and say so.',
};

// Metro cannot leave out what zod 4 is not asked for, and the two versions' schemas do not mix.
const USE_ZOD_3 = 'Use zod/v3, and validation/fields.js: zod 4 adds 75 KB to the first script.';
const ZOD_4_ONLY = {
  selector: [
    "MemberExpression[object.name='z'][property.name=/^(int|int32|iso|url|email|uuid|stringbool|regexes|looseObject|partialRecord)$/]",
    "CallExpression[callee.property.name='refine'] > ObjectExpression > Property[key.name=/^(when|abort|error)$/]",
  ].join(),
  message: USE_ZOD_3,
};

export default defineConfig([
  globalIgnores(['app/dist*', 'app/.expo', 'data', 'test-results']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.js', 'app/*.js', 'app/scripts/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['{app,domain,server}/src/**'],
    ignores: ['server/src/settings.js', 'server/src/plumbing/http/replies.js'],
    rules: {
      'no-restricted-imports': ['error', { name: 'zod', message: USE_ZOD_3 }],
      'no-restricted-syntax': ['error', LANGUAGE_TABLE, ZOD_4_ONLY],
    },
  },
  {
    // Vendure is installed only by those who run this benchmark.
    files: ['bench/peers/vendure/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@vendure/'] }] },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.test.js', '**/*.spec.js'], rules: { 'max-lines': ['error', 450] } },
]);

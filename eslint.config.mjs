import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'lib'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const FIREBASE_CLIENT_IMPORT = {
  regex: '^@?firebase(/|$)',
  message: 'Only lib/api imports the Firebase client SDK.',
};
const SERVER_IMPORT = {
  regex: '^(node:|firebase-admin|firebase-functions|es-toolkit)',
  message: 'Server-only modules must not enter the app bundle.',
};
const UI_IMPORT = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'Code that the server runs must not depend on React Native or Expo.',
};
const BARREL_IMPORT = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
  message: 'Import by path: the package index adds every module to the bundle.',
};

function restrictImports(files, forbiddenDirectories, packagePatterns) {
  const directories = [...forbiddenDirectories, ...TOOLING_DIRECTORIES];
  const directoryPattern = {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)|^\\./(dev|test)/`,
    message: `This layer must not import from: ${directories.join(', ')}.`,
  };
  const patterns = [directoryPattern, ...packagePatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APP_PACKAGE_PATTERNS = [FIREBASE_CLIENT_IMPORT, SERVER_IMPORT, BARREL_IMPORT];
const LAYERS_ABOVE_LIB = ['functions', 'app', 'components', 'hooks', 'store'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray';
const hermesRules = {
  'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Iterator', property: 'from' },
      { object: 'globalThis', property: 'crypto' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/functions/lib', 'android', 'ios', 'screenshots']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'max-params': ['error', 3],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['index.ts', `{${APP_LAYERS.join(',')},constants,domain,dev/app}/**`],
    rules: hermesRules,
  },
  restrictImports(['index.ts', 'app/**'], ['functions'], APP_PACKAGE_PATTERNS),
  restrictImports(['components/**', 'hooks/**'], ['functions', 'app'], APP_PACKAGE_PATTERNS),
  restrictImports(['store/**'], ['functions', 'app', 'components', 'hooks'], APP_PACKAGE_PATTERNS),
  restrictImports(
    ['constants/**'],
    ['functions', ...APP_LAYERS],
    [...APP_PACKAGE_PATTERNS, { ...UI_IMPORT, allowTypeImports: true }],
  ),
  restrictImports(['lib/**'], LAYERS_ABOVE_LIB, APP_PACKAGE_PATTERNS),
  restrictImports(['lib/api/**'], LAYERS_ABOVE_LIB, [SERVER_IMPORT, BARREL_IMPORT]),
  restrictImports(
    ['domain/**'],
    ['functions', 'constants', ...APP_LAYERS],
    [...APP_PACKAGE_PATTERNS, UI_IMPORT],
  ),
  restrictImports(['functions/src/**'], APP_LAYERS, [FIREBASE_CLIENT_IMPORT, UI_IMPORT]),
);

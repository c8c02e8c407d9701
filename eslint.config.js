const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { builtinModules } = require('node:module');
const typescriptEslint = require('typescript-eslint');

const APP = 'mobile-app/src';
const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.spec.{ts,tsx}', '**/testing/**'];

const getAppPaths = (...names) => names.map((name) => `${APP}/${name}`);
const VIEW_LAYER = getAppPaths('screens', 'components', 'navigation');

/** Imports run one way: views, then stores, then services and ports, then libs. */
const IMPORT_ZONES = [
  { target: ['libs', 'functions', 'tools', 'mobile-app'], from: ['dev', 'tests', 'benchmarks'] },
  { target: 'dev', from: ['tests', 'benchmarks'] },
  { target: 'libs', from: ['mobile-app', 'functions', 'tools'] },
  { target: 'libs/timetable', from: 'libs/domain' },
  { target: 'functions', from: ['mobile-app', 'tools'] },
  { target: 'mobile-app', from: ['functions', 'tools'] },
  { target: getAppPaths('store', 'services', 'ports'), from: VIEW_LAYER },
  { target: getAppPaths('services', 'ports'), from: getAppPaths('store') },
  { target: getAppPaths('ports'), from: getAppPaths('services') },
  { target: VIEW_LAYER, from: getAppPaths('services/firebase') },
];

const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on Hermes, which has no Node modules.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Firebase calls belong in mobile-app/src/services/firebase/ or functions/.',
};
const NATIVE_IMPORTS = {
  regex: '^@?(react-native|react-navigation|expo)',
  message: 'This code runs without React Native and Expo; use a port.',
};
const REACT_IMPORTS = { regex: '^react$', message: 'Libs do not depend on React.' };
const LARGE_IMPORTS = {
  regex: '^(zod|date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import a subpath, such as zod/mini: Metro bundles all of a package index.',
};

const COLOR_LITERALS = ['Literal[value', 'TemplateElement[value.raw'].map((node) => ({
  selector: `${node}=/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i]`,
  message: 'Colors are defined only in theme/.',
}));
const WEB_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'The browser preview hands in its own adapters; the app has no web branch.',
};
const FOCUSED_OR_SKIPPED_TEST = {
  selector:
    'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo)$/]',
  message: 'Every test runs.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, LARGE_IMPORTS] }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/{dist,build,.expo}/', '{dev,mobile-app}/{ios,android}/']),
  expoConfig,
  {
    // Resolves a workspace package to its directory, so that IMPORT_ZONES applies to it.
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      'max-lines': ['error', 300],
      'no-empty': 'error',
      'no-warning-comments': 'error',
      // tsc reports these faster.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-namespace': 'error',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An adapter is async because its port is, whether or not it awaits anything.
      '@typescript-eslint/require-await': 'off',
      // Stores and ports are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    // The types of a scene's methods come from `Scene`.
    files: ['tests/screenshots/scenes/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    // Node evaluates this file; only Metro needs each variable spelled out.
    files: ['mobile-app/app.config.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  restrictImports([`${APP}/**`], [NODE_IMPORTS]),
  restrictImports(
    [`${APP}/**`],
    [NODE_IMPORTS, FIREBASE_IMPORTS],
    getAppPaths('services/firebase/**', 'ports/FirebaseClients.ts', 'main.tsx'),
  ),
  restrictImports([`${APP}/store/**`], [NODE_IMPORTS, FIREBASE_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(
    ['libs/*/src/**'],
    [NODE_IMPORTS, FIREBASE_IMPORTS, NATIVE_IMPORTS, REACT_IMPORTS],
  ),
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/theme/**`],
    rules: { 'no-restricted-syntax': ['error', WEB_BRANCH, ...COLOR_LITERALS] },
  },
  { files: TEST_FILES, rules: { 'no-restricted-syntax': ['error', FOCUSED_OR_SKIPPED_TEST] } },
  prettierConfig,
);

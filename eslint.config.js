const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '@test/*'],
  message: 'Release code must not import development or test code.',
};
const DEVICE_IMPORTS = {
  group: ['react-native-maps', 'expo-location', 'expo-notifications', 'expo-sqlite'],
  message: 'Only src/services may import a device library; call useServices() instead.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|zustand|@tanstack|@/api/client|@/db)|/(hooks|store|repository)',
  allowTypeImports: true,
  message: "A feature's lib/ is pure: no React, store or I/O.",
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    '**/.cache/',
    '**/.expo/',
    '**/dist/',
    'dev/preview/public/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test,@assets}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', ...restrictImports(TOOLING_IMPORTS, DEVICE_IMPORTS) },
  },
  { files: ['src/services/**'], ignores: TEST_FILES, rules: restrictImports(TOOLING_IMPORTS) },
  {
    files: ['src/features/*/lib/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(TOOLING_IMPORTS, DEVICE_IMPORTS, IMPURE_IMPORTS),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
]);

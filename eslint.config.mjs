import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const MOBILE_SOURCE = './apps/mobile/src';

/** Directories of MOBILE_SOURCE, highest layer first. A layer imports only from later layers. */
const LAYERS = [
  ['features'],
  ['components', 'store'],
  ['data'],
  ['database', 'api', 'ui'],
  ['i18n'],
  ['services'],
];

const toSourcePaths = (directories) => directories.map((name) => `${MOBILE_SOURCE}/${name}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer must not import a higher layer; see docs/architecture.md.',
}));

const featureZones = readdirSync(`${import.meta.dirname}/${MOBILE_SOURCE}/features`).map(
  (featureName) => ({
    target: `${MOBILE_SOURCE}/features/${featureName}`,
    from: `${MOBILE_SOURCE}/features`,
    except: [`./${featureName}`],
    message: 'A feature must not import another feature.',
  }),
);

const releaseZones = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './benchmarks'] },
  { target: './packages', from: './apps' },
];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/backend/src/console/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...featureZones, ...releaseZones] },
      ],
    },
  },
  {
    files: ['packages/*/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react', 'react-*', 'expo', 'expo-*'] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
);

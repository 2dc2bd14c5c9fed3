const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers that follow it. */
const LAYERS = ['navigators', 'screens', 'components', 'hooks', 'contexts', 'services', 'domain'];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run downward only: ${LAYERS.join(' > ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'bench/.cache/', 'dev/public/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImportZones,
            {
              target: [...LAYERS, 'types', 'createApp.tsx'].map((name) => `./src/${name}`),
              from: './src/device',
              message: 'Only entry points and tests import device/. Use AppDependencies.',
            },
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './bench'],
              message: 'Production code never imports dev/, test/ or bench/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@react|@expo)', message: 'domain/ has no React and no I/O.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** A layer may import only the layers listed after it. */
const LAYERS = [
  'test',
  'dev',
  'app',
  'src/components',
  'src/state',
  'src/services',
  'src/theme',
  'src/vision',
  'src/lib',
  'src/domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

const functionsZone = {
  target: 'functions/src',
  from: LAYERS.filter((layer) => layer !== 'src/domain'),
};

const TEST_FILES = ['**/__tests__/**', 'test/**', 'firestore-rules/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'functions/lib', 'dev/public', 'ios', 'android'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, functionsZone] }] },
  },
  {
    files: ['src/domain/**', 'src/vision/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|firebase|zustand)' }] },
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**', 'src/state/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^firebase' }] }] },
  },
]);

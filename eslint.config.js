const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** The directories of src/, from top to bottom. A layer imports only itself and the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['effects'],
  ['hooks', 'context'],
  ['account'],
  ['repositories'],
  ['sync'],
  ['storage'],
  ['services'],
  ['widgets'],
  ['theme'],
  ['domain'],
  ['contracts'],
  ['utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  except: ['./routes.ts'],
}));

const productZone = { target: ['./src', './firebase', './modules', './index.ts'], from: ['./dev', './test'] };
const functionsZone = { target: './firebase', from: './src', except: ['./contracts', './domain', './utils'] };

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '{,dev/}{android,ios}/',
      'firebase/functions/lib/',
      'dev/public/',
      '.dev-data/',
      'screenshots/',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, and tsc already reports what they find.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'test/**', 'benchmarks/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productZone, functionsZone] }],
    },
  },
  {
    files: ['src/{domain,contracts,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo*', '@expo/*', 'firebase*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take now as a parameter.' },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-globals': ['error', '__DEV__'] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/__tests__/**', 'test/**', 'benchmarks/**'], languageOptions: { globals: globals.jest } },
]);

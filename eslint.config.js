const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['lib'],
  ['db'],
  ['domain', 'data', 'constants', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const importZones = [
  ...layerZones,
  { target: ['./src', './index.js'], from: ['./dev', './test'] },
  { target: [...LAYERS.flat(), './src/App.jsx'], from: './src/services' },
  { target: './src/services', from: LAYERS.slice(0, -1).flat() },
];

module.exports = [
  { ignores: ['**/dist/', 'ios/', 'android/', '**/.expo/', 'test-results/'] },
  ...expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'process'],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/**', 'e2e/**', 'bench/**', 'scripts/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
];

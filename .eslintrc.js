// Imports run one way: a layer may import only the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['containers'],
  ['hooks', 'components'],
  ['sync'],
  ['redux'],
  ['services'],
  ['utils'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(name => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(name => `./src/${name}`),
  message: 'A layer must not import a layer above it.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'server', 'src/services/api/generated'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: './src/components',
            from: ['./src/redux', './src/sync', './src/hooks'],
            message: 'A component takes props and does not access the store.',
          },
          {
            target: ['./src', './App.tsx', './index.js'],
            from: './dev',
            message: 'Product code must not import development tooling.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx', 'e2e/**', 'dev/testing/**'],
      env: { jest: true },
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};

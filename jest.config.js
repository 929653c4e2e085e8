const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/testing/jest-setup.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-configure.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testTimeout: 90_000,
};

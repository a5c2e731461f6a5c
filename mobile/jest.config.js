const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@?firebase',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

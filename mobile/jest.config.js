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
  setupFilesAfterEnv: ['./jest.setup.js'],
  // With an empty cache, the first render of a file also transforms React Native's lazy modules.
  testTimeout: 30_000,
  // The preset does not transform .mjs files, and Firebase imports one.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

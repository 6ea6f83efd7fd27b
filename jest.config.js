const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
  };
};

module.exports = { projects: [project('android'), project('ios')], testTimeout: 60_000 };

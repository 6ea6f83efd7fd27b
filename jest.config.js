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
  'flatqueue',
];

const project = (platform, files) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: [`**/${files}.test.ts?(x)`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`, 'ReactFabric-dev'],
  };
};

module.exports = {
  // iOS runs every screen, and the files that test code which differs between the two.
  projects: [project('android', '*'), project('ios', '{screens,map,location,scanner,reminders,authPersistence}')],
  // The browser tests have the other half. With a memory limit, even a lone worker is a process that jest can end.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '2GB',
  // With a cold cache, the first test also waits for the whole app to be compiled, on a core that it shares.
  testTimeout: 400_000,
};

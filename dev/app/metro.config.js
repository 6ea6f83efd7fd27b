const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const root = dirname(require.resolve('../../package.json'));
const config = getDefaultConfig(dirname(require.resolve('./package.json')));
config.watchFolders = [root];

module.exports = config;

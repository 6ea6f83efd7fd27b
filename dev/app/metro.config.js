const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const root = dirname(require.resolve('../../package.json'));
const config = getDefaultConfig(dirname(require.resolve('./package.json')));
config.watchFolders = [root];
config.resolver.assetExts = require('../../metro.config').resolver.assetExts;

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const production = require('../../metro.config');

const root = dirname(require.resolve('../../package.json'));
const config = getDefaultConfig(dirname(require.resolve('./package.json')));
config.watchFolders = [root];
config.resolver.assetExts = production.resolver.assetExts;
config.transformer.getTransformOptions = production.transformer.getTransformOptions;

module.exports = config;

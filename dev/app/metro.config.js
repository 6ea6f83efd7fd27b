const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const production = require('../../metro.config');
const { version, extra } = require('./app.config');

const root = dirname(require.resolve('../../package.json'));
const config = getDefaultConfig(dirname(require.resolve('./package.json')));
config.watchFolders = [root];
config.resolver.assetExts = production.resolver.assetExts;
config.resolver.resolveRequest = production.resolver.resolveRequest;
// Even when optimised, the local app needs only a development bundle's settings.
config.transformer.getTransformOptions = (entries) =>
  production.transformer.getTransformOptions(entries, { dev: true });
// The web build has the app config compiled in, and must never get an older one from the cache.
config.cacheVersion = JSON.stringify([version, extra]);

module.exports = config;

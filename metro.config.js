const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(dirname(require.resolve('./package.json')));
// The web build's QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;

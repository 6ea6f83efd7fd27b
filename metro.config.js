const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(dirname(require.resolve('./package.json')));
// The web build's QR decoder.
config.resolver.assetExts.push('wasm');

// A module loads when it is first used, so Home does not wait for the map, the camera or the calendar.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The web build has its settings compiled in, and must never get another project's from the cache.
config.cacheVersion = JSON.stringify([
  require('./package.json').version,
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
]);

module.exports = config;

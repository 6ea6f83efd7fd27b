require('tsx/cjs');
const { default: appConfig } = require('../../app.config.ts');

const { name, slug, scheme, version, orientation, extra } = appConfig();

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  extra,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: require.resolve('../../assets/favicon.png') },
};

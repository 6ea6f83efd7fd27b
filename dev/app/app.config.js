require('tsx/cjs');
const { default: appConfig } = require('../../app.config.ts');

const { name, slug, scheme, version, orientation, extra } = appConfig({ config: {} });
// A browser finds these pages beside the app. A phone needs this computer's address.
const samplePage = (page) => `${process.env.LOCAL_APP_ORIGIN ?? ''}/samples/${page}.html`;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  extra: {
    ...extra,
    links: { privacyUrl: samplePage('privacy'), termsUrl: samplePage('terms'), supportUrl: samplePage('support') },
  },
  platforms: ['android', 'ios', 'web'],
  web: { favicon: require.resolve('../../assets/favicon.png') },
};

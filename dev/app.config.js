const { name, slug, scheme, web } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  platforms: ['web'],
  web: { ...web, favicon: require.resolve('../assets/favicon.png') },
};

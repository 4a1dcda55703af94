const { name, slug, version, orientation, userInterfaceStyle, web } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  web: { ...web, favicon: require.resolve(`../${web.favicon}`) },
};

const { name, slug, version, orientation, userInterfaceStyle, icon, web } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  icon: `../${icon}`,
  web: { ...web, favicon: `../${web.favicon}` },
};

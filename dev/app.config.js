const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

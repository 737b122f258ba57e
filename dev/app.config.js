const productionConfig = require('../app.config');

// Omits the icons and plugins: only a native build uses them, and it starts at the repository root.
const { name, slug, version, orientation, userInterfaceStyle, ios, android } = productionConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios,
  android: { package: android.package },
};

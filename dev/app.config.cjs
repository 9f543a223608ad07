const { name, slug, scheme, userInterfaceStyle, ios, android } = require('../app.json').expo;

/** Expo's `i` and `a` keys find the installed development build by its identifier. */
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};

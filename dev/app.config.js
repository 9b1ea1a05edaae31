const {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  ios,
  android,
} = require("../client/app.config");

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
  // The dev server needs the identifiers to open the installed development build.
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};

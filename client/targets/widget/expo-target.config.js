module.exports = (config) => ({
  type: "widget",
  name: "MorrowWidgets",
  displayName: config.name,
  bundleIdentifier: ".widgets",
  deploymentTarget: "16.4",
  colors: {
    $accent: config.primaryColor,
    $widgetBackground: config.backgroundColor,
  },
  entitlements: {
    "com.apple.security.application-groups":
      config.ios.entitlements["com.apple.security.application-groups"],
  },
});

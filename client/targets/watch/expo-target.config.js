module.exports = (config) => ({
  type: "watch",
  name: "MorrowWatch",
  displayName: config.name,
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "9.0",
  icon: "../../assets/icon.png",
  colors: { $accent: config.primaryColor },
  frameworks: ["SwiftUI", "WatchConnectivity"],
});

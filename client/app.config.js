const PAGE_COLOR = "#050816";
const APP_ID = "app.morrow";

module.exports = {
  name: "Morrow",
  slug: "morrow",
  scheme: "morrow",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
};

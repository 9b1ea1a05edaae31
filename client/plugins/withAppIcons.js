const {
  IOSConfig,
  withFinalizedMod,
  withPlugins,
} = require("expo/config-plugins");
const { copyFile } = require("node:fs/promises");
const path = require("node:path");

// expo-alternate-app-icons encodes each iOS icon again with an alpha channel, which App Store
// validation refuses in an app icon. This replaces its output with the RGB sources.
const withOpaqueIosIcons = (config, icons) =>
  withFinalizedMod(config, [
    "ios",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
      for (const { name, ios } of icons) {
        await copyFile(
          path.join(projectRoot, ios),
          path.join(
            sourceRoot,
            `Images.xcassets/${name}.appiconset`,
            path.basename(ios),
          ),
        );
      }
      return modConfig;
    },
  ]);

module.exports = (config, icons) =>
  withPlugins(config, [
    ["expo-alternate-app-icons", icons],
    [withOpaqueIosIcons, icons],
  ]);

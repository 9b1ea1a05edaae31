const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Copies each of `filePaths` from plugins/android/ to the app's src/main/ directory. */
module.exports = (config, filePaths) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main",
      );
      for (const filePath of filePaths) {
        await fs.cp(
          path.join(__dirname, "android", filePath),
          path.join(outputDirectory, filePath),
        );
      }
      return modConfig;
    },
  ]);

const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Copies each of `resourcePaths` from plugins/android/ to the app's res/ directory. */
module.exports = (config, resourcePaths) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res",
      );
      for (const resourcePath of resourcePaths) {
        await fs.cp(
          path.join(__dirname, "android", resourcePath),
          path.join(outputDirectory, resourcePath),
        );
      }
      return modConfig;
    },
  ]);

const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidResources = require("./withAndroidResources");

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
module.exports = (config) =>
  withAndroidManifest(
    withAndroidResources(config, ["xml/data_extraction_rules.xml"]),
    (modConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        modConfig.modResults,
      );
      application.$["android:dataExtractionRules"] =
        "@xml/data_extraction_rules";
      return modConfig;
    },
  );

const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFiles = require("./withAndroidFiles");

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
module.exports = (config) =>
  withAndroidManifest(
    withAndroidFiles(config, ["res/xml/data_extraction_rules.xml"]),
    (modConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        modConfig.modResults,
      );
      application.$["android:dataExtractionRules"] =
        "@xml/data_extraction_rules";
      return modConfig;
    },
  );

const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFiles = require("./withAndroidFiles");

const RESOURCE_PATHS = [
  "res/xml/shortcuts.xml",
  "res/values/shortcut_strings.xml",
  "res/drawable/ic_shortcut_breathe.xml",
];
const METADATA_NAME = "android.app.shortcuts";

const addShortcutMetadata = (activity) => {
  const otherMetadata = (activity["meta-data"] ?? []).filter(
    ({ $ }) => $["android:name"] !== METADATA_NAME,
  );
  activity["meta-data"] = [
    ...otherMetadata,
    {
      $: {
        "android:name": METADATA_NAME,
        "android:resource": "@xml/shortcuts",
      },
    },
  ];
};

/**
 * Adds the app-icon shortcut as a link. The shortcuts of expo-quick-actions name MainActivity,
 * which is disabled while an alternate icon is in use.
 */
module.exports = (config) =>
  withAndroidManifest(withAndroidFiles(config, RESOURCE_PATHS), (modConfig) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const manifest = modConfig.modResults;
    [
      getMainActivityOrThrow(manifest),
      ...getMainApplicationOrThrow(manifest)["activity-alias"],
    ].forEach(addShortcutMetadata);
    return modConfig;
  });

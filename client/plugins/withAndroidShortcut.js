const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidResources = require("./withAndroidResources");

const RESOURCE_PATHS = [
  "xml/shortcuts.xml",
  "values/shortcut_strings.xml",
  "drawable/ic_shortcut_breathe.xml",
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
  withAndroidManifest(
    withAndroidResources(config, RESOURCE_PATHS),
    (modConfig) => {
      const { getMainActivityOrThrow, getMainApplicationOrThrow } =
        AndroidConfig.Manifest;
      const manifest = modConfig.modResults;
      [
        getMainActivityOrThrow(manifest),
        ...getMainApplicationOrThrow(manifest)["activity-alias"],
      ].forEach(addShortcutMetadata);
      return modConfig;
    },
  );

const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFiles = require("./withAndroidFiles");

const PROVIDERS = [
  {
    $: {
      "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
      "tools:node": "remove",
    },
  },
  {
    $: {
      "android:name": "app.morrow.WidgetImageProvider",
      "android:authorities": "${applicationId}.rnwidget.imageprovider",
      "android:exported": "true",
    },
  },
];

/** Lets the provider resolve the default launcher under Android's package visibility rules. */
const HOME_INTENT = {
  action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
  category: [{ $: { "android:name": "android.intent.category.HOME" } }],
};

/** Replaces react-native-android-widget's image provider, from which any app can read the day count. */
module.exports = (config) =>
  withAndroidManifest(
    withAndroidFiles(config, ["java/app/morrow/WidgetImageProvider.java"]),
    (modConfig) => {
      const { manifest } = modConfig.modResults;
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        modConfig.modResults,
      );
      const isInstalled = application.provider?.some(
        ({ $ }) => $["android:name"] === PROVIDERS[1].$["android:name"],
      );
      if (!isInstalled) {
        application.provider = [...(application.provider ?? []), ...PROVIDERS];
        manifest.queries[0].intent.push(HOME_INTENT);
      }
      return modConfig;
    },
  );

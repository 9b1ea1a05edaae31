const { APP_ICON_PLUGIN } = require("./plugins/appIcons");

const APP_ID = "app.morrow";
const SCHEME = "morrow";

// Values of constants/theme.js, which a CommonJS config cannot import.
const PAGE_COLOR = "#050816";
const CARD_COLOR = "#0F172A";
const PRIMARY_COLOR = "#FBBF24";

const FACE_ID_USAGE = "Morrow uses Face ID to keep what you write private.";
const CALENDAR_USAGE =
  "Morrow looks for events you may want to plan for. Your calendar is read on this phone and never sent anywhere.";

const ANDROID_WIDGET = {
  name: "DayCount",
  label: "Morrow",
  description: "Your day, and a minute to breathe.",
  previewImage: "./widgets/android-preview.png",
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // Android's shortest period. It advances the count after midnight.
  updatePeriodMillis: 30 * 60 * 1000,
};

const IOS_QUICK_ACTION = {
  id: "breathe",
  title: "Need a minute",
  icon: "symbol:leaf",
};

module.exports = {
  name: "Morrow",
  slug: "morrow",
  scheme: SCHEME,
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: {
      "com.apple.security.application-groups": [`group.${APP_ID}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // Read only by the app itself (CA92.1) and by members of its App Group (1C8F.1).
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Without it, Android 12 and later deliver reminders late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: PAGE_COLOR,
    },
    // An alternate icon is an activity alias, which gets these filters but not the one for `scheme`.
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT", "BROWSABLE"],
        data: [{ scheme: SCHEME }],
      },
    ],
    // Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE
    // stays, because expo-screen-capture needs it when it loads on Android 14 and later.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  // A plugin edits a native file after the plugins listed below it. The first two edit the
  // output of expo-notifications and of the alternate icons, so they stay above those.
  plugins: [
    "./plugins/withoutPushEntitlement",
    "./plugins/withAndroidShortcut",
    "./plugins/withAndroidBackupRules",
    "./plugins/withAndroidWidgetProvider",
    [
      "./plugins/withAndroidDialogColors",
      { accentColor: PRIMARY_COLOR, backgroundColor: CARD_COLOR },
    ],
    "./plugins/withAppShortcuts",
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: PAGE_COLOR,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_USAGE }],
    [
      "expo-secure-store",
      { faceIDPermission: FACE_ID_USAGE, configureAndroidBackup: false },
    ],
    [
      "expo-calendar",
      { calendarPermission: CALENDAR_USAGE, remindersPermission: false },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR },
    ],
    ["expo-quick-actions", { iosActions: [IOS_QUICK_ACTION] }],
    [
      "react-native-android-widget",
      {
        widgets: [ANDROID_WIDGET],
        fonts: [
          require.resolve("@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf"),
          require.resolve("@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf"),
        ],
      },
    ],
    APP_ICON_PLUGIN,
    "@bacons/apple-targets",
  ],
};

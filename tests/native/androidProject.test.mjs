import configPlugins from "expo/config-plugins.js";
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { prebuildCopy } from "./support/expoCli.cjs";

const mainDirectory = path.join(
  prebuildCopy("android"),
  "android/app/src/main",
);
const readXml = (filePath) =>
  configPlugins.XML.readXMLAsync({ path: path.join(mainDirectory, filePath) });

const { manifest } = await readXml("AndroidManifest.xml");
const [application] = manifest.application;
const launchers = [...application.activity, ...application["activity-alias"]];

const getName = (element) => element.$["android:name"];
const listPermissions = ({ isRemoved }) =>
  manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map((element) => getName(element).replace("android.permission.", ""))
    .sort();

test("the app declares only the permissions that it uses", () => {
  assert.deepEqual(listPermissions({ isRemoved: false }), [
    "INTERNET",
    "READ_CALENDAR",
    "SCHEDULE_EXACT_ALARM",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
});

test("the libraries' media, storage, overlay, Wi-Fi and push permissions are removed", () => {
  assert.deepEqual(listPermissions({ isRemoved: true }), [
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
  ]);
});

test("backup is off", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

for (const section of ["cloud-backup", "device-transfer"]) {
  test(`${section} excludes every storage domain`, async () => {
    const resource = application.$["android:dataExtractionRules"].replace(
      "@",
      "",
    );
    const { "data-extraction-rules": rules } = await readXml(
      `res/${resource}.xml`,
    );
    assert.deepEqual(
      rules[section][0].exclude.map(({ $ }) => $.domain),
      [
        "root",
        "file",
        "database",
        "sharedpref",
        "external",
        "device_root",
        "device_file",
        "device_database",
        "device_sharedpref",
      ],
    );
  });
}

for (const launcher of launchers) {
  test(`${getName(launcher)} handles morrow: links`, () => {
    const schemes = launcher["intent-filter"].flatMap(({ data = [] }) =>
      data.map(({ $ }) => $["android:scheme"]),
    );
    assert.ok(schemes.includes("morrow"));
  });

  test(`${getName(launcher)} has the app-icon shortcut`, () => {
    assert.deepEqual(
      launcher["meta-data"].map(({ $ }) => $["android:resource"]),
      ["@xml/shortcuts"],
    );
  });
}

test("the app-icon shortcut opens the breathing link", async () => {
  const { shortcuts } = await readXml("res/xml/shortcuts.xml");
  assert.equal(
    shortcuts.shortcut[0].intent[0].$["android:data"],
    "morrow://breathe",
  );
});

test("the widget has a receiver", () => {
  assert.deepEqual(application.receiver.map(getName), [".widget.DayCount"]);
});

test("the system redraws the widget every 30 minutes", async () => {
  const { "appwidget-provider": provider } = await readXml(
    "res/xml/widgetprovider_daycount.xml",
  );
  assert.equal(provider.$["android:updatePeriodMillis"], "1800000");
});

test("the widget's fonts are in the app", () => {
  assert.deepEqual(fs.readdirSync(path.join(mainDirectory, "assets/fonts")), [
    "Figtree_700Bold.ttf",
    "Figtree_800ExtraBold.ttf",
  ]);
});

test("the interface is always dark", async () => {
  const { resources } = await readXml("res/values/strings.xml");
  assert.equal(
    resources.string.find(
      ({ $ }) => $.name === "expo_system_ui_user_interface_style",
    )._,
    "dark",
  );
});

test("the widget's image provider is the one that checks its caller", () => {
  assert.deepEqual(
    application.provider.map((provider) => [
      getName(provider),
      provider.$["tools:node"],
    ]),
    [
      ["com.reactnativeandroidwidget.RNWidgetImageProvider", "remove"],
      ["app.morrow.WidgetImageProvider", undefined],
    ],
  );
});

test("the image provider's source is in the app", () => {
  assert.ok(
    fs.existsSync(
      path.join(mainDirectory, "java/app/morrow/WidgetImageProvider.java"),
    ),
  );
});

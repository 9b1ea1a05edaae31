import { XcodeProject } from "@bacons/xcode";
import plistModule from "@expo/plist";
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { listAppleModuleClasses, prebuildCopy } from "./support/expoCli.cjs";

const APP_GROUP_ENTITLEMENTS = {
  "com.apple.security.application-groups": ["group.app.morrow"],
};

const iosDirectory = path.join(prebuildCopy("ios"), "ios");
const { targets } = XcodeProject.open(
  path.join(iosDirectory, "Morrow.xcodeproj/project.pbxproj"),
).rootObject.props;

const getTarget = (name) =>
  targets.find((target) => target.props.name === name);
const getSetting = (name, setting) =>
  getTarget(name).getDefaultBuildSetting(setting);
const listFileNames = (phase) =>
  phase.props.files.map((file) => path.basename(file.props.fileRef.props.path));
const listEmbeddedProducts = (phaseName) =>
  listFileNames(
    getTarget("Morrow").props.buildPhases.find(
      (phase) => phase.props.name === phaseName,
    ),
  );
const listSourceGroups = (name) =>
  getTarget(name).props.fileSystemSynchronizedGroups;

/** Reads the property list that the build setting `setting` of the target `name` points to. */
const readPlist = (name, setting) => ({
  ...plistModule.default.parse(
    fs.readFileSync(path.join(iosDirectory, getSetting(name, setting)), "utf8"),
  ),
});

test("the project has the app, the widget extension and the watch app", () => {
  const identifiers = targets.map(({ props }) =>
    getSetting(props.name, "PRODUCT_BUNDLE_IDENTIFIER"),
  );
  assert.deepEqual(identifiers.sort(), [
    "app.morrow",
    "app.morrow.watchkitapp",
    "app.morrow.widgets",
  ]);
});

test("the app embeds the widget extension", () => {
  assert.deepEqual(listEmbeddedProducts("Embed Foundation Extensions"), [
    "MorrowWidgets.appex",
  ]);
});

test("the app embeds the watch app", () => {
  assert.deepEqual(listEmbeddedProducts("Embed Watch Content"), [
    "MorrowWatch.app",
  ]);
});

test("the watch app names the phone app as its companion", () => {
  assert.equal(
    getSetting("MorrowWatch", "INFOPLIST_KEY_WKCompanionAppBundleIdentifier"),
    "app.morrow",
  );
});

test("the watch app may run a mindfulness session", () => {
  assert.deepEqual(
    readPlist("MorrowWatch", "INFOPLIST_FILE").WKBackgroundModes,
    ["mindfulness"],
  );
});

test("the widgets run on every iOS version that the app does", () => {
  assert.equal(
    Number(getSetting("MorrowWidgets", "IPHONEOS_DEPLOYMENT_TARGET")),
    Number(getSetting("Morrow", "IPHONEOS_DEPLOYMENT_TARGET")),
  );
});

for (const name of ["Morrow", "MorrowWidgets"]) {
  test(`the App Group is the only entitlement of ${name}`, () => {
    assert.deepEqual(
      readPlist(name, "CODE_SIGN_ENTITLEMENTS"),
      APP_GROUP_ENTITLEMENTS,
    );
  });
}

for (const name of ["Morrow", "MorrowWidgets", "MorrowWatch"]) {
  test(`${name} compiles the shared snapshot model`, () => {
    assert.ok(
      listSourceGroups(name).some((group) => group.props.path === "_shared"),
    );
  });
}

test("the app compiles the extension's intents", () => {
  const widgetGroup = listSourceGroups("MorrowWidgets").find(
    (group) => group.props.path === "widget",
  );
  const appMembership = widgetGroup.props.exceptions.find(
    ({ props }) => props.target === getTarget("Morrow"),
  );
  assert.deepEqual(appMembership.props.membershipExceptions, [
    "_shared/AppGroup.swift",
    "_shared/OpenBreathingIntent.swift",
    "_shared/PlanFocusFilter.swift",
  ]);
});

test("the app compiles the App Shortcuts provider", () => {
  assert.ok(
    listFileNames(getTarget("Morrow").getSourcesBuildPhase()).includes(
      "MorrowShortcuts.swift",
    ),
  );
});

test("the only usage strings are for the calendar, Face ID and the development server", () => {
  const keys = Object.keys(readPlist("Morrow", "INFOPLIST_FILE")).filter(
    (key) => key.endsWith("UsageDescription"),
  );
  // expo-dev-launcher removes the local network string from release builds.
  assert.deepEqual(keys.sort(), [
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSFaceIDUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
});

test("the calendar prompt says that events stay on the phone", () => {
  assert.match(
    readPlist("Morrow", "INFOPLIST_FILE").NSCalendarsFullAccessUsageDescription,
    /never sent anywhere/,
  );
});

test("the app handles morrow: links", () => {
  const { CFBundleURLTypes } = readPlist("Morrow", "INFOPLIST_FILE");
  assert.ok(
    CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).includes(
      "morrow",
    ),
  );
});

test("the app icon has the breathing quick action", () => {
  const { UIApplicationShortcutItems } = readPlist("Morrow", "INFOPLIST_FILE");
  assert.deepEqual(
    UIApplicationShortcutItems.map(
      (item) => item.UIApplicationShortcutItemTitle,
    ),
    ["Need a minute"],
  );
});

test("the interface is always dark", () => {
  assert.equal(
    readPlist("Morrow", "INFOPLIST_FILE").UIUserInterfaceStyle,
    "Dark",
  );
});

for (const className of ["BackupExclusionModule", "SystemShortcutsModule"]) {
  test(`${className} is linked into the app`, () => {
    assert.ok(listAppleModuleClasses().includes(className));
  });
}

test("the app uses the scene life cycle", () => {
  const { UIApplicationSceneManifest } = readPlist("Morrow", "INFOPLIST_FILE");
  const [scene] =
    UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
});

import {
  nativeModules,
  sharedDefaults,
  watchModule,
} from "../support/iosNativeModules";
import { Directory, File, Paths } from "expo-file-system";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import { createWidgetService } from "../../client/services/widgets";
import { createPlan } from "../support/factories";
import { createSnapshot } from "../support/snapshots";

// The Android preset would resolve the library's empty Android entry.
jest.mock("react-native-watch-connectivity", () =>
  jest.requireActual(
    "../../node_modules/react-native-watch-connectivity/lib/module/RNWatch.ios.js",
  ),
);

const writtenFiles = new Map();
const unsubscribeFunctions = [];

const subscribeToLinks = async (service = createWidgetService()) => {
  const listener = jest.fn();
  unsubscribeFunctions.push(service.subscribeToLinks(listener));
  await Promise.resolve();
  return listener;
};

const readWatchSnapshot = () =>
  JSON.parse(watchModule.updateApplicationContext.mock.lastCall[0].snapshot);

beforeEach(() => {
  jest.clearAllMocks();
  sharedDefaults.clear();
  jest.replaceProperty(Platform, "OS", "ios");
  jest.spyOn(Platform, "Version", "get").mockReturnValue("18.2");
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null);
  jest
    .spyOn(Linking, "addEventListener")
    .mockImplementation((name, listener) =>
      DeviceEventEmitter.addListener(name, listener),
    );
  jest
    .spyOn(Paths, "appleSharedContainers", "get")
    .mockReturnValue({ "group.app.morrow": new Directory("file:///group") });
  jest.spyOn(File.prototype, "write").mockImplementation(function (text) {
    writtenFiles.set(this.uri, text);
  });
});

afterEach(() =>
  unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe()),
);

describe("writeSnapshot", () => {
  test("writes the file that the widgets read", async () => {
    const snapshot = createSnapshot({ plans: [createPlan()] });
    await createWidgetService().writeSnapshot(snapshot);
    expect(
      JSON.parse(writtenFiles.get("file:///group/Snapshot/snapshot.json")),
    ).toEqual(snapshot);
  });

  test("excludes the file's directory from backups", async () => {
    await createWidgetService().writeSnapshot(createSnapshot());
    expect(
      nativeModules.BackupExclusion.createExcludedDirectory,
    ).toHaveBeenCalledWith(
      expect.stringMatching(/^file:\/\/\/group\/Snapshot\/?$/),
    );
  });

  test("reloads the widgets", async () => {
    await createWidgetService().writeSnapshot(createSnapshot());
    expect(nativeModules.ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(
      1,
    );
  });

  test("sends the watch the run and no plan", async () => {
    await createWidgetService().writeSnapshot(
      createSnapshot({ plans: [createPlan()] }),
    );
    expect(readWatchSnapshot()).toMatchObject({
      run: { startDate: "2027-01-10" },
      plans: [],
    });
  });

  test("acceptance 7: in discreet mode the watch receives no date", async () => {
    await createWidgetService().writeSnapshot(
      createSnapshot({ settings: { discreetMode: true } }),
    );
    expect(readWatchSnapshot()).toEqual({
      version: 1,
      isDiscreet: true,
      run: null,
      focusShowsPlan: true,
      plans: [],
    });
  });
});

describe("system state", () => {
  test("has the Focus state that the filter saved", async () => {
    sharedDefaults.set("group.app.morrow/focusState", "active");
    expect((await createWidgetService().getSystemState()).isFocusActive).toBe(
      true,
    );
  });

  test("has the surfaces of this iOS version, model and watch", async () => {
    const { surfaces } = await createWidgetService().getSystemState();
    expect(surfaces).toEqual(
      expect.arrayContaining(["control", "actionButton", "watch"]),
    );
  });

  test.each([
    ["an intent runs", "SystemShortcuts.onIntentPerformed"],
    ["a watch is paired", "WatchPairStatusChanged"],
    ["the watch app is installed", "WatchInstallStatusChanged"],
  ])("changes when %s", (_, eventName) => {
    const listener = jest.fn();
    unsubscribeFunctions.push(
      createWidgetService().subscribeToSystemState(listener),
    );
    DeviceEventEmitter.emit(eventName, {});
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("subscribeToLinks", () => {
  test("delivers the launch link to the first subscriber only", async () => {
    Linking.getInitialURL.mockResolvedValue("morrow://breathe");
    const service = createWidgetService();
    const listeners = [
      await subscribeToLinks(service),
      await subscribeToLinks(service),
    ];
    expect(listeners.map(({ mock }) => mock.calls)).toEqual([
      [["morrow://breathe"]],
      [],
    ]);
  });

  test("delivers a link that arrives later", async () => {
    const listener = await subscribeToLinks();
    DeviceEventEmitter.emit("url", { url: "morrow://unknown" });
    expect(listener.mock.calls).toEqual([["morrow://unknown"]]);
  });

  test("delivers once the link that an intent left before launch", async () => {
    sharedDefaults.set("group.app.morrow/pendingLink", "morrow://breathe");
    const listener = await subscribeToLinks();
    nativeModules.SystemShortcuts.emit("onIntentPerformed");
    expect(listener.mock.calls).toEqual([["morrow://breathe"]]);
  });

  test("delivers the link of an intent that runs later", async () => {
    const listener = await subscribeToLinks();
    sharedDefaults.set("group.app.morrow/pendingLink", "morrow://breathe");
    nativeModules.SystemShortcuts.emit("onIntentPerformed");
    expect(listener.mock.calls).toEqual([["morrow://breathe"]]);
  });
});

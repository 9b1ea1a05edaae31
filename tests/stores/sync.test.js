import AsyncStorage from "@react-native-async-storage/async-storage";
import { readQueueState } from "../../client/storage/syncQueue";
import { startApp, stopApp } from "../../client/stores/appStore";
import { deleteAllData } from "../../client/stores/dataDeletion";
import {
  loadRecord,
  saveRecord,
  useRecordStore,
} from "../../client/stores/recordStore";
import { useSettingsStore } from "../../client/stores/settingsStore";
import { syncNow } from "../../client/stores/syncEngine";
import { useSyncStatusStore } from "../../client/stores/syncStatusStore";
import {
  joinSync,
  startNewSync,
  turnSyncOff,
  turnSyncOn,
  verifySyncCode,
} from "../../client/stores/syncStore";
import { deriveKeys } from "../../client/sync/keys";
import { setMode } from "../../dev/fakeModes";
import { createPlan, createProfile, createReason } from "../support/factories";
import { createSyncedDevice, TEST_CODE } from "../support/syncDevices";
import { setUpStores } from "../support/testServices";

const advanceTime = (durationMs = 50) =>
  jest.advanceTimersByTimeAsync(durationMs);

const startTestApp = async (options) => {
  const services = await setUpStores({ fixture: "day-48", ...options });
  await startApp();
  await advanceTime();
  return services;
};

const restartApp = async () => {
  stopApp();
  await startApp();
  await advanceTime();
};

const startSyncedApp = async () => {
  const services = await startTestApp();
  await startNewSync();
  await advanceTime();
  const { code } = useSyncStatusStore.getState();
  const { token } = deriveKeys(code);
  const transport = services.syncTransport;
  const getServerStatus = () =>
    transport.getRecords({ token, since: 0 }).then(
      () => 200,
      ({ status }) => status,
    );
  const createOtherDevice = (records = {}) =>
    createSyncedDevice(transport, records, { code });
  return {
    services,
    transport,
    code,
    token,
    getServerStatus,
    createOtherDevice,
  };
};

/** Returns a function that counts the transport's calls from now on. */
const spyOnRequests = (transport) => {
  const spies = ["getRecords", "putRecords", "deleteAll"].map((method) =>
    jest.spyOn(transport, method),
  );
  return () => spies.flatMap((spy) => spy.mock.calls).length;
};

const readAllStoredText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

afterEach(stopApp);

describe("while sync is off", () => {
  test("no request is made by default", async () => {
    const { syncTransport } = await startTestApp();
    const countRequests = spyOnRequests(syncTransport);
    await restartApp();
    await saveRecord("Reason", createReason());
    await advanceTime(60_000);
    expect(countRequests()).toBe(0);
  });

  test("no request is made after it was turned off", async () => {
    const { transport } = await startSyncedApp();
    await turnSyncOff();
    const countRequests = spyOnRequests(transport);
    await saveRecord("Reason", createReason());
    await restartApp();
    await advanceTime(60_000);
    expect(countRequests()).toBe(0);
  });

  test("changes are queued for when it is turned back on", async () => {
    const { createOtherDevice } = await startSyncedApp();
    const reason = createReason();
    await turnSyncOff();
    await saveRecord("Reason", reason);
    await restartApp();
    await turnSyncOn();
    await advanceTime();
    const otherDevice = await createOtherDevice();
    expect(await otherDevice.readRecord(reason.id)).toEqual(reason);
  });

  test("a code left in the keychain by an earlier install is ignored", async () => {
    const { secureStorage } = await startTestApp();
    await secureStorage.setItem("sync-code", TEST_CODE);
    await restartApp();
    expect(useSyncStatusStore.getState().code).toBeNull();
  });
});

describe("while sync is on", () => {
  test("several writes are pushed in one request", async () => {
    const { transport } = await startSyncedApp();
    const putRecords = jest.spyOn(transport, "putRecords");
    await saveRecord("Reason", createReason());
    await advanceTime(500);
    await saveRecord("Reason", createReason());
    await advanceTime(5000);
    expect(putRecords.mock.calls).toMatchObject([[{ records: [{}, {}] }]]);
  });

  test("an idle app makes no request", async () => {
    const { transport, createOtherDevice } = await startSyncedApp();
    await createOtherDevice({ Reason: [createReason()] });
    await syncNow();
    const countRequests = spyOnRequests(transport);
    await advanceTime(600_000);
    expect(countRequests()).toBe(0);
  });

  test("a reconnection pushes the queue at once", async () => {
    await startSyncedApp();
    setMode("sync", "offline");
    await saveRecord("Reason", createReason());
    await advanceTime(600_000);
    setMode("sync", "working");
    await advanceTime();
    expect(useSyncStatusStore.getState().pendingCount).toBe(0);
  });

  test("the queue state is stored in AsyncStorage", async () => {
    await startSyncedApp();
    setMode("sync", "401");
    await syncNow();
    expect(await readQueueState()).toEqual({
      attemptCount: 1,
      nextAttemptAt: expect.any(Number),
      lastSuccessAt: expect.any(Number),
      lastError: "server",
    });
  });

  test("a write made just before the app is killed is pushed at the next launch", async () => {
    const { createOtherDevice } = await startSyncedApp();
    const reason = createReason();
    await saveRecord("Reason", reason);
    await restartApp();
    const otherDevice = await createOtherDevice();
    expect(await otherDevice.readRecord(reason.id)).toEqual(reason);
  });

  test("a pulled plan gets its reminder", async () => {
    const { services, createOtherDevice } = await startSyncedApp();
    const plan = createPlan({ at: "2027-01-25T19:30:00.000Z" });
    setMode("notifications", "granted");
    await createOtherDevice({ Plan: [plan] });
    await syncNow();
    await advanceTime(5000);
    expect(await services.notifications.listScheduledIds()).toContainEqual(
      expect.stringContaining(plan.id),
    );
  });
});

describe("joining", () => {
  test("nothing is pushed across a restart while the start date is unsettled", async () => {
    const { syncTransport } = await startTestApp();
    await createSyncedDevice(syncTransport, { Profile: [createProfile()] });
    const putRecords = jest.spyOn(syncTransport, "putRecords");
    await joinSync(TEST_CODE);
    await advanceTime();
    await restartApp();
    await advanceTime(60_000);
    expect(putRecords).not.toHaveBeenCalled();
  });

  test("a code whose deletion is pending is refused", async () => {
    const { code } = await startSyncedApp();
    setMode("sync", "fail");
    await deleteAllData();
    await expect(verifySyncCode(code)).rejects.toMatchObject({
      reason: "revoked",
    });
  });
});

test.each([
  [true, 410],
  [false, 200],
])(
  "replacing the code with shouldDeleteOldCopy %s leaves status %i",
  async (shouldDeleteOldCopy, expectedStatus) => {
    const { getServerStatus } = await startSyncedApp();
    await turnSyncOff();
    await startNewSync({ shouldDeleteOldCopy });
    await advanceTime();
    expect(await getServerStatus()).toBe(expectedStatus);
  },
);

describe("on 410", () => {
  const revokeAndSync = async () => {
    const { transport, token, code } = await startSyncedApp();
    await transport.deleteAll({ token });
    await syncNow();
    return code;
  };

  test("sync turns off", async () => {
    await revokeAndSync();
    expect(useSettingsStore.getState().syncEnabled).toBe(false);
  });

  test("the code is forgotten", async () => {
    const code = await revokeAndSync();
    expect(await readAllStoredText()).not.toContain(code);
  });

  test("the data is kept", async () => {
    await revokeAndSync();
    await restartApp();
    expect(useRecordStore.getState().drinkDays).toHaveLength(3);
  });

  test("the notice survives a restart", async () => {
    await revokeAndSync();
    await restartApp();
    expect(useSyncStatusStore.getState().hasRevocationNotice).toBe(true);
  });
});

describe("deleting all data", () => {
  test("deletes the synced copy when sync was turned off earlier", async () => {
    const { getServerStatus } = await startSyncedApp();
    await turnSyncOff();
    await deleteAllData();
    await advanceTime();
    expect(await getServerStatus()).toBe(410);
  });

  test("retries an offline deletion at the next launch", async () => {
    const { getServerStatus } = await startSyncedApp();
    setMode("sync", "offline");
    await deleteAllData();
    await advanceTime();
    stopApp();
    setMode("sync", "working");
    await restartApp();
    expect(await getServerStatus()).toBe(410);
  });

  test("keeps the token, and not the code, while the deletion is pending", async () => {
    const { code, token } = await startSyncedApp();
    setMode("sync", "offline");
    await deleteAllData();
    const storedText = await readAllStoredText();
    expect(storedText).toContain(token);
    expect(storedText).not.toContain(code);
  });

  test("forgets the token once the server confirms", async () => {
    const { token } = await startSyncedApp();
    await deleteAllData();
    await advanceTime();
    expect(await readAllStoredText()).not.toContain(token);
  });

  test("is not undone by a pull in flight", async () => {
    const { createOtherDevice } = await startSyncedApp();
    const reason = createReason();
    await createOtherDevice({ Reason: [reason] });
    setMode("sync", "delay");
    syncNow();
    await advanceTime();
    await deleteAllData();
    await advanceTime(10_000);
    expect(await loadRecord(reason.id)).toBeNull();
  });
});

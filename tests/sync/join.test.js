import { PROFILE_ID } from "../../client/domain/schemas";
import { readCheckpoint } from "../../client/storage/syncCheckpoint";
import { SyncError } from "../../client/sync/errors";
import { finishJoin } from "../../client/sync/join";
import { createSyncFake } from "../../dev/sync.fake";
import {
  createDrinkDay,
  createProfile,
  createReason,
} from "../support/factories";
import { createDevice, createSyncedDevice } from "../support/syncDevices";

const SYNCED_PROFILE = createProfile({ runStartDate: "2026-07-05" });
const NO_SPEND = {
  costPerDrink: null,
  unitsPerDay: null,
  unitsPerDrink: null,
  gramsPerUnit: null,
};

const setUpJoin = async ({ localProfile, syncedProfile = SYNCED_PROFILE }) => {
  const transport = createSyncFake({ pageSize: 1 });
  const oldDevice = await createSyncedDevice(transport, {
    Profile: [syncedProfile],
    DrinkDay: [createDrinkDay()],
    Reason: [createReason()],
  });
  const newDevice = await createDevice(transport, { isJoining: true });
  if (localProfile) {
    await newDevice.saveRecords("Profile", [createProfile(localProfile)]);
  }
  const putRecords = jest.spyOn(transport, "putRecords");
  return { transport, putRecords, oldDevice, newDevice };
};

const chooseStartDate = (device, date) =>
  device.session.database.runTransaction((connection) =>
    finishJoin(connection, date),
  );

const failLastPage = (transport) => ({
  ...transport,
  getRecords: async (request) => {
    const page = await transport.getRecords(request);
    if (!page.hasNextPage) {
      throw new SyncError("timeout");
    }
    return page;
  },
});

test("a device with no profile adopts the synced one", async () => {
  const { newDevice } = await setUpJoin({});
  await newDevice.sync();
  expect(await newDevice.readRecord(PROFILE_ID)).toEqual(SYNCED_PROFILE);
});

test("a half-finished first pull applies neither the profile nor a drinking day", async () => {
  const { transport, newDevice } = await setUpJoin({});
  await expect(
    newDevice.sync({ transport: failLastPage(transport) }),
  ).rejects.toThrow(SyncError);
  expect(await newDevice.readRows()).toEqual([]);
});

test("an interrupted first pull is completed by the next sync", async () => {
  const { transport, oldDevice, newDevice } = await setUpJoin({});
  await newDevice.sync({ transport: failLastPage(transport) }).catch(() => {});
  await newDevice.sync();
  expect(await newDevice.readRows()).toEqual(await oldDevice.readRows());
});

test("different start dates are stored as a conflict", async () => {
  const { newDevice } = await setUpJoin({
    localProfile: { runStartDate: "2027-01-20" },
  });
  await newDevice.sync();
  const checkpoint =
    await newDevice.session.database.runExclusive(readCheckpoint);
  expect(checkpoint.startDateConflict).toEqual({
    localDate: "2027-01-20",
    syncedDate: "2026-07-05",
  });
});

test("nothing is pushed while the start date is unsettled", async () => {
  const { putRecords, newDevice } = await setUpJoin({
    localProfile: { runStartDate: "2027-01-20" },
  });
  await newDevice.sync();
  await newDevice.sync();
  expect(putRecords).not.toHaveBeenCalled();
});

test.each(["2026-07-05", "2027-01-20"])(
  "the chosen start date %s reaches the old device",
  async (date) => {
    const { oldDevice, newDevice } = await setUpJoin({
      localProfile: { runStartDate: "2027-01-20" },
    });
    await newDevice.sync();
    await chooseStartDate(newDevice, date);
    await newDevice.sync();
    await oldDevice.sync();
    expect((await oldDevice.readRecord(PROFILE_ID)).runStartDate).toBe(date);
  },
);

test("a newer Setup with the same start date keeps the synced spend", async () => {
  const { newDevice } = await setUpJoin({
    localProfile: { runStartDate: "2026-07-05", ...NO_SPEND, currency: "USD" },
  });
  await newDevice.sync();
  expect(await newDevice.readRecord(PROFILE_ID)).toEqual(SYNCED_PROFILE);
});

test("the local spend and goal are kept where the synced profile has none", async () => {
  const localProfile = {
    currency: "EUR",
    costPerDrink: 7,
    goalType: "cut_down",
    weeklyDrinkDayLimit: 2,
  };
  const { newDevice } = await setUpJoin({
    localProfile,
    syncedProfile: createProfile(NO_SPEND),
  });
  await newDevice.sync();
  expect(await newDevice.readRecord(PROFILE_ID)).toMatchObject(localProfile);
});

test("the joining device's other records merge", async () => {
  const { oldDevice, newDevice } = await setUpJoin({});
  const reason = createReason({ text: "From the new phone" });
  await newDevice.saveRecords("Reason", [reason]);
  await newDevice.sync();
  await oldDevice.sync();
  expect(await oldDevice.readRecord(reason.id)).toEqual(reason);
});

test.each([
  ["no install", {}],
  ["no profile yet", { Reason: [createReason()] }],
])("a join waits while the server has %s", async (_description, records) => {
  const transport = createSyncFake();
  await createSyncedDevice(transport, records);
  const newDevice = await createDevice(transport, { isJoining: true });
  await newDevice.saveRecords("Profile", [createProfile()]);
  await expect(newDevice.sync()).rejects.toMatchObject({
    reason: "incomplete",
  });
  expect(await newDevice.countDirtyRows()).toBe(1);
});

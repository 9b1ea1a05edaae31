import { readCheckpoint } from "../../client/storage/syncCheckpoint";
import {
  addToQuarantine,
  countQuarantinedRecords,
} from "../../client/storage/syncQuarantine";
import { SyncError } from "../../client/sync/errors";
import { retryQuarantinedRecords } from "../../client/sync/pull";
import { setMode } from "../../dev/fakeModes";
import { createSyncFake } from "../../dev/sync.fake";
import {
  createDrinkDay,
  createJournalEntry,
  createProfile,
  createReason,
} from "../support/factories";
import {
  createDevice,
  createSyncedDevice,
  TEST_KEYS,
} from "../support/syncDevices";

const reason = createReason();

const setClock = (time) =>
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(`2027-01-20T${time}Z`));

const listServerRecords = async (transport) =>
  (await transport.getRecords({ token: TEST_KEYS.token, since: 0 })).records;

const countQuarantined = ({ session }) =>
  session.database.runExclusive(countQuarantinedRecords);

/** Returns two devices that both hold `reason`. */
const createPair = async (transport = createSyncFake()) => ({
  transport,
  first: await createSyncedDevice(transport, { Reason: [reason] }),
  second: await createSyncedDevice(transport, {}),
});

const editReason = (device, text) =>
  device.saveRecords("Reason", [{ ...reason, text }]);

const corruptRecord = (transport, id) => ({
  ...transport,
  getRecords: async (request) => {
    const page = await transport.getRecords(request);
    const records = page.records.map((record) =>
      record.id === id ? { ...record, payload: "AQID" } : record,
    );
    return { ...page, records };
  },
});

afterEach(() => jest.restoreAllMocks());

describe("merging", () => {
  test("a record reaches the other device", async () => {
    const { second } = await createPair();
    expect(await second.readRecord(reason.id)).toEqual(reason);
  });

  test("a deletion reaches the other device", async () => {
    const { first, second } = await createPair();
    await first.deleteRecord("Reason", reason.id);
    await first.sync();
    await second.sync();
    expect(await second.readRecord(reason.id)).toBeNull();
  });

  test("the later edit wins although it is pushed first", async () => {
    setClock("09:00");
    const { first, second } = await createPair();
    setClock("10:00");
    await editReason(first, "Earlier");
    setClock("11:00");
    await editReason(second, "Later");
    await second.sync();
    await first.sync();
    expect((await first.readRecord(reason.id)).text).toBe("Later");
  });

  test("an edit on a slow clock beats the version it was made from", async () => {
    setClock("12:00");
    const { first, second } = await createPair();
    setClock("08:00");
    await editReason(second, "Edited");
    await second.sync();
    await first.sync();
    expect((await first.readRecord(reason.id)).text).toBe("Edited");
  });
});

describe("the queue", () => {
  test.each(["fail", "401", "offline"])(
    "is kept when the server's mode is %s",
    async (mode) => {
      const { first } = await createPair();
      await editReason(first, "Edited");
      setMode("sync", mode);
      await expect(first.sync()).rejects.toThrow(SyncError);
      expect(await first.countDirtyRows()).toBe(1);
    },
  );

  test("pushes an edit made during a push", async () => {
    const { transport, first, second } = await createPair();
    const putRecords = jest
      .fn(transport.putRecords)
      .mockImplementationOnce(async (request) => {
        await transport.putRecords(request);
        await editReason(first, "During the push");
      });
    await editReason(first, "Before the push");
    await first.sync({ transport: { ...transport, putRecords } });
    await second.sync();
    expect((await second.readRecord(reason.id)).text).toBe("During the push");
  });

  test("is pushed in batches of about 256 KB", async () => {
    const transport = createSyncFake();
    const putRecords = jest.spyOn(transport, "putRecords");
    await createSyncedDevice(transport, {
      JournalEntry: Array.from({ length: 45 }, () =>
        createJournalEntry({ text: "a".repeat(10_000) }),
      ),
    });
    expect(
      putRecords.mock.calls.map(([{ records }]) => records.length),
    ).toEqual([19, 19, 7]);
  });

  test("reports the progress of a first push against every record", async () => {
    const device = await createDevice(createSyncFake());
    const onProgress = jest.fn();
    await device.saveRecords(
      "JournalEntry",
      Array.from({ length: 45 }, () =>
        createJournalEntry({ text: "a".repeat(10_000) }),
      ),
    );
    await device.sync({ onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([
      { phase: "push", doneCount: 19, totalCount: 45 },
      { phase: "push", doneCount: 38, totalCount: 45 },
    ]);
  });

  test("sends drinking days and the profile before other records", async () => {
    const transport = createSyncFake();
    const [profile, drinkDay, entry] = [
      createProfile(),
      createDrinkDay(),
      createJournalEntry(),
    ];
    await createSyncedDevice(transport, {
      JournalEntry: [entry],
      Profile: [profile],
      DrinkDay: [drinkDay],
    });
    expect((await listServerRecords(transport)).map(({ id }) => id)).toEqual([
      drinkDay.id,
      profile.id,
      entry.id,
    ]);
  });

  test("pushes the records beside an oversized one", async () => {
    const transport = createSyncFake();
    await createSyncedDevice(transport, {
      Reason: [createReason({ futureField: "a".repeat(140_000) }), reason],
    });
    expect(await listServerRecords(transport)).toMatchObject([
      { id: reason.id },
    ]);
  });

  test("quarantines an oversized record", async () => {
    const transport = createSyncFake();
    const device = await createSyncedDevice(transport, {
      Reason: [createReason({ futureField: "a".repeat(140_000) }), reason],
    });
    expect(await countQuarantined(device)).toBe(1);
  });
});

describe("pulling", () => {
  test("resumes after the last committed page", async () => {
    const transport = createSyncFake({ pageSize: 1 });
    await createSyncedDevice(transport, { Reason: [reason, createReason()] });
    const device = await createDevice(transport);
    const getRecords = jest
      .fn()
      .mockImplementationOnce(transport.getRecords)
      .mockRejectedValue(new SyncError("timeout"));
    await device.sync({ transport: { getRecords } }).catch(() => {});
    const firstPage = await getRecords.mock.results[0].value;
    expect(
      await device.session.database.runExclusive(readCheckpoint),
    ).toMatchObject({ cursor: firstPage.cursor });
    expect(await device.readRows()).toMatchObject([{ id: reason.id }]);
  });

  test("writes nothing after the session is aborted", async () => {
    const { transport } = await createPair();
    const device = await createDevice(transport);
    const controller = new AbortController();
    const getRecords = (request) =>
      transport.getRecords(request).finally(() => controller.abort());
    await expect(
      device.sync({ transport: { getRecords }, signal: controller.signal }),
    ).rejects.toThrow("aborted");
    expect(await device.readRows()).toEqual([]);
  });

  test("applies the records beside an unreadable one", async () => {
    const transport = createSyncFake();
    const corrupted = createReason();
    await createSyncedDevice(transport, { Reason: [corrupted, reason] });
    const device = await createSyncedDevice(
      corruptRecord(transport, corrupted.id),
      {},
    );
    expect(await device.readRows()).toMatchObject([{ id: reason.id }]);
  });

  test("quarantines an unreadable record", async () => {
    const transport = createSyncFake();
    const corrupted = createReason();
    await createSyncedDevice(transport, { Reason: [corrupted, reason] });
    const device = await createSyncedDevice(
      corruptRecord(transport, corrupted.id),
      {},
    );
    expect(await countQuarantined(device)).toBe(1);
  });

  test("a readable later version ends a quarantine", async () => {
    const { transport, first } = await createPair();
    const device = await createSyncedDevice(
      corruptRecord(transport, reason.id),
      {},
    );
    await editReason(first, "Edited");
    await first.sync();
    await device.sync({ transport });
    expect(await countQuarantined(device)).toBe(0);
  });

  test("a quarantined record is applied once the app can read it", async () => {
    const { transport } = await createPair();
    const [envelope] = await listServerRecords(transport);
    const device = await createDevice(transport);
    await device.session.database.runExclusive((connection) =>
      addToQuarantine(connection, [{ id: reason.id, envelope }]),
    );
    await retryQuarantinedRecords(device.session);
    expect(await device.readRecord(reason.id)).toEqual(reason);
  });
});

describe("after the server loses data", () => {
  test("a 404 makes the device push everything again", async () => {
    const { second } = await createPair();
    const emptyTransport = createSyncFake();
    await second.sync({ transport: emptyTransport });
    expect(await listServerRecords(emptyTransport)).toMatchObject([
      { id: reason.id },
    ]);
  });

  test("a new epoch makes the device pull from the start", async () => {
    setClock("09:00");
    const restoredTransport = createSyncFake({ epoch: 2 });
    await createSyncedDevice(restoredTransport, { Reason: [createReason()] });
    setClock("10:00");
    const { second } = await createPair();
    await second.sync({ transport: restoredTransport });
    expect(await second.readRows()).toHaveLength(2);
  });

  test("a new epoch makes the device push what the server lacks", async () => {
    setClock("09:00");
    const restoredTransport = createSyncFake({ epoch: 2 });
    await createSyncedDevice(restoredTransport, { Reason: [createReason()] });
    setClock("10:00");
    const { second } = await createPair();
    await second.sync({ transport: restoredTransport });
    expect(await listServerRecords(restoredTransport)).toHaveLength(2);
  });
});

test("after the synced copy is deleted, a device gets 410 and uploads nothing", async () => {
  const { transport, second } = await createPair();
  await editReason(second, "Edited offline");
  await transport.deleteAll({ token: TEST_KEYS.token });
  const putRecords = jest.spyOn(transport, "putRecords");
  await expect(second.sync()).rejects.toMatchObject({ status: 410 });
  expect(putRecords).not.toHaveBeenCalled();
});

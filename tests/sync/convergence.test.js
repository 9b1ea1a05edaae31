import fc from "fast-check";
import { SyncError } from "../../client/sync/errors";
import { createSyncFake } from "../../dev/sync.fake";
import { createReason } from "../support/factories";
import { createDevice } from "../support/syncDevices";

const SEED = 20270120;
const START_TIME = Date.parse("2027-01-20T12:00:00Z");
const DAY_MS = 86_400_000;
const REASONS = Array.from({ length: 3 }, () => createReason());

const deviceIndex = fc.nat(2);
const edit = fc.record({
  reasonIndex: fc.nat(REASONS.length - 1),
  isDeletion: fc.boolean(),
});
// "restart" aborts the session after the server has answered, as a killed app does.
const fault = fc.constantFrom("none", "lostRequest", "lostResponse", "restart");
const step = fc.record({
  deviceIndex,
  elapsedMs: fc.constantFrom(0, 1, 60_000),
  action: fc.oneof(
    fc.record({ edit }),
    fc.record({
      fault,
      faultyRequestIndex: fc.nat(3),
      editDuringPush: fc.option(edit, { freq: 2 }),
      deviceSyncingDuringPush: fc.option(deviceIndex, { freq: 2 }),
    }),
  ),
});
const clockSkewsMs = fc.array(fc.constantFrom(-DAY_MS, -1, 0, DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

const isLaterRow = (row, otherRow) =>
  row.updatedAt > otherRow.updatedAt ||
  (row.updatedAt === otherRow.updatedAt && row.revision > otherRow.revision);

const createSimulation = async (skewsMs) => {
  const server = createSyncFake({ pageSize: 2 });
  const devices = await Promise.all(skewsMs.map(() => createDevice(server)));
  const winningRows = new Map();
  const now = jest.spyOn(Date, "now").mockReturnValue(START_TIME);
  let time = START_TIME;
  let editCount = 0;

  const applyEdit = async (index, { reasonIndex, isDeletion }) => {
    const device = devices[index];
    const reason = { ...REASONS[reasonIndex], text: `Edit ${editCount++}` };
    now.mockReturnValue(time + skewsMs[index]);
    await (isDeletion
      ? device.deleteRecord("Reason", reason.id)
      : device.saveRecords("Reason", [reason]));
    now.mockReturnValue(time);
    const row = (await device.readRows()).find(({ id }) => id === reason.id);
    const winningRow = winningRows.get(row.id);
    if (!winningRow || isLaterRow(row, winningRow)) {
      winningRows.set(row.id, row);
    }
  };

  const runFaultySync = async (index, action) => {
    const controller = new AbortController();
    let requestCount = 0;
    let hasPushed = false;

    const injectFault = (sendRequest) => async (request) => {
      const isFaulty = requestCount++ === action.faultyRequestIndex;
      if (isFaulty && action.fault === "lostRequest") {
        throw new SyncError("unreachable");
      }
      const response = await sendRequest(request);
      if (isFaulty && action.fault === "lostResponse") {
        throw new SyncError("timeout");
      }
      if (isFaulty && action.fault === "restart") {
        controller.abort();
      }
      return response;
    };

    const putRecords = async (request) => {
      if (!hasPushed && action.editDuringPush) {
        await applyEdit(index, action.editDuringPush);
      }
      if (
        !hasPushed &&
        ![null, index].includes(action.deviceSyncingDuringPush)
      ) {
        await devices[action.deviceSyncingDuringPush].sync();
      }
      hasPushed = true;
      await server.putRecords(request);
    };

    const transport = {
      getRecords: injectFault(server.getRecords),
      putRecords: injectFault(putRecords),
    };
    await devices[index]
      .sync({ transport, signal: controller.signal })
      .catch((error) => {
        if (!(error instanceof SyncError) && !controller.signal.aborted) {
          throw error;
        }
      });
  };

  const runStep = ({ deviceIndex: index, elapsedMs, action }) => {
    time += elapsedMs;
    return action.edit
      ? applyEdit(index, action.edit)
      : runFaultySync(index, action);
  };

  const listWinningRows = () =>
    [...winningRows.keys()].sort().map((id) => winningRows.get(id));

  return { devices, runStep, listWinningRows };
};

afterEach(() => jest.restoreAllMocks());

test("three devices converge on the winning edit of every record", async () => {
  const steps = fc.array(step, { minLength: 10, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(clockSkewsMs, steps, async (skewsMs, scenario) => {
      const { devices, runStep, listWinningRows } =
        await createSimulation(skewsMs);
      for (const scenarioStep of scenario) {
        await runStep(scenarioStep);
      }
      for (const device of [...devices, ...devices]) {
        await device.sync();
      }
      for (const device of devices) {
        expect(await device.readRows()).toEqual(listWinningRows());
        await device.close();
      }
    }),
    { seed: SEED, numRuns: 60 },
  );
});

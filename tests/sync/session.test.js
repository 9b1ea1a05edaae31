import { createSyncFake } from "../../dev/sync.fake";
import { createReason } from "../support/factories";
import { createDevice, createSyncedDevice } from "../support/syncDevices";

/** Makes each clock reading one time slice later, and returns a spy on the yields that follow. */
const simulateSlowCpu = () => {
  let time = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (time += 12));
  return jest.spyOn(globalThis, "setTimeout");
};

const createReasons = () => Array.from({ length: 5 }, () => createReason());

afterEach(() => jest.restoreAllMocks());

test("encryption yields to the event loop after each time slice", async () => {
  const device = await createSyncedDevice(createSyncFake(), {
    Reason: [createReason()],
  });
  await device.saveRecords("Reason", createReasons());
  const yieldSpy = simulateSlowCpu();
  await device.sync();
  expect(yieldSpy).toHaveBeenCalledTimes(5);
});

test("decryption yields to the event loop after each time slice", async () => {
  const transport = createSyncFake();
  await createSyncedDevice(transport, { Reason: createReasons() });
  const device = await createDevice(transport);
  const yieldSpy = simulateSlowCpu();
  await device.sync();
  expect(yieldSpy).toHaveBeenCalledTimes(5);
});

import { INITIAL_QUEUE_STATE } from "../../client/storage/syncQueue";
import { getRetryDelayMs } from "../../client/sync/backoff";
import { createStatusError, SyncError } from "../../client/sync/errors";
import { createScheduler } from "../../client/sync/scheduler";

const setUpScheduler = (task, queueState) => {
  const runTask = jest.fn(task);
  const controller = new AbortController();
  const scheduler = createScheduler({
    runTask,
    initialQueueState: { ...INITIAL_QUEUE_STATE, ...queueState },
    signal: controller.signal,
  });
  return { runTask, controller, scheduler };
};

const createFailingTask = (error) => () => Promise.reject(error);

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("the retry delay doubles up to a cap", () => {
  expect([1, 2, 3, 8, 2000].map((count) => getRetryDelayMs(count))).toEqual([
    2000, 4000, 8000, 150_000, 150_000,
  ]);
});

test("the retry delay is jittered", () => {
  Math.random.mockReturnValue(0.5);
  expect(getRetryDelayMs(1)).toBe(3000);
});

test("requests in quick succession run once", async () => {
  const { runTask, scheduler } = setUpScheduler(async () => {});
  scheduler.runAfter(1000);
  await jest.advanceTimersByTimeAsync(900);
  scheduler.runAfter(1000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test("a request during a run starts after that run", async () => {
  const startTimes = [];
  const { scheduler } = setUpScheduler(() => {
    startTimes.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, 5000));
  });
  scheduler.runNow();
  scheduler.runNow();
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(startTimes.map((time) => Math.round(time / 1000))).toEqual([0, 5]);
});

test("a failure is retried with backoff", async () => {
  const startTimes = [];
  const { scheduler } = setUpScheduler(async () => {
    startTimes.push(Date.now());
    throw createStatusError(503);
  });
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(startTimes).toEqual([0, 2000, 6000, 14_000]);
});

test("Retry-After is respected on resume and after a write", async () => {
  const { runTask, scheduler } = setUpScheduler(
    createFailingTask(createStatusError(429, 60_000)),
  );
  await scheduler.runNow();
  scheduler.runOnConnection();
  scheduler.runAfter(1000);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test("a reconnection skips the backoff of a connection error", async () => {
  const { runTask, scheduler } = setUpScheduler(
    createFailingTask(new SyncError("unreachable")),
  );
  await scheduler.runNow();
  scheduler.runOnConnection();
  expect(runTask).toHaveBeenCalledTimes(2);
});

test("a stored attempt time from a clock that was far ahead waits one hour at most", async () => {
  const { runTask, scheduler } = setUpScheduler(async () => {}, {
    lastError: "server",
    nextAttemptAt: Date.parse("2030-01-01"),
  });
  scheduler.runOnConnection();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test("an abort cancels the retry", async () => {
  const { runTask, controller, scheduler } = setUpScheduler(
    createFailingTask(createStatusError(503)),
  );
  await scheduler.runNow();
  controller.abort();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(runTask).toHaveBeenCalledTimes(1);
});

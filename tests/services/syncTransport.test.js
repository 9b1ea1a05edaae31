import { addNetworkStateListener } from "expo-network";
import { createSyncTransport } from "../../client/services/syncTransport";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

const token = "ab".repeat(32);
const transport = createSyncTransport("https://sync.example/");
const originalFetch = Object.getOwnPropertyDescriptor(globalThis, "fetch");

const installFetch = (implementation) =>
  Object.defineProperty(globalThis, "fetch", {
    configurable: true,
    value: jest.fn(implementation),
  });

const mockResponse = (status, { body = "", headers } = {}) =>
  installFetch(async () => ({
    status,
    headers: new Headers(headers),
    text: async () => body,
  }));

const stallResponseBody = () =>
  installFetch(async (_url, { signal }) => ({
    status: 200,
    text: () =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", () => reject(new Error("Aborted"))),
      ),
  }));

afterEach(() => {
  jest.useRealTimers();
  Object.defineProperty(globalThis, "fetch", originalFetch);
});

test.each([undefined, "", "http://sync.example"])(
  "sync is not available with the address %j",
  (serverUrl) => {
    expect(createSyncTransport(serverUrl).isAvailable).toBe(false);
  },
);

test("putRecords sends JSON with the bearer token and no cookies", async () => {
  mockResponse(204);
  await transport.putRecords({ token, records: [{ id: "1" }] });
  expect(fetch).toHaveBeenCalledWith("https://sync.example/sync/records", {
    method: "PUT",
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": "application/json",
    },
    body: '{"records":[{"id":"1"}]}',
    credentials: "omit",
    signal: expect.any(AbortSignal),
  });
});

test("the timeout of 10 s covers the response body", async () => {
  jest.useFakeTimers();
  stallResponseBody();
  const onError = jest.fn();
  transport.getRecords({ token, since: 0 }).catch(onError);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls).toMatchObject([[{ reason: "timeout" }]]);
});

test("the caller's signal aborts the request", async () => {
  stallResponseBody();
  const controller = new AbortController();
  const request = transport.deleteAll({ token, signal: controller.signal });
  await Promise.resolve();
  controller.abort();
  await expect(request).rejects.toThrow("Sync was aborted");
});

test("a network failure has the reason unreachable", async () => {
  installFetch(() => Promise.reject(new TypeError("Network request failed")));
  await expect(transport.deleteAll({ token })).rejects.toMatchObject({
    reason: "unreachable",
  });
});

test("Retry-After is converted to milliseconds", async () => {
  mockResponse(429, { headers: { "Retry-After": "30" } });
  await expect(transport.deleteAll({ token })).rejects.toMatchObject({
    retryAfterMs: 30_000,
  });
});

test.each(["getRecords", "putRecords", "deleteAll"])(
  "%s rejects a proxy's HTML page with status 200",
  async (method) => {
    mockResponse(200, { body: "<html>Sign in</html>" });
    await expect(
      transport[method]({ token, since: 0, records: [] }),
    ).rejects.toMatchObject({ reason: "server" });
  },
);

test("the reconnect listener runs only for a connected state", () => {
  const listener = jest.fn();
  transport.subscribeToReconnect(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  emitNetworkState({ isConnected: false });
  emitNetworkState({ isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});

test("unsubscribing removes the network listener", () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValueOnce({ remove });
  transport.subscribeToReconnect(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

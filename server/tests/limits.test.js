import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createClient,
  createPayload,
  createRecord,
  createRecords,
} from "./support/syncClient.js";
import { startTestServer } from "./support/testServer.js";

const startServer = async (context, environment) => {
  const server = await startTestServer(environment);
  context.after(server.stop);
  return server;
};

const createInstallFrom = async (server, forwardedFor) =>
  (
    await createClient(server)
      .putRecords([])
      .set("X-Forwarded-For", forwardedFor)
  ).status;

test("a batch over the quota is refused whole", async (context) => {
  const client = createClient(
    await startServer(context, { INSTALL_QUOTA_BYTES: "2000" }),
  );
  await client
    .putRecords(createRecords(2, { payload: createPayload(900) }))
    .expect(413);
  assert.deepEqual((await client.getRecords()).body.records, []);
});

test("a replaced record frees its share of the quota", async (context) => {
  const client = createClient(
    await startServer(context, { INSTALL_QUOTA_BYTES: "2000" }),
  );
  const record = createRecord({ payload: createPayload(1500) });
  await client.putRecords([record]).expect(204);
  assert.equal(
    (await client.putRecords([{ ...record, updatedAt: 2000 }])).status,
    204,
  );
});

test("an install over its request limit gets 429 with Retry-After", async (context) => {
  const client = createClient(
    await startServer(context, { INSTALL_REQUESTS_PER_MINUTE: "1" }),
  );
  await client.putRecords([]).expect(204);
  const response = await client.getRecords().expect(429);
  assert.match(response.headers["retry-after"], /^\d+$/);
});

test("one install's requests do not limit another", async (context) => {
  const server = await startServer(context, {
    INSTALL_REQUESTS_PER_MINUTE: "1",
  });
  await createClient(server).putRecords([]).expect(204);
  assert.equal((await createClient(server).putRecords([])).status, 204);
});

test("an existing install writes after its address reaches the new-install limit", async (context) => {
  const server = await startServer(context, {
    NEW_INSTALLS_PER_ADDRESS_PER_HOUR: "1",
  });
  const client = createClient(server);
  await client.putRecords([]).expect(204);
  await createClient(server).putRecords([]).expect(429);
  assert.equal((await client.putRecords(createRecords(1))).status, 204);
});

test("behind a proxy, the new-install limit follows the address that the proxy appended", async (context) => {
  const server = await startServer(context, {
    NEW_INSTALLS_PER_ADDRESS_PER_HOUR: "1",
    TRUSTED_PROXY_COUNT: "1",
  });
  const statuses = [
    await createInstallFrom(server, "192.0.2.1"),
    await createInstallFrom(server, "192.0.2.2"),
    await createInstallFrom(server, "192.0.2.3, 192.0.2.1"),
  ];
  assert.deepEqual(statuses, [204, 204, 429]);
});

import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { createClient, createRecord } from "./support/syncClient.js";
import { queryDatabase } from "./support/testDatabase.js";
import { startTestServer } from "./support/testServer.js";

const storeOneRecord = async () => {
  const server = await startTestServer();
  const client = createClient(server);
  const record = createRecord();
  await client.putRecords([record]).expect(204);
  return { server, client, record };
};

test("the installs table holds the token's SHA-256 and counters only", async (context) => {
  const { server, client } = await storeOneRecord();
  context.after(server.stop);
  const [{ last_timestamp, ...install }] = await queryDatabase(
    server.databaseUrl,
    "SELECT * FROM installs",
  );
  assert.deepEqual(install, {
    id: "1",
    token_hash: createHash("sha256").update(client.token).digest(),
    byte_count: "264",
    revoked: false,
  });
});

test("the records table holds the envelope fields and the payload only", async (context) => {
  const { server } = await storeOneRecord();
  context.after(server.stop);
  const [row] = await queryDatabase(
    server.databaseUrl,
    "SELECT * FROM records",
  );
  assert.deepEqual(Object.keys(row), [
    "install_id",
    "id",
    "updated_at",
    "revision",
    "server_timestamp",
    "deleted",
    "payload",
  ]);
});

test("logs hold no token, payload or address, even for a rejected body", async () => {
  const { server, client, record } = await storeOneRecord();
  await client
    .sendRequest("put", "/sync/records")
    .type("json")
    .send(`{"payload":"${record.payload}"`)
    .expect(400);
  await server.stop();
  const log = server.logLines.join("\n");
  assert.match(log, /"statusCode":400/);
  assert.deepEqual(
    [client.token, record.payload, "127.0.0.1"].filter((value) =>
      log.includes(value),
    ),
    [],
  );
});

import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  createClient,
  createRecord,
  createRecords,
} from "./support/syncClient.js";
import { queryDatabase } from "./support/testDatabase.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
after(server.stop);

const createDeletedInstall = async (records = createRecords(1)) => {
  const client = createClient(server);
  await client.putRecords(records).expect(204);
  await client.deleteAll().expect(204);
  return client;
};

test("DELETE erases the rows", async () => {
  const record = createRecord();
  await createDeletedInstall([record]);
  assert.deepEqual(
    await queryDatabase(
      server.databaseUrl,
      "SELECT id FROM records WHERE id = $1",
      [record.id],
    ),
    [],
  );
});

test("GET after DELETE returns 410", async () => {
  const client = await createDeletedInstall();
  assert.equal((await client.getRecords()).status, 410);
});

test("PUT after DELETE returns 410", async () => {
  const client = await createDeletedInstall();
  assert.equal((await client.putRecords(createRecords(1))).status, 410);
});

test("DELETE is idempotent", async () => {
  const client = await createDeletedInstall();
  assert.equal((await client.deleteAll()).status, 204);
});

test("DELETE revokes a token that has stored nothing yet", async () => {
  const client = createClient(server);
  await client.deleteAll().expect(204);
  assert.equal((await client.putRecords(createRecords(1))).status, 410);
});

test("DELETE leaves another token's records", async () => {
  const client = createClient(server);
  const records = createRecords(2);
  await client.putRecords(records);
  await createDeletedInstall(records);
  assert.deepEqual((await client.getRecords()).body.records, records);
});

import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  createClient,
  createPayload,
  createRecord,
  createRecords,
} from "./support/syncClient.js";
import { startTestServer } from "./support/testServer.js";

const LOW_REVISION = "0fffffff-0000-4000-8000-000000000000";
const HIGH_REVISION = "a0000000-0000-4000-8000-000000000000";

const server = await startTestServer({ SYNC_EPOCH: "7" });
after(server.stop);

/** Sends each batch in turn for a new token, and returns the stored records. */
const storeBatches = async (...batches) => {
  const client = createClient(server);
  for (const records of batches) {
    await client.putRecords(records).expect(204);
  }
  return (await client.getRecords()).body.records;
};

test("GET returns the records of a PUT unchanged and in order", async () => {
  const records = createRecords(20);
  assert.deepEqual(await storeBatches(records), records);
});

test("an empty PUT creates the install", async () => {
  assert.deepEqual(await storeBatches([]), []);
});

test("the later updatedAt replaces the stored record", async () => {
  const record = createRecord();
  const tombstone = createRecord({
    id: record.id,
    updatedAt: 1001,
    deleted: true,
  });
  assert.deepEqual(await storeBatches([record], [tombstone]), [tombstone]);
});

test("an earlier updatedAt changes nothing", async () => {
  const record = createRecord();
  assert.deepEqual(
    await storeBatches(
      [record],
      [createRecord({ id: record.id, updatedAt: 999 })],
    ),
    [record],
  );
});

test("the greater revision wins a tie", async () => {
  const record = createRecord({ revision: LOW_REVISION });
  const winner = createRecord({ id: record.id, revision: HIGH_REVISION });
  assert.deepEqual(await storeBatches([record], [winner], [record]), [winner]);
});

test("the latest of several versions in one batch is stored", async () => {
  const winner = createRecord({ updatedAt: 2000 });
  assert.deepEqual(
    await storeBatches([winner, createRecord({ id: winner.id })]),
    [winner],
  );
});

test("a replayed record is not sent to readers again", async () => {
  const client = createClient(server);
  const records = createRecords(1);
  await client.putRecords(records);
  const { cursor } = (await client.getRecords()).body;
  await client.putRecords(records);
  assert.deepEqual((await client.getRecords(cursor)).body, {
    records: [],
    cursor,
    hasNextPage: false,
    epoch: 7,
  });
});

test("an old edit that is uploaded late reaches a reader that has already pulled", async () => {
  const client = createClient(server);
  await client.putRecords(createRecords(1, { updatedAt: Date.now() }));
  const { cursor } = (await client.getRecords()).body;
  const lateRecords = createRecords(1, { updatedAt: 5 });
  await client.putRecords(lateRecords);
  assert.deepEqual((await client.getRecords(cursor)).body.records, lateRecords);
});

test("a page holds at most 500 records", async () => {
  const client = createClient(server);
  await client.putRecords(createRecords(500));
  await client.putRecords(createRecords(1));
  const firstPage = (await client.getRecords()).body;
  const secondPage = (await client.getRecords(firstPage.cursor)).body;
  assert.deepEqual(
    [firstPage, secondPage].map(({ records, hasNextPage }) => [
      records.length,
      hasNextPage,
    ]),
    [
      [500, true],
      [1, false],
    ],
  );
});

test("a page holds at most 512 KB of payloads", async () => {
  const records = await storeBatches(
    createRecords(5, { payload: createPayload(128 * 1024) }),
  );
  assert.equal(records.length, 4);
});

test("one token never reads another's record with the same id", async () => {
  const record = createRecord();
  await storeBatches([
    createRecord({ id: record.id, updatedAt: 9000 }),
    createRecord(),
  ]);
  assert.deepEqual(await storeBatches([record]), [record]);
});

test("GET with an unknown token returns 404", async () => {
  assert.equal((await createClient(server).getRecords()).status, 404);
});

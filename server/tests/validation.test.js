import assert from "node:assert/strict";
import { after, test } from "node:test";
import request from "supertest";
import {
  createClient,
  createPayload,
  createRecord,
  createRecords,
} from "./support/syncClient.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
after(server.stop);

const getError = ({ status, body }) => [status, body.error.message];

const INVALID_FIELDS = [
  [{ id: "1'; DROP TABLE records" }, "records.1.id must be a lower-case UUID"],
  [
    { revision: "A0000000-0000-4000-8000-000000000000" },
    "records.1.revision must be a lower-case UUID",
  ],
  [
    { updatedAt: 1.5 },
    "records.1.updatedAt must be a non-negative integer of milliseconds",
  ],
  [{ deleted: undefined }, "records.1.deleted must be a boolean"],
  [{ payload: "not base64" }, "records.1.payload must be padded base64"],
];

for (const [fields, expectedMessage] of INVALID_FIELDS) {
  test(`PUT returns 400 when ${expectedMessage}`, async () => {
    const response = await createClient(server).putRecords([
      createRecord(),
      createRecord(fields),
    ]);
    assert.deepEqual(getError(response), [400, expectedMessage]);
  });
}

test("a batch with an invalid record stores nothing", async () => {
  const client = createClient(server);
  await client.putRecords([]);
  await client.putRecords([createRecord(), createRecord({ id: "" })]);
  assert.deepEqual((await client.getRecords()).body.records, []);
});

test("truncated JSON returns 400", async () => {
  const response = await createClient(server)
    .sendRequest("put", "/sync/records")
    .type("json")
    .send('{"records":[');
  assert.deepEqual(getError(response), [
    400,
    "The body is not valid UTF-8 JSON",
  ]);
});

test("a body of another content type returns 400", async () => {
  const response = await createClient(server)
    .sendRequest("put", "/sync/records")
    .type("text")
    .send("{}");
  assert.deepEqual(getError(response), [
    400,
    "body must be a JSON object, sent as application/json",
  ]);
});

test("an unreadable cursor returns 400", async () => {
  assert.deepEqual(
    getError(await createClient(server).getRecords("yesterday")),
    [400, "since must be 0 or an earlier cursor"],
  );
});

test("501 records return 413", async () => {
  const response = await createClient(server).putRecords(createRecords(501));
  assert.deepEqual(getError(response), [
    413,
    "records has 501 items; the limit is 500",
  ]);
});

test("a payload over 128 KB returns 413", async () => {
  const response = await createClient(server).putRecords(
    createRecords(1, { payload: createPayload(128 * 1024 + 1) }),
  );
  assert.deepEqual(getError(response), [
    413,
    "records.0.payload exceeds 131072 bytes",
  ]);
});

test("a body over 1 MB returns 413", async () => {
  const response = await createClient(server).putRecords(
    createRecords(8, { payload: createPayload(100_000) }),
  );
  assert.deepEqual(getError(response), [413, "The body exceeds 1048576 bytes"]);
});

test("a missing token returns 401", async () => {
  assert.equal(
    (await request(server.url).get("/sync/records?since=0")).status,
    401,
  );
});

test("a malformed token returns 401", async () => {
  assert.equal((await createClient(server, "abc").getRecords()).status, 401);
});

test("an unknown route is not reported as an unknown token", async () => {
  const response = await createClient(server).sendRequest("get", "/sync/other");
  assert.deepEqual(getError(response), [
    400,
    "The method and path match no route",
  ]);
});

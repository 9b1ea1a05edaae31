import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createClient,
  createRecords,
  createToken,
} from "./support/syncClient.js";
import { createTestDatabase } from "./support/testDatabase.js";
import { spawnServer } from "./support/testServer.js";

const WRITER_COUNT = 8;
const BATCHES_PER_WRITER = 15;
const RECORDS_PER_BATCH = 10;

const writeBatches = async (client) => {
  for (let index = 0; index < BATCHES_PER_WRITER; index++) {
    await client.putRecords(createRecords(RECORDS_PER_BATCH)).expect(204);
  }
};

/** Follows the cursor until a read that began after `writesPromise` settled finds no next page. */
const readDuringWrites = async (client, writesPromise) => {
  let hasWritingEnded = false;
  Promise.allSettled([writesPromise]).then(() => (hasWritingEnded = true));
  const ids = new Set();
  let page = { cursor: 0 };
  let isLastRead = false;
  while (!isLastRead || page.hasNextPage) {
    isLastRead = hasWritingEnded;
    page = (await client.getRecords(page.cursor).expect(200)).body;
    page.records.forEach(({ id }) => ids.add(id));
  }
  return ids;
};

test("concurrent PUT calls through two processes never make a reader skip a record", async (context) => {
  const { databaseUrl, drop } = await createTestDatabase();
  const environment = {
    DATABASE_URL: databaseUrl,
    INSTALL_REQUESTS_PER_MINUTE: "100000",
  };
  const servers = await Promise.all([
    spawnServer(environment),
    spawnServer(environment),
  ]);
  context.after(() =>
    Promise.all(servers.map((server) => server.stop())).then(drop),
  );
  const token = createToken();
  const clients = servers.map((server) => createClient(server, token));
  await clients[0].putRecords([]);

  const writesPromise = Promise.all(
    Array.from({ length: WRITER_COUNT }, (_, index) =>
      writeBatches(clients[index % 2]),
    ),
  );
  const [ids] = await Promise.all([
    readDuringWrites(clients[0], writesPromise),
    writesPromise,
  ]);

  assert.equal(ids.size, 1200);
});

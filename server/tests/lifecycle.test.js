import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import { tmpdir } from "node:os";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import request from "supertest";
import { startDatabaseProxy } from "./support/databaseProxy.js";
import {
  createClient,
  createRecords,
  createToken,
} from "./support/syncClient.js";
import { createTestDatabase } from "./support/testDatabase.js";
import {
  SERVER_ENTRY_PATH,
  spawnServer,
  startTestServer,
} from "./support/testServer.js";

const POLL_INTERVAL_MS = 10;

const runServer = (env) => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY_PATH], {
    env,
    cwd: tmpdir(),
    encoding: "utf8",
  });
  return { status, stderr };
};

const startServerBehindProxy = async (context) => {
  const { databaseUrl, drop } = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await spawnServer({ DATABASE_URL: proxy.databaseUrl });
  context.after(() => server.stop().then(proxy.stop).then(drop));
  return { server, proxy };
};

test("without DATABASE_URL the server exits with one line", () => {
  assert.deepEqual(runServer({}), {
    status: 1,
    stderr:
      "Cannot start the sync server: DATABASE_URL must be set to a PostgreSQL address, such as postgres://user:password@localhost:5432/morrow\n",
  });
});

test("an invalid setting is named", () => {
  const { stderr } = runServer({
    DATABASE_URL: "postgres://localhost/morrow",
    PORT: "http",
  });
  assert.equal(
    stderr,
    "Cannot start the sync server: PORT must be an integer from 0 to 65535\n",
  );
});

test("the health check returns 503 while the database is down", async (context) => {
  const { server, proxy } = await startServerBehindProxy(context);
  await request(server.url).get("/health").expect(200);
  await proxy.stop();
  assert.equal((await request(server.url).get("/health")).status, 503);
});

test("the server stores records again after a database restart", async (context) => {
  const { server, proxy } = await startServerBehindProxy(context);
  const client = createClient(server);
  await client.putRecords(createRecords(1)).expect(204);
  await proxy.stop();
  await client.putRecords(createRecords(1)).expect(503);
  await proxy.start();
  await client.putRecords(createRecords(1)).expect(204);
  assert.equal((await client.getRecords()).body.records.length, 2);
});

test("a request in flight completes during shutdown", async () => {
  const server = await startTestServer();
  const putRequest = http.request(`${server.url}/sync/records`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${createToken()}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(putRequest, "continue");
  const exitPromise = server.stop();
  while (!server.logLines.some((line) => line.includes("Shutting down"))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  const [response] = await once(
    putRequest.end(JSON.stringify({ records: createRecords(1) })),
    "response",
  );
  response.resume();
  assert.deepEqual([response.statusCode, await exitPromise], [204, 0]);
});

// The files beside this test were written by a released version. They never change.
import fs from "node:fs";
import path from "node:path";
import { parseExportFile } from "../../client/domain/exportParser";
import { RECORD_TYPES } from "../../client/domain/schemas";
import { createDatabase } from "../../client/storage/database";
import { readRecords } from "../../client/storage/recordReads";
import { openSqliteConnection } from "../support/sqliteConnection";

const EXPECTED_RECORDS = {
  Profile: { runStartDate: "2027-01-10", costPerDrink: 5 },
  DrinkDay: { date: "2027-01-15", resetStreak: true, note: "A toast" },
  Reason: { text: "Clear mornings" },
  Urge: { intensity: 6, triggers: ["Stress"], helped: ["breathing"] },
  Plan: {
    title: "Dinner",
    ifThen: [{ if: "they order a round", then: "I pick my own" }],
  },
  JournalEntry: { text: "Café at dawn 🌅", tags: ["sleep"] },
};

const readFormatFile = (fileName) =>
  fs.readFileSync(path.join(__dirname, fileName));

test.each(RECORD_TYPES)(
  "a version 1 database opens with its %s",
  async (type) => {
    const connection = await openSqliteConnection();
    await connection.execAsync(readFormatFile("database-v1.sql").toString());
    await createDatabase(connection);
    expect(await readRecords(connection, type)).toMatchObject([
      EXPECTED_RECORDS[type],
    ]);
  },
);

test("a version 1 export gives every record", async () => {
  const { versions } = await parseExportFile(
    new Uint8Array(readFormatFile("export-v1.json")),
    async () => {},
  );
  expect(
    Object.fromEntries(versions.map(({ type, record }) => [type, record])),
  ).toMatchObject(EXPECTED_RECORDS);
});

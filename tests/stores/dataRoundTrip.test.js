import fc from "fast-check";
import { stopApp } from "../../client/stores/appStore";
import { deleteAllData } from "../../client/stores/dataDeletion";
import { exportAllData } from "../../client/stores/dataExport";
import { applyRestore, previewRestore } from "../../client/stores/dataRestore";
import { runQuery } from "../../client/stores/recordStore";
import { createPickedFile } from "../support/dataFiles";
import {
  createDrinkDay,
  createJournalEntry,
  createPlan,
  createProfile,
  createReason,
  createUrge,
} from "../support/factories";
import { setUpStores } from "../support/testServices";

const FRAGMENTS = [
  "👨‍👩‍👧",
  "бабушка",
  "日本語",
  "مرحبا",
  '"',
  "'",
  "\\",
  "\n",
  "\r\n",
  "\0",
  "\ud83d",
  "\uFFFD",
  "=SUM(A1)",
  "+1",
  "-1",
  "@a",
  "%_",
  ",",
];

const text = fc
  .array(
    fc.oneof(
      fc.constantFrom(...FRAGMENTS),
      fc.string({ unit: "binary", maxLength: 4 }),
    ),
    { minLength: 1, maxLength: 5 },
  )
  .map((fragments) => fragments.join(""))
  .filter((value) => value.trim() !== "");

const texts = fc.array(text, { maxLength: 3 });

const createRecordArbitrary = (createRecord, fields) =>
  fc.array(fc.record(fields).map(createRecord), { maxLength: 4 });

const recordsByType = fc.record({
  Profile: fc
    .double({ min: 0.01, max: 1000, noNaN: true })
    .map((costPerDrink) => [createProfile({ costPerDrink })]),
  DrinkDay: createRecordArbitrary(createDrinkDay, {
    note: fc.option(text),
    resetStreak: fc.boolean(),
  }),
  Reason: createRecordArbitrary(createReason, { text, order: fc.nat() }),
  Urge: createRecordArbitrary(createUrge, { triggers: texts }),
  Plan: createRecordArbitrary(createPlan, {
    title: text,
    sayNoLines: texts,
    menu: fc.option(text),
    ifThen: fc.array(fc.record({ if: text, then: text }), { maxLength: 2 }),
  }),
  JournalEntry: createRecordArbitrary(createJournalEntry, {
    text,
    tags: texts,
  }),
});

const readRows = () =>
  runQuery((connection) =>
    connection.getAllAsync(
      "SELECT id, type, date, updated_at, search_text, body FROM records ORDER BY id",
    ),
  );

test("export, delete all and restore give back every record", async () => {
  await fc.assert(
    fc.asyncProperty(recordsByType, async (records) => {
      const { files } = await setUpStores({ records });
      const expectedRows = await readRows();
      await exportAllData();
      await deleteAllData();
      expect(await readRows()).toEqual([]);

      jest.setSystemTime(Date.now() + 1000);
      const file = createPickedFile(files.sharedFiles[0].text);
      await applyRestore(await previewRestore(file, () => {}), {
        onProgress: () => {},
      });
      expect(await readRows()).toEqual(expectedRows);
      stopApp();
    }),
    { seed: 20270120, numRuns: 40 },
  );
});

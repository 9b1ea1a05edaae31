import { parseExportFile } from "../../client/domain/exportParser";
import { PROFILE_ID } from "../../client/domain/schemas";
import { createExportDocument, createPickedFile } from "../support/dataFiles";
import {
  createJournalEntry,
  createProfile,
  createReason,
} from "../support/factories";

const ENTRY = createJournalEntry({ text: "Café\nбабушка 🌅" });
const DOCUMENT = createExportDocument({ journalEntries: [ENTRY] });
const TEXT = JSON.stringify(DOCUMENT, null, 2);

const parseBytes = (bytes) => parseExportFile(new Uint8Array(bytes), () => {});
const parseText = (text) => parseBytes(createPickedFile(text).bytes);
const parseFields = (fields) =>
  parseText(JSON.stringify(createExportDocument(fields)));

test.each([
  ["as exported", TEXT],
  ["with a byte-order mark", `\uFEFF${TEXT}`],
  ["with CRLF line ends", TEXT.replaceAll("\n", "\r\n")],
  ["minified", JSON.stringify(DOCUMENT)],
  [
    "with reordered keys",
    JSON.stringify(Object.fromEntries(Object.entries(DOCUMENT).reverse())),
  ],
])("a file %s gives the same record", async (_, text) => {
  const { versions } = await parseText(text);
  expect(versions[1]).toEqual({
    type: "JournalEntry",
    id: ENTRY.id,
    record: ENTRY,
    updatedAt: 1800093600000,
  });
});

test.each([
  ["an empty file", "", "empty"],
  ["a truncated export", TEXT.slice(0, 300), "truncated"],
  ["an export with a trailing comma", `${TEXT.slice(0, -1)},}`, "malformed"],
  ["another app's JSON", '{"habits":[]}', "foreign"],
  ["JSON null", "null", "foreign"],
  ["a CSV file", "Date,Mood\n2027-01-01,3", "foreign"],
  ["version 2", '{"format":"morrow-export","version":2}', "newerVersion"],
])("%s is rejected", async (_, text, code) => {
  await expect(parseText(text)).rejects.toMatchObject({ code });
});

test("a file cut inside a character is reported as truncated", async () => {
  const bytes = Buffer.from(TEXT);
  await expect(
    parseBytes(bytes.subarray(0, bytes.indexOf("🌅") + 2)),
  ).rejects.toMatchObject({ code: "truncated" });
});

test("a Latin-1 file is rejected instead of losing its accents", async () => {
  await expect(parseBytes(Buffer.from(TEXT, "latin1"))).rejects.toMatchObject({
    code: "encoding",
  });
});

test("a missing collection is named", async () => {
  await expect(
    parseText(JSON.stringify({ ...DOCUMENT, urges: undefined })),
  ).rejects.toMatchObject({
    code: "invalidSection",
    details: { field: "urges" },
  });
});

test.each([
  ["mood", { mood: 9 }],
  ["date", { date: "2027-02-30" }],
  ["updatedAt", { updatedAt: "yesterday" }],
])("an invalid %s names its record and field", async (field, fields) => {
  await expect(
    parseFields({ journalEntries: [ENTRY, createJournalEntry(fields)] }),
  ).rejects.toMatchObject({
    code: "invalidRecord",
    details: { type: "JournalEntry", index: 1, field },
  });
});

test("a start date before 1950 is rejected", async () => {
  await expect(
    parseFields({ profile: createProfile({ runStartDate: "0027-01-10" }) }),
  ).rejects.toMatchObject({ details: { field: "runStartDate" } });
});

test("a record cannot take the profile's id", async () => {
  await expect(
    parseFields({ reasons: [createReason({ id: PROFILE_ID })] }),
  ).rejects.toMatchObject({ code: "duplicateRecord" });
});

test("an unknown field is kept", async () => {
  const { versions } = await parseFields({
    reasons: [createReason({ isPinned: true })],
  });
  expect(versions[1].record.isPinned).toBe(true);
});

test("characters survive the boundaries between decoded batches", async () => {
  const text = "語".repeat(10_000);
  const journalEntries = Array.from({ length: 110 }, () =>
    createJournalEntry({ text }),
  );
  const { versions } = await parseFields({ journalEntries });
  expect(versions.filter(({ record }) => record.text === text)).toHaveLength(
    110,
  );
});

test("progress rises to 1 in batches", async () => {
  const reasons = Array.from({ length: 999 }, () => createReason());
  const { bytes } = createPickedFile(
    JSON.stringify(createExportDocument({ reasons })),
  );
  const percentages = [];
  await parseExportFile(bytes, (fraction) =>
    percentages.push(Math.round(fraction * 100)),
  );
  expect(percentages).toEqual([20, 60, 100]);
});

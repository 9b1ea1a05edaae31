import Papa from "papaparse";
import { createJournalCsv } from "../../client/domain/exportFormat";
import { createJournalEntry } from "../support/factories";

const readFirstRow = (fields) =>
  Papa.parse(createJournalCsv([createJournalEntry(fields)]), { header: true })
    .data[0];

test("the file has a byte-order mark, a header and CRLF line ends", () => {
  expect(
    createJournalCsv([createJournalEntry({ tags: ["sleep", "work"] })]),
  ).toBe(
    '\uFEFFDate,Written,Mood,Tags,Text\r\n2027-01-15,2027-01-10 09:00,3,"sleep, work",A quiet day',
  );
});

test("quotes, commas, newlines and other scripts stay in one cell", () => {
  const text = 'She said "no", then\nбабушка 🌅';
  expect(readFirstRow({ text }).Text).toBe(text);
});

test.each(["=1+1", "+44 20", "-5 today", "@sam", "=SUM(A1)\nsecond line"])(
  "the text %j is not a formula",
  (text) => {
    expect(readFirstRow({ text }).Text).toBe(`'${text}`);
  },
);

test("a tag is not a formula", () => {
  expect(readFirstRow({ tags: ["=A1"] }).Tags).toBe("'=A1");
});

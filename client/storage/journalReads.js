// A journal filter is `{ searchText, tag, start, end }`. Each field is optional, and `end` is exclusive.
import { listSearchTerms } from "../domain/journal";
import { getSum, groupItems } from "../domain/statistics";
import { getTagKey } from "../domain/text";
import { selectRecords } from "./recordReads";

/** Returns a Map from tag key to `{ tag, entryCount }` rows, because SQLite folds the case of ASCII only. */
const readTagSpellings = async (connection) =>
  groupItems(
    await connection.getAllAsync(
      "SELECT tag, entry_count AS entryCount FROM journal_tags ORDER BY entry_count DESC, tag",
    ),
    ({ tag }) => getTagKey(tag),
  );

/** Returns the most frequent spelling of each tag in use, most frequent tag first. */
export const readJournalTags = async (connection) =>
  [...(await readTagSpellings(connection)).values()]
    .map((rows) => ({
      tag: rows[0].tag,
      entryCount: getSum(rows.map((row) => row.entryCount)),
    }))
    .sort((first, second) => second.entryCount - first.entryCount)
    .map(({ tag }) => tag);

/** Returns the FROM and WHERE clauses that select the entries of a filter, and their parameters. */
const buildSource = async (
  connection,
  { searchText = "", tag = "", start, end },
) => {
  const conditions = ["type = 'JournalEntry'", "deleted = 0"];
  const parameters = [];
  const addCondition = (condition, ...values) => {
    conditions.push(condition);
    parameters.push(...values);
  };

  if (start) {
    addCondition("date >= ? AND date < ?", start, end);
  }
  // search_text includes the tags, so searching for `tag` rules out most rows within the index.
  for (const term of listSearchTerms(`${searchText} ${tag}`)) {
    addCondition("instr(search_text, ?) > 0", term);
  }
  if (tag) {
    const rows = (await readTagSpellings(connection)).get(getTagKey(tag)) ?? [];
    addCondition(
      `EXISTS (SELECT 1 FROM json_each(body, '$.tags')
               WHERE value IN (SELECT value FROM json_each(?)))`,
      JSON.stringify(rows.map((row) => row.tag)),
    );
  }
  return {
    sql: `FROM records INDEXED BY journal_search WHERE ${conditions.join(" AND ")}`,
    parameters,
  };
};

/** Returns one page of the entries that match `filter`, by `date` and then `createdAt`, latest first. */
export const readJournalPage = async (
  connection,
  { limit, offset, ...filter },
) => {
  const source = await buildSource(connection, filter);
  return selectRecords(
    connection,
    `SELECT body ${source.sql}
     ORDER BY date DESC, body ->> 'createdAt' DESC, id LIMIT ? OFFSET ?`,
    [...source.parameters, limit, offset],
  );
};

/** Returns `{ date, entryCount, moodTotal }` for each date with an entry that matches `filter`. */
export const readDailyMoods = async (connection, filter) => {
  const source = await buildSource(connection, filter);
  return connection.getAllAsync(
    `SELECT date, count(*) AS entryCount, sum(body ->> 'mood') AS moodTotal
     ${source.sql} GROUP BY date`,
    source.parameters,
  );
};

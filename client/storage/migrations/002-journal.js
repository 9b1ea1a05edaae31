// journal_tags counts the live entries per tag spelling, so listing tags reads no entry.
const INCREMENT_NEW_TAGS = `
  INSERT INTO journal_tags (tag, entry_count)
  SELECT value, 1 FROM json_each(new.body, '$.tags') WHERE new.type = 'JournalEntry'
  ON CONFLICT (tag) DO UPDATE SET entry_count = entry_count + 1;`;

const DECREMENT_OLD_TAGS = `
  UPDATE journal_tags SET entry_count = entry_count - 1
  WHERE old.type = 'JournalEntry'
    AND tag IN (SELECT value FROM json_each(old.body, '$.tags'));
  DELETE FROM journal_tags WHERE entry_count = 0;`;

// A search scans journal_search, and reads the row of an entry only if it matches.
export default `
  CREATE INDEX journal_search ON records (date, search_text)
  WHERE type = 'JournalEntry' AND deleted = 0;

  CREATE TABLE journal_tags (
    tag TEXT PRIMARY KEY NOT NULL,
    entry_count INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TRIGGER journal_tags_after_insert AFTER INSERT ON records
  WHEN new.type = 'JournalEntry'
  BEGIN ${INCREMENT_NEW_TAGS} END;

  CREATE TRIGGER journal_tags_after_update AFTER UPDATE OF body ON records
  WHEN 'JournalEntry' IN (old.type, new.type)
  BEGIN ${INCREMENT_NEW_TAGS} ${DECREMENT_OLD_TAGS} END;

  CREATE TRIGGER journal_tags_after_delete AFTER DELETE ON records
  WHEN old.type = 'JournalEntry'
  BEGIN ${DECREMENT_OLD_TAGS} END;
`;

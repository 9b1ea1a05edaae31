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

export default `
  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    date TEXT,
    updated_at INTEGER NOT NULL,
    revision TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    dirty INTEGER NOT NULL,
    search_text TEXT,
    body TEXT
  );
  CREATE INDEX records_by_date ON records (type, date) WHERE deleted = 0;

  CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TRIGGER delete_record_draft AFTER UPDATE OF deleted ON records WHEN new.deleted BEGIN
    DELETE FROM local_values WHERE key GLOB 'draft:*' || new.id;
  END;

  -- A search scans this index, and reads the row of an entry only if it matches.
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

  CREATE INDEX records_by_push_order
    ON records (type NOT IN ('DrinkDay', 'Profile'), type) WHERE dirty = 1;

  CREATE TABLE sync_quarantine (id TEXT PRIMARY KEY NOT NULL, envelope TEXT);

  CREATE TABLE sync_deferred_versions (id TEXT PRIMARY KEY NOT NULL, version TEXT NOT NULL);
`;

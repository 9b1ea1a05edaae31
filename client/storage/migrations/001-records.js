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
`;

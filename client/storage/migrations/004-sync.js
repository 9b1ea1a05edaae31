export default `
  CREATE INDEX records_by_push_order
    ON records (type NOT IN ('DrinkDay', 'Profile'), type) WHERE dirty = 1;

  CREATE TABLE sync_quarantine (id TEXT PRIMARY KEY NOT NULL, envelope TEXT);

  CREATE TABLE sync_deferred_versions (id TEXT PRIMARY KEY NOT NULL, version TEXT NOT NULL);
`;

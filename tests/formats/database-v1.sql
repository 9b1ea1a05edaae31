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
CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
CREATE TABLE journal_tags (
    tag TEXT PRIMARY KEY NOT NULL,
    entry_count INTEGER NOT NULL
  ) WITHOUT ROWID;
CREATE TABLE sync_quarantine (id TEXT PRIMARY KEY NOT NULL, envelope TEXT);
CREATE TABLE sync_deferred_versions (id TEXT PRIMARY KEY NOT NULL, version TEXT NOT NULL);
INSERT INTO records VALUES ('6d6f7272-6f77-4000-8000-000000000001', 'Profile', NULL, 1800446400000, 'a742126d-575e-425c-8238-9ce0a3472a58', 0, 1, NULL, '{"id":"6d6f7272-6f77-4000-8000-000000000001","runStartDate":"2027-01-10","goalType":"quit","goalStartDate":null,"weeklyDrinkDayLimit":null,"costPerDrink":5,"currency":"GBP","unitsPerDay":4,"unitsPerDrink":2,"gramsPerUnit":8,"createdAt":"2027-01-10T09:00:00.000Z"}');
INSERT INTO records VALUES ('bbfb50b0-c45c-420d-ab8f-b928bbaed5a9', 'DrinkDay', '2027-01-15', 1800446400000, '8b348adc-20b0-49c3-8b6c-9a98abe5d40f', 0, 1, NULL, '{"id":"bbfb50b0-c45c-420d-ab8f-b928bbaed5a9","date":"2027-01-15","resetStreak":true,"note":"A toast"}');
INSERT INTO records VALUES ('0e7d169d-3879-4d4e-acf6-c6df18cdd067', 'Reason', NULL, 1800446400000, '37d820eb-3d2e-4e11-af31-0260f671d624', 0, 1, NULL, '{"id":"0e7d169d-3879-4d4e-acf6-c6df18cdd067","text":"Clear mornings","order":0,"createdAt":"2027-01-10T09:00:00.000Z"}');
INSERT INTO records VALUES ('fd80e5a3-c1ff-4bb7-9c84-e7ed3757c369', 'Urge', '2027-01-15T18:00:00.000Z', 1800446400000, '96a873a8-675c-42e0-bd7a-2c8558fc4b84', 0, 1, NULL, '{"id":"fd80e5a3-c1ff-4bb7-9c84-e7ed3757c369","startedAt":"2027-01-15T18:00:00.000Z","endedAt":null,"intensity":6,"triggers":["Stress"],"helped":["breathing"],"outcome":"rode_out"}');
INSERT INTO records VALUES ('137857a9-fe95-4367-bf80-efb358737ab4', 'Plan', '2027-01-20T19:30:00.000Z', 1800446400000, 'c4a5575e-4d07-4ecb-aceb-92f8ecb26286', 0, 1, NULL, '{"id":"137857a9-fe95-4367-bf80-efb358737ab4","title":"Dinner","at":"2027-01-20T19:30:00.000Z","type":"event","drinkChoice":null,"sayNoLines":["Not tonight."],"menu":null,"futureNote":null,"ifThen":[{"if":"they order a round","then":"I pick my own"}],"sourceEventId":null,"status":"upcoming"}');
INSERT INTO records VALUES ('47095070-0e25-4c22-9c3d-44b650f795cb', 'JournalEntry', '2027-01-15', 1800446400000, 'd8fbc68a-31ae-40ac-a36e-8f89ce9b8271', 0, 1, 'CAFE AT DAWN 🌅
SLEEP', '{"id":"47095070-0e25-4c22-9c3d-44b650f795cb","createdAt":"2027-01-10T09:00:00.000Z","date":"2027-01-15","mood":3,"text":"Café at dawn 🌅","tags":["sleep"]}');
INSERT INTO local_values VALUES ('celebrations', '[{"dayCount":1,"date":"2027-01-19"},{"dayCount":3,"date":"2027-01-19"}]');
INSERT INTO local_values VALUES ('lastExportAt', '1800446400000');
INSERT INTO journal_tags VALUES ('sleep', 1);
CREATE INDEX records_by_date ON records (type, date) WHERE deleted = 0;
CREATE INDEX journal_search ON records (date, search_text)
  WHERE type = 'JournalEntry' AND deleted = 0;
CREATE INDEX records_by_push_order
    ON records (type NOT IN ('DrinkDay', 'Profile'), type) WHERE dirty = 1;
CREATE TRIGGER delete_record_draft AFTER UPDATE OF deleted ON records WHEN new.deleted BEGIN
    DELETE FROM local_values WHERE key GLOB 'draft:*' || new.id;
  END;
CREATE TRIGGER journal_tags_after_insert AFTER INSERT ON records
  WHEN new.type = 'JournalEntry'
  BEGIN 
  INSERT INTO journal_tags (tag, entry_count)
  SELECT value, 1 FROM json_each(new.body, '$.tags') WHERE new.type = 'JournalEntry'
  ON CONFLICT (tag) DO UPDATE SET entry_count = entry_count + 1; END;
CREATE TRIGGER journal_tags_after_update AFTER UPDATE OF body ON records
  WHEN 'JournalEntry' IN (old.type, new.type)
  BEGIN 
  INSERT INTO journal_tags (tag, entry_count)
  SELECT value, 1 FROM json_each(new.body, '$.tags') WHERE new.type = 'JournalEntry'
  ON CONFLICT (tag) DO UPDATE SET entry_count = entry_count + 1; 
  UPDATE journal_tags SET entry_count = entry_count - 1
  WHERE old.type = 'JournalEntry'
    AND tag IN (SELECT value FROM json_each(old.body, '$.tags'));
  DELETE FROM journal_tags WHERE entry_count = 0; END;
CREATE TRIGGER journal_tags_after_delete AFTER DELETE ON records
  WHEN old.type = 'JournalEntry'
  BEGIN 
  UPDATE journal_tags SET entry_count = entry_count - 1
  WHERE old.type = 'JournalEntry'
    AND tag IN (SELECT value FROM json_each(old.body, '$.tags'));
  DELETE FROM journal_tags WHERE entry_count = 0; END;
PRAGMA user_version = 1;

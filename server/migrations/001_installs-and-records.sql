-- Up Migration
CREATE TABLE installs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  last_timestamp bigint NOT NULL DEFAULT 0,
  byte_count bigint NOT NULL DEFAULT 0,
  revoked boolean NOT NULL DEFAULT false
);

CREATE TABLE records (
  install_id bigint NOT NULL REFERENCES installs,
  id uuid NOT NULL,
  updated_at bigint NOT NULL,
  revision uuid NOT NULL,
  server_timestamp bigint NOT NULL,
  deleted boolean NOT NULL,
  payload bytea NOT NULL,
  PRIMARY KEY (install_id, id)
);

CREATE INDEX records_by_server_timestamp ON records (install_id, server_timestamp);

-- Down Migration
DROP TABLE records, installs;

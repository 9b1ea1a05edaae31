// Named statements are planned once per connection.

/** Counted against the quota for each record, so that empty payloads are not free. */
const ROW_OVERHEAD_BYTES = 200;
const PAGE_RECORD_COUNT = 500;
const PAGE_PAYLOAD_BYTES = 512 * 1024;

export const INSERT_INSTALL = {
  name: "insert_install",
  text: "INSERT INTO installs (token_hash) VALUES ($1) ON CONFLICT DO NOTHING",
};

export const LOCK_INSTALL = {
  name: "lock_install",
  text: "SELECT id, revoked, byte_count FROM installs WHERE token_hash = $1 FOR NO KEY UPDATE",
};

/**
 * $1 is the id of a locked install and $2 a JSON array of records. Each record that is later than
 * the stored one gets the timestamp max(now, last + 1). Returns no row if none was accepted.
 */
export const MERGE_RECORDS = {
  name: "merge_records",
  text: `
    WITH incoming AS (
      SELECT DISTINCT ON (id) id, "updatedAt" AS updated_at, revision, deleted,
        decode(payload, 'base64') AS payload, ordinality
      FROM ROWS FROM (
        json_to_recordset($2) AS (id uuid, "updatedAt" bigint, revision uuid, deleted boolean, payload text)
      ) WITH ORDINALITY
      ORDER BY id, "updatedAt" DESC, revision DESC
    ), accepted AS (
      SELECT incoming.*,
        (SELECT greatest((extract(epoch FROM now()) * 1000)::bigint, last_timestamp + 1) FROM installs WHERE id = $1)
          + row_number() OVER (ORDER BY ordinality) - 1 AS server_timestamp,
        length(incoming.payload) + coalesce(-stored.byte_count, ${ROW_OVERHEAD_BYTES}) AS added_byte_count
      FROM incoming
      -- LIMIT keeps this an index lookup per record, however many records the install has.
      LEFT JOIN LATERAL (
        SELECT updated_at, revision, length(payload) AS byte_count
        FROM records WHERE install_id = $1 AND id = incoming.id LIMIT 1
      ) stored ON true
      WHERE stored.revision IS NULL
        OR (incoming.updated_at, incoming.revision) > (stored.updated_at, stored.revision)
    ), written AS (
      INSERT INTO records (install_id, id, updated_at, revision, server_timestamp, deleted, payload)
      SELECT $1, id, updated_at, revision, server_timestamp, deleted, payload FROM accepted
      ON CONFLICT (install_id, id) DO UPDATE SET
        updated_at = excluded.updated_at, revision = excluded.revision,
        server_timestamp = excluded.server_timestamp, deleted = excluded.deleted, payload = excluded.payload
    )
    UPDATE installs SET
      last_timestamp = (SELECT max(server_timestamp) FROM accepted),
      byte_count = byte_count + (SELECT sum(added_byte_count) FROM accepted)
    WHERE id = $1 AND EXISTS (SELECT FROM accepted)
    RETURNING byte_count`,
};

/**
 * $1 is a token hash and $2 a cursor. One statement reads the install and its page from one
 * snapshot. `records` is JSON text, so the server forwards a page without parsing it.
 */
export const SELECT_PAGE = {
  name: "select_page",
  text: `
    SELECT revoked, last_timestamp, page.cursor, page.records
    FROM installs, LATERAL (
      SELECT coalesce(max(server_timestamp), $2) AS cursor,
        coalesce(json_agg(record ORDER BY server_timestamp), '[]')::text AS records
      FROM (
        SELECT *, sum(length(payload)) OVER (ORDER BY server_timestamp ROWS UNBOUNDED PRECEDING) AS total_byte_count
        FROM records WHERE install_id = installs.id AND server_timestamp > $2
        ORDER BY server_timestamp LIMIT ${PAGE_RECORD_COUNT}
      ) candidates, LATERAL (
        SELECT id, updated_at AS "updatedAt", revision, deleted,
          replace(encode(payload, 'base64'), chr(10), '') AS payload
      ) record
      WHERE total_byte_count <= ${PAGE_PAYLOAD_BYTES}
    ) page
    WHERE token_hash = $1`,
};

export const DELETE_RECORDS = {
  name: "delete_records",
  text: "DELETE FROM records WHERE install_id = $1",
};

export const REVOKE_INSTALL = {
  name: "revoke_install",
  text: "UPDATE installs SET revoked = true, byte_count = 0, last_timestamp = 0 WHERE id = $1",
};

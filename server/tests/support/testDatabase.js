import { randomUUID } from "node:crypto";
import pg from "pg";

export const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? "postgres://localhost:5432/postgres";

/** Runs one statement on a connection of its own, and returns the rows. */
export const queryDatabase = async (databaseUrl, sql, values) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

export const createTestDatabase = async () => {
  const name = `morrow_test_${randomUUID().replaceAll("-", "")}`;
  await queryDatabase(ADMIN_DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () =>
      queryDatabase(ADMIN_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
};

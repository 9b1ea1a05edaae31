import {
  createDatabase,
  NewerDatabaseError,
} from "../../client/storage/database";
import {
  readLocalValue,
  writeLocalValue,
} from "../../client/storage/localValues";
import { openSqliteConnection } from "../support/sqliteConnection";

const readSchemaNames = async (connection) =>
  (await connection.getAllAsync("SELECT name FROM sqlite_schema")).map(
    ({ name }) => name,
  );

test("opening a migrated database keeps its data", async () => {
  const connection = await openSqliteConnection();
  await createDatabase(connection);
  await writeLocalValue(connection, "key", 1);
  await createDatabase(connection);
  expect(await readLocalValue(connection, "key")).toBe(1);
});

test("a database from a newer version is refused untouched", async () => {
  const connection = await openSqliteConnection();
  await connection.execAsync("PRAGMA user_version = 999");
  await expect(createDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(await readSchemaNames(connection)).toEqual([]);
});

test("a migration that fails is rolled back", async () => {
  const connection = await openSqliteConnection();
  await connection.execAsync("CREATE TABLE local_values (other)");
  await expect(createDatabase(connection)).rejects.toThrow("already exists");
  expect(await readSchemaNames(connection)).toEqual(["local_values"]);
});

test("secure_delete is on", async () => {
  const connection = await openSqliteConnection();
  await createDatabase(connection);
  expect(await connection.getFirstAsync("PRAGMA secure_delete")).toEqual({
    secure_delete: 1,
  });
});

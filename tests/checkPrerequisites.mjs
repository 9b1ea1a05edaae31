import which from "which";
import {
  ADMIN_DATABASE_URL,
  queryDatabase,
} from "../server/tests/support/testDatabase.js";

const exitWithMessage = (message) => {
  console.error(message);
  process.exit(1);
};

if (!which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true })) {
  exitWithMessage(
    "Chromium was not found: put chromium on PATH, or set CHROMIUM_PATH.",
  );
}

await queryDatabase(ADMIN_DATABASE_URL, "SELECT 1").catch((error) =>
  exitWithMessage(
    `PostgreSQL is not reachable (${error.message || error.code}): start it, or set TEST_DATABASE_URL.`,
  ),
);

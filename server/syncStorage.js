import { HttpError } from "./errors.js";
import {
  DELETE_RECORDS,
  INSERT_INSTALL,
  LOCK_INSTALL,
  MERGE_RECORDS,
  REVOKE_INSTALL,
  SELECT_PAGE,
} from "./statements.js";

const assertNotRevoked = (install) => {
  if (install.revoked) {
    throw new HttpError(
      410,
      "token_revoked",
      "The data for this token was deleted",
    );
  }
};

export const createSyncStorage = (database, { INSTALL_QUOTA_BYTES }) => {
  /**
   * Calls `write(runQuery, install)` under the install's row lock, so that timestamps are
   * assigned in commit order and no reader skips one. Returns false for an unknown token.
   */
  const writeToInstall = (tokenHash, write) =>
    database.runTransaction(async (runQuery) => {
      const [install] = (await runQuery(LOCK_INSTALL, [tokenHash])).rows;
      if (install) {
        await write(runQuery, install);
      }
      return Boolean(install);
    });

  const createInstall = (tokenHash) =>
    database.runQuery(INSERT_INSTALL, [tokenHash]);

  const mergeRecords = (tokenHash, recordsJson) =>
    writeToInstall(tokenHash, async (runQuery, install) => {
      assertNotRevoked(install);
      const [updatedInstall] = (
        await runQuery(MERGE_RECORDS, [install.id, recordsJson])
      ).rows;
      // A batch that frees space is accepted even if the install stays over its quota.
      if (
        updatedInstall &&
        Number(updatedInstall.byte_count) >
          Math.max(INSTALL_QUOTA_BYTES, Number(install.byte_count))
      ) {
        throw new HttpError(
          413,
          "quota_exceeded",
          `The install's records would exceed ${INSTALL_QUOTA_BYTES} bytes`,
        );
      }
    });

  const deleteInstallData = (tokenHash) =>
    writeToInstall(tokenHash, async (runQuery, install) => {
      await runQuery(DELETE_RECORDS, [install.id]);
      await runQuery(REVOKE_INSTALL, [install.id]);
    });

  /** `recordsJson` is the JSON text of the array of records. */
  const readPage = async (tokenHash, since) => {
    const [page] = (await database.runQuery(SELECT_PAGE, [tokenHash, since]))
      .rows;
    if (!page) {
      throw new HttpError(
        404,
        "unknown_token",
        "No records were ever stored for this token",
      );
    }
    assertNotRevoked(page);
    const cursor = Number(page.cursor);
    return {
      recordsJson: page.records,
      cursor,
      hasNextPage: cursor < Number(page.last_timestamp),
    };
  };

  return { createInstall, mergeRecords, deleteInstallData, readPage };
};

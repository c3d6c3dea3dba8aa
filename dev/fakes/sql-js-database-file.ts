import { drizzle } from 'drizzle-orm/sql-js';
import type { SqlJsStatic } from 'sql.js';

import type { Database, DatabaseFile } from '../../src/db/database';

const WRITE_STATEMENT = /^(insert|update|delete)/i;

export interface SqlJsDatabaseFile extends DatabaseFile {
  archivedFiles: Uint8Array[];
  getDatabase(): Database;
  exportBytes(): Uint8Array;
  replaceBytes(bytes: Uint8Array): void;
  /** Makes one write statement throw, after `successfulWriteCount` others have run. */
  failWrite(successfulWriteCount?: number): void;
}

/** Real SQLite, in memory. */
export function createSqlJsDatabaseFile(sqlJs: SqlJsStatic): SqlJsDatabaseFile {
  const archivedFiles: Uint8Array[] = [];
  let loadedBytes: Uint8Array = new Uint8Array();
  let connection = new sqlJs.Database();
  let writeCountBeforeFailure = Infinity;

  // Drizzle calls its logger just before it runs each statement.
  function injectWriteFailure(statement: string) {
    if (!WRITE_STATEMENT.test(statement)) return;
    writeCountBeforeFailure -= 1;
    if (writeCountBeforeFailure === -1) throw new Error('database or disk is full');
  }

  function getDatabase(): Database {
    return drizzle(connection, { logger: { logQuery: injectWriteFailure } });
  }

  function replaceBytes(bytes: Uint8Array) {
    loadedBytes = bytes;
    connection.close();
    connection = new sqlJs.Database(bytes);
  }

  return {
    archivedFiles,
    getDatabase,
    replaceBytes,
    open: async () => getDatabase(),
    async archive() {
      // Only a corrupt file is archived, and sql.js cannot export one.
      archivedFiles.push(loadedBytes);
      replaceBytes(new Uint8Array());
    },
    exportBytes: () => connection.export(),
    failWrite(successfulWriteCount = 0) {
      writeCountBeforeFailure = successfulWriteCount;
    },
  };
}

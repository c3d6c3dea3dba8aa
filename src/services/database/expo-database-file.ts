import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { DatabaseFile } from '../../db/database';
import { excludeFromBackup } from './exclude-from-backup';

const DATABASE_NAME = 'records.db';
/** The database is renamed last, because SQLite deletes a log whose database is missing. */
const ARCHIVED_FILE_NAMES = [`${DATABASE_NAME}-wal`, `${DATABASE_NAME}-shm`, DATABASE_NAME];

/**
 * drizzle calls only `prepareSync`, once for each query, and never finalizes. expo-sqlite retains
 * every statement until the connection closes, and resets a statement before each run.
 */
function createCachingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return { prepareSync } as SQLiteDatabase;
}

export function createExpoDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | undefined;

  return {
    async open() {
      connection ??= openDatabaseSync(DATABASE_NAME);
      // With a write-ahead log, a commit does not wait for the disk inside a touch handler.
      connection.execSync('pragma journal_mode = wal; pragma synchronous = normal');
      await excludeFromBackup(defaultDatabaseDirectory);
      return drizzle(createCachingClient(connection));
    },
    async archive() {
      await connection?.closeAsync();
      connection = undefined;
      const prefix = `corrupt-${Date.now()}-`;
      const files = new Directory(Paths.document, 'SQLite').list();
      for (const name of ARCHIVED_FILE_NAMES) {
        files.find((file) => file.name === name)?.rename(prefix + name);
      }
    },
  };
}

import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database, DatabaseFile } from './database';
import migrations from './migrations/migrations';

export type OpenFailure = 'corrupt' | 'newerSchema' | 'unavailable';
export type OpenResult = { status: 'open'; database: Database } | { status: OpenFailure };

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /malformed|not a database/;
const LATEST_SCHEMA_TIMESTAMP = Math.max(...migrations.journal.entries.map(({ when }) => when));

function isIntact(database: Database): boolean {
  return database.values<[string]>(sql`pragma quick_check(1)`)[0]?.[0] === 'ok';
}

/** Returns the timestamp of the last migration that ran on `database`, or 0 if none did. */
function readSchemaTimestamp(database: Database): number {
  if (database.values(sql`pragma table_info(__drizzle_migrations)`).length === 0) return 0;
  const rows = database.values<[number | null]>(
    sql`select max(created_at) from __drizzle_migrations`,
  );
  return rows[0]?.[0] ?? 0;
}

/** Opens and migrates `file`. It writes nothing to a corrupt file or to one of a later release. */
export async function openDatabase(
  file: DatabaseFile,
  { archivesFirst = false } = {},
): Promise<OpenResult> {
  try {
    if (archivesFirst) await file.archive();
    const database = await file.open();
    if (!isIntact(database)) return { status: 'corrupt' };
    const schemaTimestamp = readSchemaTimestamp(database);
    if (schemaTimestamp > LATEST_SCHEMA_TIMESTAMP) return { status: 'newerSchema' };
    if (schemaTimestamp < LATEST_SCHEMA_TIMESTAMP) {
      await migrate(database as ExpoSQLiteDatabase, migrations);
    }
    return { status: 'open', database };
  } catch (error) {
    return { status: CORRUPTION_MESSAGE.test(String(error)) ? 'corrupt' : 'unavailable' };
  }
}

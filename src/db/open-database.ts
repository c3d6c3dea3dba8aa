import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database, DatabaseFile } from './database';
import migrations from './migrations/migrations';

export type OpenFailure = 'corrupt' | 'newerSchema' | 'unavailable';
export type OpenResult = { status: 'open'; database: Database } | { status: OpenFailure };

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /malformed|not a database/;

function isIntact(database: Database): boolean {
  return database.values<[string]>(sql`pragma quick_check(1)`)[0]?.[0] === 'ok';
}

function hasNewerSchema(database: Database): boolean {
  const migrationColumns = database.values(sql`pragma table_info(__drizzle_migrations)`);
  if (migrationColumns.length === 0) return false;
  const latestTimestamp = Math.max(...migrations.journal.entries.map((entry) => entry.when));
  const newerMigrations = database.values(
    sql`select 1 from __drizzle_migrations where created_at > ${latestTimestamp}`,
  );
  return newerMigrations.length > 0;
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
    if (hasNewerSchema(database)) return { status: 'newerSchema' };
    await migrate(database as ExpoSQLiteDatabase, migrations);
    return { status: 'open', database };
  } catch (error) {
    return { status: CORRUPTION_MESSAGE.test(String(error)) ? 'corrupt' : 'unavailable' };
  }
}

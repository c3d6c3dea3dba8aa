import { sql } from 'drizzle-orm';

import type { Database, DatabaseOperation } from '../src/db/database';
import type { createTestDatabase } from './test-database';

type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Returns every row of every table. */
export function dumpDatabase(database: Database): Record<string, unknown[]> {
  const tables = database.values<[string]>(
    sql`select name from sqlite_master where type = 'table'`,
  );
  return Object.fromEntries(
    tables.map(([name]) => [name, database.all(sql`select * from ${sql.identifier(name)}`)]),
  );
}

/**
 * Fails each write of `operation` in turn, expects every failure to leave the records unchanged,
 * and then lets `operation` commit. Returns its number of writes.
 */
export function expectAtomicWrites(
  { database, databaseFile, store }: TestDatabase,
  operation: DatabaseOperation<unknown>,
): number {
  const expectedDump = dumpDatabase(database);
  for (let writeCount = 0; ; writeCount += 1) {
    databaseFile.failWrite(writeCount);
    try {
      store.runTransaction(operation);
      return writeCount;
    } catch (error) {
      expect(String(error)).toContain('disk is full');
      expect(dumpDatabase(database)).toEqual(expectedDump);
    }
  }
}

import initSqlJs from 'sql.js';

import { createSqlJsDatabaseFile } from '../dev/fakes/sql-js-database-file';
import { openDatabase } from '../src/db/open-database';
import { createRecordStore } from '../src/db/record-store';

/** Returns an empty, migrated database. */
export async function createTestDatabase() {
  const databaseFile = createSqlJsDatabaseFile(await initSqlJs());
  await openDatabase(databaseFile);
  const database = databaseFile.getDatabase();
  return { database, databaseFile, store: createRecordStore(database) };
}

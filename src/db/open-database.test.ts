import { sql } from 'drizzle-orm';

import { createTestDatabase } from '../../test/test-database';
import { openDatabase } from './open-database';

const PAGE_SIZE = 4096;

test('a file with a valid header and a damaged page is corrupt', async () => {
  const { databaseFile } = await createTestDatabase();
  databaseFile.replaceBytes(databaseFile.exportBytes().fill(0xff, 3 * PAGE_SIZE, 4 * PAGE_SIZE));
  expect(await openDatabase(databaseFile)).toEqual({ status: 'corrupt' });
});

test('a newer schema is refused without a change to the file', async () => {
  const { database, databaseFile } = await createTestDatabase();
  database.run(sql`update __drizzle_migrations set created_at = created_at + 1`);
  const expectedBytes = databaseFile.exportBytes();
  expect(await openDatabase(databaseFile)).toEqual({ status: 'newerSchema' });
  expect(databaseFile.exportBytes()).toEqual(expectedBytes);
});

test('a full disk is not reported as corruption', async () => {
  const { databaseFile } = await createTestDatabase();
  const open = () => Promise.reject(new Error('database or disk is full'));
  expect(await openDatabase({ ...databaseFile, open })).toEqual({ status: 'unavailable' });
});

import { createTestDatabase } from '../../test/test-database';
import { expectAtomicWrites } from '../../test/write-failures';
import { readIsUnlocked, writeFullUnlock } from './entitlement';
import { entitlementTable } from './schema/entitlement';

const PURCHASE_TIME = new Date('2026-11-18T09:00:00Z');
const RESTORE_TIME = new Date('2027-01-02T10:00:00Z');

test('a new database is not unlocked', async () => {
  const { database } = await createTestDatabase();
  expect(readIsUnlocked(database)).toBe(false);
});

test('a second verification keeps one row and the purchase time', async () => {
  const { database } = await createTestDatabase();
  writeFullUnlock(database, PURCHASE_TIME);
  writeFullUnlock(database, RESTORE_TIME);
  expect(database.select().from(entitlementTable).all()).toEqual([
    { id: 1, fullUnlock: true, purchasedAt: PURCHASE_TIME, lastVerifiedAt: RESTORE_TIME },
  ]);
});

test('a failure at any write of a purchase changes no record', async () => {
  const testDatabase = await createTestDatabase();
  expect(
    expectAtomicWrites(testDatabase, (database) => writeFullUnlock(database, PURCHASE_TIME)),
  ).toBe(1);
});

test('a failure at any write of a restore keeps the saved entitlement', async () => {
  const testDatabase = await createTestDatabase();
  writeFullUnlock(testDatabase.database, PURCHASE_TIME);
  expect(
    expectAtomicWrites(testDatabase, (database) => writeFullUnlock(database, RESTORE_TIME)),
  ).toBe(1);
});

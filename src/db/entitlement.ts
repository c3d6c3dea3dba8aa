import type { Database } from './database';
import { entitlementTable } from './schema/entitlement';

const ENTITLEMENT_ID = 1;

export function readIsUnlocked(database: Database): boolean {
  return database.select().from(entitlementTable).get()?.fullUnlock ?? false;
}

/** Stores a verified purchase. No operation removes it. */
export function writeFullUnlock(database: Database, verifiedAt: Date): void {
  const verification = { fullUnlock: true, lastVerifiedAt: verifiedAt };
  database
    .insert(entitlementTable)
    .values({ id: ENTITLEMENT_ID, purchasedAt: verifiedAt, ...verification })
    .onConflictDoUpdate({ target: entitlementTable.id, set: verification })
    .run();
}

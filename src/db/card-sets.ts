import { eq } from 'drizzle-orm';

import type { StoredCardSet } from '../domain/card-sets';
import type { Database } from './database';
import { customCardSetsTable } from './schema/card-sets';

export function readCustomCardSets(database: Database): StoredCardSet[] {
  return database.select().from(customCardSetsTable).orderBy(customCardSetsTable.id).all();
}

/** Replaces the set with `cardSet.id`, or creates one. */
export function writeCustomCardSet(
  database: Database,
  cardSet: typeof customCardSetsTable.$inferInsert,
): StoredCardSet {
  return database
    .insert(customCardSetsTable)
    .values(cardSet)
    .onConflictDoUpdate({ target: customCardSetsTable.id, set: cardSet })
    .returning()
    .get();
}

export function deleteCustomCardSet(database: Database, customId: number): void {
  database.delete(customCardSetsTable).where(eq(customCardSetsTable.id, customId)).run();
}

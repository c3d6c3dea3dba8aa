import { eq } from 'drizzle-orm';

import { buildCustomCardSet, CARD_SET_SELECTION } from '../domain/card-sets';
import type { CardSetActivity, StoredCardSet } from '../domain/card-sets';
import type { Database } from './database';
import { customCardSetsTable } from './schema/card-sets';
import { writeSettings } from './settings';

export function readCustomCardSets(database: Database): StoredCardSet[] {
  return database.select().from(customCardSetsTable).orderBy(customCardSetsTable.id).all();
}

/** Replaces the set with `cardSet.id`, or creates one, and selects it for `activities`. */
export function writeCustomCardSet(
  database: Database,
  cardSet: typeof customCardSetsTable.$inferInsert,
  activities: readonly CardSetActivity[],
): StoredCardSet {
  const storedCardSet = database
    .insert(customCardSetsTable)
    .values(cardSet)
    .onConflictDoUpdate({ target: customCardSetsTable.id, set: cardSet })
    .returning()
    .get();
  const { id } = buildCustomCardSet(storedCardSet);
  for (const activity of activities) {
    writeSettings(database, CARD_SET_SELECTION, { [activity]: id });
  }
  return storedCardSet;
}

export function deleteCustomCardSet(database: Database, customId: number): void {
  database.delete(customCardSetsTable).where(eq(customCardSetsTable.id, customId)).run();
}

import type { CustomCardSet } from '../domain/card-sets';
import type { Database } from './database';
import { customCardSetsTable } from './schema/card-sets';

export function readCustomCardSets(database: Database): CustomCardSet[] {
  return database.select().from(customCardSetsTable).orderBy(customCardSetsTable.id).all();
}

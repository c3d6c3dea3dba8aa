import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { poemNumberSchema } from '../../domain/poem';
import { createJsonColumn } from '../json-column';

export const customCardSetsTable = sqliteTable('custom_card_sets', {
  // `autoIncrement` keeps a new set from taking the id of a deleted set that is still selected.
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
  poemNumbers: createJsonColumn('poem_numbers', z.array(poemNumberSchema)).notNull(),
});

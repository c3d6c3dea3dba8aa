import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { poemNumberSchema } from '../../domain/poem';
import { RECITER_OPTIONS } from '../../domain/reciter/options';
import type { ReciterSession } from '../../domain/reciter/session';
import { createJsonColumn } from '../json-column';

/** Has at most one row: the latest session. */
export const reciterSessionsTable = sqliteTable('reciter_sessions', {
  // `autoIncrement` keeps a new session from taking the id of the session that it replaces.
  id: integer('id').primaryKey({ autoIncrement: true }),
  startDate: text('start_date'),
  poemNumbers: createJsonColumn('poem_numbers', z.array(poemNumberSchema)).notNull(),
  cardIndex: integer('card_index').notNull(),
  readCount: integer('read_count').notNull(),
  options: createJsonColumn('options', RECITER_OPTIONS.schema).notNull(),
  state: text('state').$type<ReciterSession['state']>().notNull(),
});

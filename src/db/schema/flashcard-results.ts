import { index, integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { poemNumberSchema } from '../../domain/poem';
import { createJsonColumn } from '../json-column';

export const flashcardResultsTable = sqliteTable(
  'flashcard_results',
  {
    id: integer('id').primaryKey(),
    startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
    /** In ascending order, so that equal sets have equal text. */
    poemNumbers: createJsonColumn('poem_numbers', z.array(poemNumberSchema)).notNull(),
    missedPoemNumbers: createJsonColumn('missed_poem_numbers', z.array(poemNumberSchema)).notNull(),
    totalTimeMs: integer('total_time_ms').notNull(),
  },
  (table) => [
    index('flashcard_results_best_time').on(
      table.poemNumbers,
      table.missedPoemNumbers,
      table.totalTimeMs,
    ),
  ],
);

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { OpponentId } from '../../domain/karuta/opponent';
import type { GameMode } from '../../domain/karuta/rules';
import { takeSchema } from '../../domain/karuta/takes';
import { createJsonColumn } from '../json-column';

export const karutaResultsTable = sqliteTable('karuta_results', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  mode: text('mode').$type<GameMode>().notNull(),
  opponent: text('opponent').$type<OpponentId>(),
  isCompetition: integer('is_competition', { mode: 'boolean' }).notNull(),
  hasHints: integer('has_hints', { mode: 'boolean' }).notNull(),
  fieldSize: integer('field_size').notNull(),
  cardCount: integer('card_count').notNull(),
  poemCount: integer('poem_count').notNull(),
  startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
  score: integer('score').notNull(),
  opponentScore: integer('opponent_score').notNull(),
  isRecordEligible: integer('is_record_eligible', { mode: 'boolean' }).notNull(),
  takes: createJsonColumn('takes', z.array(takeSchema)).notNull(),
});

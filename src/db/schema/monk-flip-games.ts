import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { flipSchema, playerSchema } from '../../domain/monk-flip/game';
import { poemNumberSchema } from '../../domain/poem';
import { createJsonColumn } from '../json-column';

/** Has at most one row, which is the latest game. */
export const monkFlipGamesTable = sqliteTable('monk_flip_games', {
  // `autoIncrement` gives a new game a different id from the game that it replaces.
  id: integer('id').primaryKey({ autoIncrement: true }),
  players: createJsonColumn('players', z.array(playerSchema)).notNull(),
  pileCount: integer('pile_count').notNull(),
  deck: createJsonColumn('deck', z.array(poemNumberSchema)).notNull(),
  currentPlayerIndex: integer('current_player_index').notNull(),
  monkRule: integer('monk_rule', { mode: 'boolean' }).notNull(),
  emperorRule: integer('emperor_rule', { mode: 'boolean' }).notNull(),
  state: text('state', { enum: ['playing', 'finished'] }).notNull(),
  lastFlip: createJsonColumn('last_flip', flipSchema),
});

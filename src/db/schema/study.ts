import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TitleId } from '../../domain/study/titles';

export const poemProgressTable = sqliteTable('poem_progress', {
  poemNumber: integer('poem_number').primaryKey(),
  level: integer('level').notNull(),
  correctCount: integer('correct_count').notNull(),
  wrongCount: integer('wrong_count').notNull(),
  lastSeen: text('last_seen').notNull(),
  dueDate: text('due_date').notNull(),
  firstLearned: text('first_learned').notNull(),
});

export const dailyLogsTable = sqliteTable('daily_logs', {
  date: text('date').primaryKey(),
  answerCount: integer('answer_count').notNull(),
  correctCount: integer('correct_count').notNull(),
  goalMet: integer('goal_met', { mode: 'boolean' }).notNull(),
});

export const titleAwardsTable = sqliteTable('title_awards', {
  titleId: text('title_id').$type<TitleId>().primaryKey(),
  earnedAt: integer('earned_at', { mode: 'timestamp_ms' }).notNull(),
});

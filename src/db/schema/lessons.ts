import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { LESSON_KINDS, questionSchema } from '../../domain/lesson/lesson';
import { TITLES } from '../../domain/study/titles';
import { createJsonColumn } from '../json-column';

const titleIdSchema = z.enum(TITLES.map((title) => title.id));

/** Has at most one row: the latest lesson. */
export const lessonSessionsTable = sqliteTable('lesson_sessions', {
  // `autoIncrement` keeps a lesson from taking the id of the lesson that it replaces.
  id: integer('id').primaryKey({ autoIncrement: true }),
  kind: text('kind', { enum: LESSON_KINDS }).notNull(),
  courseId: text('course_id'),
  startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
  finishedAt: integer('finished_at', { mode: 'timestamp_ms' }),
  questions: createJsonColumn('questions', z.array(questionSchema)).notNull(),
  earnedTitleIds: createJsonColumn('earned_title_ids', z.array(titleIdSchema)).notNull(),
});

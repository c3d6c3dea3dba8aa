import { eq } from 'drizzle-orm';

import { getItemAt } from '../domain/arrays';
import { toCalendarDate } from '../domain/calendar-date';
import { countAnsweredQuestions } from '../domain/lesson/lesson';
import type { LessonPlan, LessonSession } from '../domain/lesson/lesson';
import type { Poem } from '../domain/poem';
import { GENERAL_SETTINGS } from '../domain/settings';
import { addAnswerToLog } from '../domain/study/daily-log';
import { applyAnswer, getStudyStatus } from '../domain/study/progress';
import { getQualifiedTitleIds, type TitleId } from '../domain/study/titles';
import { readDailyLog, writeDailyLog } from './daily-logs';
import type { Database } from './database';
import { readProgressByPoem, writePoemProgress } from './poem-progress';
import { lessonSessionsTable } from './schema/lessons';
import { poemProgressTable } from './schema/study';
import { readSettings } from './settings';
import { readTitleAwards, writeTitleAwards } from './title-awards';

interface LessonAnswer {
  lessonId: number;
  questionIndex: number;
  selectedPoemNumber: number;
  responseTimeMs: number;
  answeredAt: Date;
}

export function readLatestLesson(database: Database): LessonSession | null {
  return database.select().from(lessonSessionsTable).get() ?? null;
}

export function readUnfinishedLesson(database: Database): LessonSession | null {
  const lesson = readLatestLesson(database);
  return lesson?.finishedAt === null ? lesson : null;
}

/** Replaces the stored lesson. Its unannounced titles move to the new lesson's results. */
export function writeNewLesson(database: Database, plan: LessonPlan, startedAt: Date): void {
  const earnedTitleIds = readLatestLesson(database)?.earnedTitleIds ?? [];
  database.delete(lessonSessionsTable).run();
  database
    .insert(lessonSessionsTable)
    .values({ ...plan, startedAt, earnedTitleIds })
    .run();
}

export function markTitlesAnnounced(database: Database): void {
  database.update(lessonSessionsTable).set({ earnedTitleIds: [] }).run();
}

/** Stores and returns the titles that the progress qualifies for and that were not yet earned. */
function awardNewTitles(database: Database, poems: readonly Poem[], earnedAt: Date): TitleId[] {
  const storedTitleIds = readTitleAwards(database).map((award) => award.titleId);
  const newTitleIds = getQualifiedTitleIds(poems, readProgressByPoem(database)).filter(
    (titleId) => !storedTitleIds.includes(titleId),
  );
  writeTitleAwards(database, newTitleIds, earnedAt);
  return newTitleIds;
}

/**
 * Updates the poem's progress, the daily log, the titles and the lesson. Writes nothing unless
 * `answer` is for the next question of the stored lesson.
 */
export function writeAnswer(
  database: Database,
  poems: readonly Poem[],
  answer: LessonAnswer,
): void {
  const { lessonId, questionIndex, selectedPoemNumber, responseTimeMs, answeredAt } = answer;
  const lesson = readUnfinishedLesson(database);
  if (lesson?.id !== lessonId || countAnsweredQuestions(lesson.questions) !== questionIndex) return;

  const question = getItemAt(lesson.questions, questionIndex);
  const { poemNumber } = question;
  const isCorrect = selectedPoemNumber === poemNumber;
  const date = toCalendarDate(answeredAt);

  const previousProgress = database
    .select()
    .from(poemProgressTable)
    .where(eq(poemProgressTable.poemNumber, poemNumber))
    .get();
  const progress = applyAnswer(previousProgress, { poemNumber, isCorrect, date });
  writePoemProgress(database, progress);

  const { dailyGoal } = readSettings(database, GENERAL_SETTINGS);
  writeDailyLog(database, addAnswerToLog(readDailyLog(database, date), isCorrect, dailyGoal));

  const isMemorized = getStudyStatus(progress) === 'memorized';
  const newTitleIds = isMemorized ? awardNewTitles(database, poems, answeredAt) : [];
  const questions = [...lesson.questions];
  questions[questionIndex] = { ...question, selectedPoemNumber, isCorrect, responseTimeMs };
  database
    .update(lessonSessionsTable)
    .set({
      questions,
      earnedTitleIds: [...lesson.earnedTitleIds, ...newTitleIds],
      finishedAt: questionIndex === questions.length - 1 ? answeredAt : null,
    })
    .run();
}

import { z } from 'zod';

import { poemNumberSchema } from '../poem';
import { MAX_LEVEL } from '../study/progress';
import type { TitleId } from '../study/titles';

export const CHOICE_COUNT = 4;
export const LESSON_KINDS = ['new', 'practice', 'review'] as const;
export const QUESTION_TYPES = [
  'lowerVerse',
  'deciding',
  'listening',
  'upperVerse',
  'author',
  'meaning',
] as const;

export const questionSchema = z.object({
  poemNumber: poemNumberSchema,
  type: z.enum(QUESTION_TYPES),
  /** Poem numbers in display order. The correct one is `poemNumber`. */
  choices: z.array(poemNumberSchema).length(CHOICE_COUNT),
  /** The poem's level when the lesson started. */
  initialLevel: z.int().min(0).max(MAX_LEVEL),
  /** This and the following fields are null until the question is answered. */
  selectedPoemNumber: poemNumberSchema.nullable(),
  isCorrect: z.boolean().nullable(),
  responseTimeMs: z.int().nullable(),
});

export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];

export interface LessonPlan {
  kind: (typeof LESSON_KINDS)[number];
  /** A card set id, or null for a review. */
  courseId: string | null;
  questions: Question[];
}

export interface LessonSession extends LessonPlan {
  id: number;
  startedAt: Date;
  /** The time of the last answer, or null while a question is unanswered. */
  finishedAt: Date | null;
  /** The earned titles that no results screen has announced yet. */
  earnedTitleIds: TitleId[];
}

/** Questions are answered in order, so the count is also the index of the next question. */
export function countAnsweredQuestions(questions: readonly Question[]): number {
  return questions.filter((question) => question.isCorrect !== null).length;
}

export function countCorrectAnswers(questions: readonly Question[]): number {
  return questions.filter((question) => question.isCorrect).length;
}

import { getItemAt } from '../arrays';
import { addCalendarDays, type CalendarDate } from '../calendar-date';

export const MAX_LEVEL = 5;
const WRONG_ANSWER_LEVEL_PENALTY = 2;
/** Indexed by the level before the answer. */
const REVIEW_INTERVAL_DAYS = [1, 2, 4, 7, 14, 30];

/** A poem has a record from its first answer on. */
export interface PoemProgress {
  poemNumber: number;
  level: number;
  correctCount: number;
  wrongCount: number;
  lastSeen: CalendarDate;
  dueDate: CalendarDate;
  firstLearned: CalendarDate;
}

export type ProgressByPoem = ReadonlyMap<number, PoemProgress>;

export const STUDY_STATUSES = ['new', 'learning', 'memorized'] as const;
export type StudyStatus = (typeof STUDY_STATUSES)[number];

interface Answer {
  poemNumber: number;
  isCorrect: boolean;
  date: CalendarDate;
}

export function applyAnswer(previous: PoemProgress | undefined, answer: Answer): PoemProgress {
  const { poemNumber, isCorrect, date } = answer;
  // A clock that was set back gives a date before `lastSeen`, which is also another day.
  const isFirstAnswerOfDay = previous?.lastSeen !== date;
  const progress = {
    poemNumber,
    level: 0,
    correctCount: 0,
    wrongCount: 0,
    dueDate: date,
    firstLearned: date,
    ...previous,
    lastSeen: date,
  };

  if (!isCorrect) {
    return {
      ...progress,
      wrongCount: progress.wrongCount + 1,
      level: Math.max(0, progress.level - WRONG_ANSWER_LEVEL_PENALTY),
      dueDate: addCalendarDays(date, 1),
    };
  }
  const correctCount = progress.correctCount + 1;
  if (!isFirstAnswerOfDay) return { ...progress, correctCount };
  return {
    ...progress,
    correctCount,
    level: Math.min(MAX_LEVEL, progress.level + 1),
    dueDate: addCalendarDays(date, getItemAt(REVIEW_INTERVAL_DAYS, progress.level)),
  };
}

export function getLevel(progress: PoemProgress | undefined): number {
  return progress?.level ?? 0;
}

export function getStudyStatus(progress: PoemProgress | undefined): StudyStatus {
  if (!progress) return 'new';
  return progress.level === MAX_LEVEL ? 'memorized' : 'learning';
}

export function filterByStudyStatus(
  poemNumbers: readonly number[],
  progressByPoem: ProgressByPoem,
  status: StudyStatus,
): number[] {
  return poemNumbers.filter(
    (poemNumber) => getStudyStatus(progressByPoem.get(poemNumber)) === status,
  );
}

/** Returns those of `poemNumbers` that are due on `today`, oldest due date first. */
export function getDuePoemNumbers(
  poemNumbers: readonly number[],
  progressByPoem: ProgressByPoem,
  today: CalendarDate,
): number[] {
  return poemNumbers
    .flatMap((poemNumber) => progressByPoem.get(poemNumber) ?? [])
    .filter((progress) => progress.dueDate <= today)
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate))
    .map((progress) => progress.poemNumber);
}

import type { CardSet } from '../card-sets';
import { isCourseLocked, removeLockedPoems } from '../locks';
import { ALL_POEM_NUMBERS } from '../poem';
import { shuffleItems } from '../random';
import { filterByStudyStatus, getDuePoemNumbers, getLevel } from '../study/progress';
import type { LessonPlan } from './lesson';
import { generateQuestions, type StudyContext } from './questions';

const LESSON_POEM_COUNT = 5;
const MAX_LESSON_DUE_POEM_COUNT = 5;
export const MAX_REVIEW_POEM_COUNT = 10;
const MAX_REVIEW_QUESTIONS_PER_POEM = 2;

function getAvailablePoemNumbers(course: CardSet, { isUnlocked }: StudyContext): number[] {
  return isCourseLocked(course, isUnlocked)
    ? []
    : removeLockedPoems(course.poemNumbers, isUnlocked);
}

/** Returns the next unseen poems of `course`, which Learn shows as cards. */
export function selectNewPoemNumbers(course: CardSet, context: StudyContext): number[] {
  const poemNumbers = getAvailablePoemNumbers(course, context);
  return filterByStudyStatus(poemNumbers, context.progressByPoem, 'new').slice(
    0,
    LESSON_POEM_COUNT,
  );
}

export function selectSeenPoemNumbers(course: CardSet, context: StudyContext): number[] {
  return getAvailablePoemNumbers(course, context).filter((poemNumber) =>
    context.progressByPoem.has(poemNumber),
  );
}

/** Returns the due poems of every course, oldest first. */
export function selectDuePoemNumbers({
  progressByPoem,
  isUnlocked,
  today,
}: StudyContext): number[] {
  return getDuePoemNumbers(removeLockedPoems(ALL_POEM_NUMBERS, isUnlocked), progressByPoem, today);
}

/** Returns the earliest due date and the number of poems due on it, or null before any answer. */
export function findNextReview(context: StudyContext) {
  const [date] = [...context.progressByPoem.values()].map((progress) => progress.dueDate).sort();
  if (date === undefined) return null;
  return { date, poemCount: selectDuePoemNumbers({ ...context, today: date }).length };
}

/** Poems not answered today come first, then the lowest level, with ties at random. */
function sortForPractice(course: CardSet, context: StudyContext): number[] {
  const { progressByPoem, today, random } = context;
  const getPoemLevel = (poemNumber: number) => getLevel(progressByPoem.get(poemNumber));
  const isSeenToday = (poemNumber: number) => progressByPoem.get(poemNumber)?.lastSeen === today;
  return shuffleItems(selectSeenPoemNumbers(course, context), random).sort(
    (first, second) =>
      Number(isSeenToday(first)) - Number(isSeenToday(second)) ||
      getPoemLevel(first) - getPoemLevel(second),
  );
}

export function planNewLesson(course: CardSet, context: StudyContext): LessonPlan {
  const requiredPoemNumbers = [
    ...shuffleItems(selectNewPoemNumbers(course, context), context.random),
    ...selectDuePoemNumbers(context).slice(0, MAX_LESSON_DUE_POEM_COUNT),
  ];
  const poemCount = Math.max(LESSON_POEM_COUNT, requiredPoemNumbers.length);
  const poemNumbers = [...new Set([...requiredPoemNumbers, ...sortForPractice(course, context)])];
  const questions = generateQuestions(poemNumbers.slice(0, poemCount), context);
  return { kind: 'new', courseId: course.id, questions };
}

export function planPracticeLesson(course: CardSet, context: StudyContext): LessonPlan {
  const poemNumbers = sortForPractice(course, context).slice(0, LESSON_POEM_COUNT);
  const questions = generateQuestions(poemNumbers, context);
  return { kind: 'practice', courseId: course.id, questions };
}

export function planReviewLesson(context: StudyContext): LessonPlan {
  const poemNumbers = selectDuePoemNumbers(context).slice(0, MAX_REVIEW_POEM_COUNT);
  const questions = generateQuestions(poemNumbers, context, MAX_REVIEW_QUESTIONS_PER_POEM);
  return { kind: 'review', courseId: null, questions };
}

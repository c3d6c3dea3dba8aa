import type { NumberedCourse } from '../card-sets';
import { countAnsweredQuestions, type LessonPlan } from '../lesson/lesson';
import {
  MAX_REVIEW_POEM_COUNT,
  selectDuePoemNumbers,
  selectNewPoemNumbers,
} from '../lesson/lesson-plans';
import type { StudyContext } from '../lesson/questions';

/** `count` is the number of poems in the review, of unanswered questions or of new poems. */
export type Suggestion =
  | { kind: 'review' | 'continueLesson'; count: number }
  | { kind: 'startCourse' | 'continueCourse'; count: number; course: NumberedCourse }
  | { kind: 'play' | 'playOrPractice' };

interface SuggestionInput {
  unfinishedLesson: LessonPlan | null;
  nextCourse: NumberedCourse | undefined;
  isGoalMet: boolean;
}

/** The priority is due reviews, the unfinished lesson, the next new poems, and then play. */
export function getSuggestion(
  context: StudyContext,
  { unfinishedLesson, nextCourse, isGoalMet }: SuggestionInput,
): Suggestion {
  const dueCount = selectDuePoemNumbers(context).length;
  if (dueCount > 0) return { kind: 'review', count: Math.min(dueCount, MAX_REVIEW_POEM_COUNT) };

  if (unfinishedLesson) {
    const { questions } = unfinishedLesson;
    return { kind: 'continueLesson', count: questions.length - countAnsweredQuestions(questions) };
  }

  if (nextCourse) {
    const isStarted = nextCourse.poemNumbers.some((poemNumber) =>
      context.progressByPoem.has(poemNumber),
    );
    return {
      kind: isStarted ? 'continueCourse' : 'startCourse',
      count: selectNewPoemNumbers(nextCourse, context).length,
      course: nextCourse,
    };
  }

  return { kind: isGoalMet ? 'play' : 'playOrPractice' };
}

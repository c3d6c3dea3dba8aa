import type { CalendarDate } from '../calendar-date';
import { filterCardSetsByKind, type CardSet, type NumberedCourse } from '../card-sets';
import { selectNewPoemNumbers } from '../lesson/lesson-plans';
import type { StudyContext } from '../lesson/questions';

/** Returns the empty string, which precedes every date, for a course without progress. */
function getLatestLearnedDate(course: CardSet, { progressByPoem }: StudyContext): CalendarDate {
  const dates = course.poemNumbers.flatMap(
    (poemNumber) => progressByPoem.get(poemNumber)?.firstLearned ?? [],
  );
  return dates.sort().at(-1) ?? '';
}

/**
 * Of the numbered courses with a poem left to learn, returns the one that the user last learned
 * from, or else the first.
 */
export function findNextCourse(
  cardSets: readonly CardSet[],
  context: StudyContext,
): NumberedCourse | undefined {
  const courses = filterCardSetsByKind(cardSets, 'numbered').filter(
    (course) => selectNewPoemNumbers(course, context).length > 0,
  );
  const dates = courses.map((course) => getLatestLearnedDate(course, context));
  const latestDate = [...dates].sort().at(-1);
  return courses.find((_, index) => dates[index] === latestDate);
}

import type { CalendarDate } from './calendar-date';
import type { CardSet, CardSetActivity } from './card-sets';
import type { OpponentId } from './karuta/opponent';

export const FREE_POEM_COUNT = 20;

/** Applies to study and karuta. Reference text, monk-flip and the reciter use every poem. */
export function isPoemLocked(poemNumber: number, isUnlocked: boolean): boolean {
  return !isUnlocked && poemNumber > FREE_POEM_COUNT;
}

export function removeLockedPoems(poemNumbers: readonly number[], isUnlocked: boolean): number[] {
  return poemNumbers.filter((poemNumber) => !isPoemLocked(poemNumber, isUnlocked));
}

export function countLockedPoems(poemNumbers: readonly number[], isUnlocked: boolean): number {
  return poemNumbers.filter((poemNumber) => isPoemLocked(poemNumber, isUnlocked)).length;
}

/** Returns the poems of `cardSet` that the user may use for `activity`. */
export function getActivityPoemNumbers(
  cardSet: CardSet,
  activity: CardSetActivity,
  isUnlocked: boolean,
): readonly number[] {
  return activity === 'reciter'
    ? cardSet.poemNumbers
    : removeLockedPoems(cardSet.poemNumbers, isUnlocked);
}

/** A course that is not locked can still contain locked poems; `removeLockedPoems` drops them. */
export function isCourseLocked(course: CardSet, isUnlocked: boolean): boolean {
  if (isUnlocked) return false;
  if (course.kind === 'syllable' || course.kind === 'theme') return true;
  return course.poemNumbers.length > 0 && removeLockedPoems(course.poemNumbers, false).length === 0;
}

export function isOpponentLocked(opponentId: OpponentId, isUnlocked: boolean): boolean {
  return !isUnlocked && opponentId === 'master';
}

/** `lastStartDate` is the day on which the latest reciter session played its first clip. */
export function isNewReciterSessionLocked(
  lastStartDate: CalendarDate | null,
  today: CalendarDate,
  isUnlocked: boolean,
): boolean {
  return !isUnlocked && lastStartDate === today;
}

import type { Poem } from '../poem';
import { filterByStudyStatus, type ProgressByPoem } from './progress';

/** A title needs `requiredCount` memorized poems, of one `decidingLength` unless that is null. */
export const TITLES = [
  { id: 'memorized10', requiredCount: 10, decidingLength: null },
  { id: 'memorized25', requiredCount: 25, decidingLength: null },
  { id: 'memorized50', requiredCount: 50, decidingLength: null },
  { id: 'memorized75', requiredCount: 75, decidingLength: null },
  { id: 'memorized100', requiredCount: 100, decidingLength: null },
  { id: 'oneSyllable', requiredCount: 7, decidingLength: 1 },
  { id: 'longDeciding', requiredCount: 6, decidingLength: 6 },
] as const;

export type Title = (typeof TITLES)[number];
export type TitleId = Title['id'];

/** Counts the poems that remain to be memorized for `title`. */
export function countRemainingPoems(
  title: Title,
  poems: readonly Poem[],
  progressByPoem: ProgressByPoem,
): number {
  const poemNumbers = poems
    .filter((poem) => title.decidingLength === null || poem.decidingLength === title.decidingLength)
    .map((poem) => poem.number);
  const memorizedCount = filterByStudyStatus(poemNumbers, progressByPoem, 'memorized').length;
  return Math.max(0, title.requiredCount - memorizedCount);
}

export function getQualifiedTitleIds(
  poems: readonly Poem[],
  progressByPoem: ProgressByPoem,
): TitleId[] {
  return TITLES.filter((title) => countRemainingPoems(title, poems, progressByPoem) === 0).map(
    (title) => title.id,
  );
}

/** Returns the earned title that requires the most poems. */
export function findHighestTitle(earnedTitleIds: readonly TitleId[]): Title | undefined {
  return TITLES.filter((title) => earnedTitleIds.includes(title.id)).sort(
    (first, second) => second.requiredCount - first.requiredCount,
  )[0];
}

export function findNextTitle(earnedTitleIds: readonly TitleId[]): Title | undefined {
  return TITLES.find((title) => !earnedTitleIds.includes(title.id));
}

/** The titles for a number of memorized poems share their messages. */
export function getTitleKind(title: Title) {
  return title.decidingLength === null ? 'memorized' : title.id;
}

import { TITLES, type Title, type TitleId } from './study/titles';

/** Returns the earned title that requires the most poems. */
export function findHighestTitle(earnedTitleIds: readonly TitleId[]): Title | undefined {
  return TITLES.filter((title) => earnedTitleIds.includes(title.id)).sort(
    (first, second) => second.requiredCount - first.requiredCount,
  )[0];
}

export function findNextTitle(earnedTitleIds: readonly TitleId[]): Title | undefined {
  return TITLES.find((title) => !earnedTitleIds.includes(title.id));
}

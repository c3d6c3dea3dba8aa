import type { Poem, Season } from '../poem';
import { getStudyStatus, type ProgressByPoem, type StudyStatus } from '../study/progress';

/** A null filter lets every poem pass. */
export interface PoemFilters {
  season: Season | null;
  status: StudyStatus | null;
}

export function matchesFilters(
  poem: Poem,
  { season, status }: PoemFilters,
  progressByPoem: ProgressByPoem,
): boolean {
  if (season !== null && !poem.seasons.includes(season)) return false;
  return status === null || getStudyStatus(progressByPoem.get(poem.number)) === status;
}

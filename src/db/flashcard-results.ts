import { and, eq, min } from 'drizzle-orm';

import type { FlashcardResult } from '../domain/flashcards';
import type { Database } from './database';
import { flashcardResultsTable } from './schema/flashcard-results';

function sortAscending(poemNumbers: readonly number[]): number[] {
  return [...poemNumbers].sort((first, second) => first - second);
}

/** Returns the shortest time of a run without a miss over exactly `poemNumbers`, in any order. */
export function readBestFlashcardTimeMs(
  database: Database,
  poemNumbers: readonly number[],
): number | null {
  const row = database
    .select({ bestTimeMs: min(flashcardResultsTable.totalTimeMs) })
    .from(flashcardResultsTable)
    .where(
      and(
        eq(flashcardResultsTable.poemNumbers, sortAscending(poemNumbers)),
        eq(flashcardResultsTable.missedPoemNumbers, []),
      ),
    )
    .get();
  return row?.bestTimeMs ?? null;
}

export function writeFlashcardResult(
  database: Database,
  result: FlashcardResult,
): { isNewBest: boolean } {
  const previousBestTimeMs = readBestFlashcardTimeMs(database, result.poemNumbers);
  database
    .insert(flashcardResultsTable)
    .values({ ...result, poemNumbers: sortAscending(result.poemNumbers) })
    .run();
  return {
    isNewBest: readBestFlashcardTimeMs(database, result.poemNumbers) !== previousBestTimeMs,
  };
}

import { useCallback } from 'react';

import type { Database } from '../db/database';
import { readBestFlashcardTimeMs } from '../db/flashcard-results';
import { useDatabaseQuery } from './use-database-query';

export function useBestFlashcardTimeMs(poemNumbers: readonly number[]): number | null {
  return useDatabaseQuery(
    useCallback(
      (database: Database) => readBestFlashcardTimeMs(database, poemNumbers),
      [poemNumbers],
    ),
  );
}

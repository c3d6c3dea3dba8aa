import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../db/database';
import { readBestScore, readMatchRecord, type RecordCategory } from '../../db/karuta-results';
import type { OpponentId } from '../../domain/karuta/opponent';
import { useDatabaseQuery } from '../../hooks/use-database-query';

export function useBestScore(
  { mode, isCompetition, fieldSize, cardCount }: RecordCategory,
  beforeResultId?: number,
): number | null {
  return useDatabaseQuery(
    useCallback(
      (database: Database) =>
        readBestScore(database, { mode, isCompetition, fieldSize, cardCount }, beforeResultId),
      [beforeResultId, cardCount, fieldSize, isCompetition, mode],
    ),
  );
}

export function useMatchRecordText(opponent: OpponentId): string {
  const { t } = useTranslation('karuta');
  const record = useDatabaseQuery(
    useCallback((database: Database) => readMatchRecord(database, opponent), [opponent]),
  );
  return t(record.drawCount > 0 ? 'matchRecordWithDraws' : 'matchRecord', { ...record });
}

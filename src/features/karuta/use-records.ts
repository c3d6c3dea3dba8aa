import { useTranslation } from 'react-i18next';

import { readKarutaRecords } from '../../db/karuta-results';
import type { OpponentId } from '../../domain/karuta/opponent';
import { findBestScore, sumMatchRecords } from '../../domain/karuta/records';
import type { GameRules } from '../../domain/karuta/rules';
import { useDatabaseQuery } from '../../hooks/use-database-query';

export function useBestScore(rules: GameRules): number | null {
  return findBestScore(useDatabaseQuery(readKarutaRecords), rules);
}

export function useMatchRecordText(opponent: OpponentId): string {
  const { t } = useTranslation('karuta');
  const record = sumMatchRecords(useDatabaseQuery(readKarutaRecords), opponent);
  return t(record.drawCount > 0 ? 'matchRecordWithDraws' : 'matchRecord', { ...record });
}

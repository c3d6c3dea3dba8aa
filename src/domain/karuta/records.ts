import type { OpponentId } from './opponent';
import { isLowerScoreBetter } from './result';
import type { GameRules } from './rules';

/** Games are compared only with games that agree in all of these. */
export const RECORD_CATEGORY_KEYS = [
  'mode',
  'opponent',
  'isCompetition',
  'fieldSize',
  'cardCount',
] as const;

type RecordCategory = Pick<GameRules, (typeof RECORD_CATEGORY_KEYS)[number]>;

interface MatchRecord {
  winCount: number;
  lossCount: number;
  drawCount: number;
}

/** Summarizes the record-eligible games of one category. */
export interface CategoryRecord extends RecordCategory, MatchRecord {
  minScore: number | null;
  maxScore: number | null;
}

export function findBestScore(
  records: readonly CategoryRecord[],
  category: RecordCategory,
): number | null {
  const record = records.find((candidate) =>
    RECORD_CATEGORY_KEYS.every((key) => candidate[key] === category[key]),
  );
  if (!record) return null;
  return isLowerScoreBetter(category.mode) ? record.minScore : record.maxScore;
}

export function sumMatchRecords(
  records: readonly CategoryRecord[],
  opponent: OpponentId,
): MatchRecord {
  const opponentRecords = records.filter((record) => record.opponent === opponent);
  const sumCounts = (key: keyof MatchRecord) =>
    opponentRecords.reduce((total, record) => total + record[key], 0);
  return {
    winCount: sumCounts('winCount'),
    lossCount: sumCounts('lossCount'),
    drawCount: sumCounts('drawCount'),
  };
}

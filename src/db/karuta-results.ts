import { and, eq, lt, max, min, sql } from 'drizzle-orm';

import { getItemAt } from '../domain/arrays';
import type { OpponentId } from '../domain/karuta/opponent';
import { isLowerScoreBetter, type KarutaResult } from '../domain/karuta/result';
import type { GameRules } from '../domain/karuta/rules';
import type { Database } from './database';
import { karutaResultsTable as results } from './schema/karuta-results';

/** Games are compared only with games that agree in all of these. */
export type RecordCategory = Pick<GameRules, 'mode' | 'isCompetition' | 'fieldSize' | 'cardCount'>;

interface MatchRecord {
  winCount: number;
  lossCount: number;
  drawCount: number;
}

/** Returns the id of the stored result. */
export function writeKarutaResult(database: Database, result: KarutaResult): number {
  const rows = database.insert(results).values(result).returning({ id: results.id }).all();
  return getItemAt(rows, 0).id;
}

export function readKarutaResult(database: Database, resultId: number): KarutaResult | null {
  return database.select().from(results).where(eq(results.id, resultId)).get() ?? null;
}

export function readBestScore(
  database: Database,
  category: RecordCategory,
  beforeResultId?: number,
): number | null {
  const selectBest = isLowerScoreBetter(category.mode) ? min : max;
  const rows = database
    .select({ bestScore: selectBest(results.score) })
    .from(results)
    .where(
      and(
        eq(results.isRecordEligible, true),
        eq(results.mode, category.mode),
        eq(results.isCompetition, category.isCompetition),
        eq(results.fieldSize, category.fieldSize),
        eq(results.cardCount, category.cardCount),
        beforeResultId === undefined ? undefined : lt(results.id, beforeResultId),
      ),
    )
    .all();
  return getItemAt(rows, 0).bestScore;
}

export function readMatchRecord(database: Database, opponent: OpponentId): MatchRecord {
  const { score, opponentScore } = results;
  const rows = database
    .select({
      winCount: sql<number>`count(*) filter (where ${score} > ${opponentScore})`,
      lossCount: sql<number>`count(*) filter (where ${score} < ${opponentScore})`,
      drawCount: sql<number>`count(*) filter (where ${score} = ${opponentScore})`,
    })
    .from(results)
    .where(eq(results.opponent, opponent))
    .all();
  return getItemAt(rows, 0);
}

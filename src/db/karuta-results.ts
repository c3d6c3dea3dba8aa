import { and, eq, lt, max, min, sql } from 'drizzle-orm';

import type { OpponentId } from '../domain/karuta/opponent';
import { isLowerScoreBetter, type KarutaResult } from '../domain/karuta/result';
import type { GameRules } from '../domain/karuta/rules';
import { getItemAt } from '../domain/arrays';
import type { Database } from './database';
import { karutaResultsTable as results } from './schema/karuta-results';

export interface MatchRecord {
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

/** Returns the best score of the games that are comparable with a game under `rules`. */
export function readBestScore(
  database: Database,
  rules: GameRules,
  beforeResultId?: number,
): number | null {
  const selectBest = isLowerScoreBetter(rules.mode) ? min : max;
  const rows = database
    .select({ bestScore: selectBest(results.score) })
    .from(results)
    .where(
      and(
        eq(results.isRecordEligible, true),
        eq(results.mode, rules.mode),
        eq(results.isCompetition, rules.isCompetition),
        eq(results.fieldSize, rules.fieldSize),
        eq(results.cardCount, rules.cardCount),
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

import { and, eq, lt, max, min, sql } from 'drizzle-orm';

import { getItemAt } from '../domain/arrays';
import { RECORD_CATEGORY_KEYS, type CategoryRecord } from '../domain/karuta/records';
import type { KarutaResult } from '../domain/karuta/result';
import type { Database } from './database';
import { karutaResultsTable as results } from './schema/karuta-results';

/** Returns the id of the stored result. */
export function writeKarutaResult(database: Database, result: KarutaResult): number {
  const rows = database.insert(results).values(result).returning({ id: results.id }).all();
  return getItemAt(rows, 0).id;
}

export function readKarutaResult(database: Database, resultId: number): KarutaResult | null {
  return database.select().from(results).where(eq(results.id, resultId)).get() ?? null;
}

export function readKarutaRecords(database: Database, beforeResultId?: number): CategoryRecord[] {
  const { mode, opponent, isCompetition, fieldSize, cardCount, score, opponentScore } = results;
  return database
    .select({
      mode,
      opponent,
      isCompetition,
      fieldSize,
      cardCount,
      minScore: min(score),
      maxScore: max(score),
      winCount: sql<number>`count(*) filter (where ${score} > ${opponentScore})`,
      lossCount: sql<number>`count(*) filter (where ${score} < ${opponentScore})`,
      drawCount: sql<number>`count(*) filter (where ${score} = ${opponentScore})`,
    })
    .from(results)
    .where(
      and(
        eq(results.isRecordEligible, true),
        beforeResultId === undefined ? undefined : lt(results.id, beforeResultId),
      ),
    )
    .groupBy(...RECORD_CATEGORY_KEYS.map((key) => results[key]))
    .all();
}

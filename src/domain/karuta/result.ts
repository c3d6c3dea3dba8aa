import type { GameMode, GameRules } from './rules';
import { calculateScore } from './score';
import { countOpponentCards, type Take } from './takes';

/** A correct guess scores the maximum, so a solo game of mostly guesses must set no record. */
const MAX_SOLO_FAULT_SHARE = 1 / 3;

/**
 * Guessing succeeds too often with fewer poems, because the last cards of a game leave little
 * choice. A drill needs fewer, since a single fault excludes it.
 */
export const MIN_RECORD_POEM_COUNTS = { solo: 16, match: 16, drill: 7 } satisfies Record<
  GameMode,
  number
>;

export interface KarutaResult extends GameRules {
  startedAt: Date;
  /** The result of `calculateScore`, whose unit depends on `mode`. */
  score: number;
  opponentScore: number;
  takes: Take[];
  /** Whether it counts toward the personal best or, for a match, the wins and losses. */
  isRecordEligible: boolean;
}

export function isSetTooSmallForRecords({ mode, poemCount }: GameRules): boolean {
  return poemCount < MIN_RECORD_POEM_COUNTS[mode];
}

/** Returns what keeps a game out of the records, if anything. */
export function findRecordExclusion(
  rules: GameRules,
  takes: readonly Take[],
): 'smallSet' | 'hints' | 'drillFault' | 'soloFaults' | null {
  const { mode, hasHints } = rules;
  if (isSetTooSmallForRecords(rules)) return 'smallSet';
  if (mode === 'match') return null;
  if (hasHints) return 'hints';
  const faultCount = takes.filter((take) => take.fault).length;
  if (mode === 'drill') return faultCount > 0 ? 'drillFault' : null;
  return faultCount / takes.length > MAX_SOLO_FAULT_SHARE ? 'soloFaults' : null;
}

export function createResult(
  rules: GameRules,
  takes: readonly Take[],
  startedAt: Date,
): KarutaResult {
  return {
    ...rules,
    startedAt,
    score: calculateScore(rules.mode, takes),
    opponentScore: countOpponentCards(takes),
    takes: [...takes],
    isRecordEligible: findRecordExclusion(rules, takes) === null,
  };
}

export function isLowerScoreBetter(mode: GameMode): boolean {
  return mode === 'drill';
}

export function isNewBest(result: KarutaResult, previousBestScore: number | null): boolean {
  if (!result.isRecordEligible) return false;
  if (previousBestScore === null) return true;
  return isLowerScoreBetter(result.mode)
    ? result.score < previousBestScore
    : result.score > previousBestScore;
}

export function getMatchOutcome({ score, opponentScore }: KarutaResult): 'win' | 'loss' | 'draw' {
  if (score === opponentScore) return 'draw';
  return score > opponentScore ? 'win' : 'loss';
}

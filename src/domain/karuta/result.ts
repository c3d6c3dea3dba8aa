import type { GameMode, GameRules } from './rules';
import { calculateScore } from './score';
import { countOpponentCards, type Take } from './takes';

/** A correct guess scores the maximum, so a solo game of mostly guesses must set no record. */
const MAX_SOLO_FAULT_SHARE = 1 / 3;

export interface KarutaResult extends GameRules {
  startedAt: Date;
  /** The result of `calculateScore`, whose unit depends on `mode`. */
  score: number;
  opponentScore: number;
  takes: Take[];
  isRecordEligible: boolean;
}

/** Returns what keeps a solo game or a drill from setting a best record, if anything. */
export function findRecordExclusion(
  { mode, hasHints }: GameRules,
  takes: readonly Take[],
): 'hints' | 'drillFault' | 'soloFaults' | null {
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
    isRecordEligible: rules.mode !== 'match' && findRecordExclusion(rules, takes) === null,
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

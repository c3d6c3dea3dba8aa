import type { TFunction } from 'i18next';

import { MIN_RECORD_POEM_COUNTS } from '../../domain/karuta/result';
import type { GameMode } from '../../domain/karuta/rules';
import { isPlayerTake, type Take } from '../../domain/karuta/takes';
import { formatSeconds } from '../../i18n/format-seconds';

export type ScoreUnit = 'points' | 'seconds' | 'cards';

export const SCORE_UNITS = {
  solo: 'points',
  match: 'cards',
  drill: 'seconds',
} as const satisfies Record<GameMode, ScoreUnit>;

const THOUSANDS_BOUNDARY = /\B(?=\d{3}$)/;

/** A `value` in seconds is given in ms. Null has two hyphens, since one dash reads as 一. */
export function formatScore(value: number | null, unit: ScoreUnit): string {
  if (value === null) return '--';
  if (unit === 'seconds') return formatSeconds(value);
  return String(value).replace(THOUSANDS_BOUNDARY, ',');
}

export function formatScoreWithUnit(
  value: number,
  unit: ScoreUnit,
  t: TFunction<'karuta'>,
): string {
  return t('quantity', { value: formatScore(value, unit), unit: t(`units.${unit}`) });
}

export function describeTake(take: Take, t: TFunction<'karuta'>): string {
  if (isPlayerTake(take)) return formatScoreWithUnit(take.responseTimeMs, 'seconds', t);
  return t(take.fault ? 'fault' : 'results.legend.opponent');
}

export function describeSmallSetRule(mode: GameMode, t: TFunction<'karuta'>): string {
  const poemCount = MIN_RECORD_POEM_COUNTS[mode];
  return t(mode === 'match' ? 'smallSet.match' : 'smallSet.practice', { poemCount });
}

import type { TFunction } from 'i18next';

import { getPoem } from '../../../content/poems';
import { isDeadReading, type Outcome, type Reading } from '../../../domain/karuta/reading';
import type { GameMode } from '../../../domain/karuta/rules';
import { calculateTakeScore, DEAD_CARD_PENALTY } from '../../../domain/karuta/score';
import { spellDecidingSyllables } from '../../../domain/poem-text/deciding-syllables';
import { formatScoreWithUnit } from '../score-format';

function getTakeLabel(responseTimeMs: number, mode: GameMode, t: TFunction<'karuta'>): string {
  if (mode === 'match') return t('marks.take');
  if (mode === 'drill') return formatScoreWithUnit(responseTimeMs, 'seconds', t);
  return t('marks.points', { points: calculateTakeScore(responseTimeMs) });
}

/** Returns the word on the card that ended the reading. A pass has none. */
export function getOutcomeLabel(outcome: Outcome, mode: GameMode, t: TFunction<'karuta'>): string {
  switch (outcome.kind) {
    case 'take':
      return getTakeLabel(outcome.responseTimeMs, mode, t);
    case 'fault':
      return mode === 'solo' && isDeadReading(outcome.reading)
        ? t('marks.pointPenalty', { points: DEAD_CARD_PENALTY })
        : t('fault');
    case 'opponentTake':
      return t('marks.opponentTake');
    case 'pass':
      return '';
  }
}

/** Explains a reading that has ended, if competition rules made it differ from a normal one. */
export function getCompetitionNote(reading: Reading, t: TFunction<'karuta'>): string | null {
  if (isDeadReading(reading)) return t('play.deadCard');
  const poem = getPoem(reading.poemNumber);
  if (reading.decidingLength === poem.decidingLength) return null;
  return t('play.shortened', {
    before: poem.decidingUpper,
    after: spellDecidingSyllables(poem, reading.decidingLength),
  });
}

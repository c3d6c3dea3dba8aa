import { getItemAt } from '../arrays';
import type { PoemClip } from '../clip';
import type { Poem } from '../poem';
import { calculateDecidingLength } from '../poem-text/deciding-syllables';
import { pickRandomItem, type RandomSource } from '../random';
import type { Deal } from './deal';
import { sampleOpponentReactionMs } from './opponent';
import type { GameRules } from './rules';

export interface GameEnvironment {
  /** All hundred, in number order. */
  poems: readonly Poem[];
  random: RandomSource;
  getDecidingTimeMs: (poemNumber: number, moraCount: number) => number;
  getClipDurationMs: (clip: PoemClip) => number;
}

/** Its times count from the start of the first clip. */
export interface Reading {
  poemNumber: number;
  /** The slot of the field that holds the card, or null for a dead card. */
  slotIndex: number | null;
  clips: readonly PoemClip[];
  decidingLength: number;
  decidingTimeMs: number;
  /** When the opponent takes or a dead reading ends. Null if only a touch ends the reading. */
  deadlineMs: number | null;
}

export interface Outcome {
  /** `pass` is a dead reading that ended without a touch. */
  kind: 'take' | 'fault' | 'opponentTake' | 'pass';
  reading: Reading;
  touchedSlotIndex: number | null;
  /** From the end of the deciding syllables, and 0 for an earlier touch. */
  responseTimeMs: number;
}

export function isDeadReading(reading: Reading): boolean {
  return reading.slotIndex === null;
}

/** Dead cards are as likely as in one shuffled stack of all unread reading cards. */
function pickPoemNumber({ field, drawPile, deadPile }: Deal, random: RandomSource): number {
  const fieldNumbers = field.filter((poemNumber) => poemNumber !== null);
  const unreadCount = fieldNumbers.length + drawPile.length + deadPile.length;
  return pickRandomItem(random() * unreadCount < deadPile.length ? deadPile : fieldNumbers, random);
}

/** Returns the length of the deciding syllables once `readPoemNumbers` are read (決まり字変化). */
export function calculateCurrentDecidingLength(
  poems: readonly Poem[],
  poemNumber: number,
  readPoemNumbers: readonly number[],
): number {
  const unreadPoems = poems.filter((poem) => !readPoemNumbers.includes(poem.number));
  return calculateDecidingLength(getItemAt(poems, poemNumber - 1), unreadPoems);
}

export function chooseReading(
  rules: GameRules,
  deal: Deal,
  readPoemNumbers: readonly number[],
  { poems, random, getDecidingTimeMs, getClipDurationMs }: GameEnvironment,
): Reading {
  const poemNumber = pickPoemNumber(deal, random);
  const decidingLength = rules.isCompetition
    ? calculateCurrentDecidingLength(poems, poemNumber, readPoemNumbers)
    : getItemAt(poems, poemNumber - 1).decidingLength;
  const decidingTimeMs = getDecidingTimeMs(poemNumber, decidingLength);
  const reading = { poemNumber, decidingLength, decidingTimeMs };
  const upperClip: PoemClip = { kind: 'upper', poemNumber };

  if (deal.deadPile.includes(poemNumber)) {
    const deadlineMs = getClipDurationMs(upperClip);
    return { ...reading, slotIndex: null, clips: [upperClip], deadlineMs };
  }
  const reactionMs = rules.opponent && sampleOpponentReactionMs(rules.opponent, random);
  return {
    ...reading,
    slotIndex: deal.field.indexOf(poemNumber),
    clips:
      rules.mode === 'drill'
        ? [{ kind: 'deciding', poemNumber }]
        : [upperClip, { kind: 'lower', poemNumber }],
    deadlineMs: reactionMs === null ? null : decidingTimeMs + reactionMs,
  };
}

/**
 * Returns the outcome of `reading` at `elapsedMs`, or null while it goes on. A touch at or after
 * the deadline is too late, so the result does not depend on when a timer fires.
 */
export function resolveOutcome(
  reading: Reading,
  elapsedMs: number,
  touchedSlotIndex: number | null,
): Outcome | null {
  const { deadlineMs, decidingTimeMs, slotIndex } = reading;
  if (deadlineMs !== null && elapsedMs >= deadlineMs) {
    const kind = isDeadReading(reading) ? 'pass' : 'opponentTake';
    return { kind, reading, touchedSlotIndex: null, responseTimeMs: deadlineMs - decidingTimeMs };
  }
  const precedesSound = elapsedMs <= 0;
  if (touchedSlotIndex === null || precedesSound) return null;
  return {
    kind: touchedSlotIndex === slotIndex ? 'take' : 'fault',
    reading,
    touchedSlotIndex,
    responseTimeMs: Math.max(0, Math.round(elapsedMs - decidingTimeMs)),
  };
}

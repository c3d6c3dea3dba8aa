import { getItemAt } from '../arrays';
import { PREFACE_POEM_NUMBER } from '../poem';
import { buildCues, type Cue, type CuePosition } from './cues';
import type { ReciterOptions } from './options';
import { getCardNumber, isPoemUnread, PREFACE_CARD_INDEX, type ReciterSession } from './session';

/** An open session, with its position to the verse. Only `session` is stored. */
export interface ReciterProgress {
  session: ReciterSession;
  cues: Cue[];
  position: CuePosition;
}

export function getCurrentCue({ cues, position }: ReciterProgress): Cue {
  return getItemAt(cues, position.cueIndex);
}

function getLastCardIndex(cues: readonly Cue[]): number {
  return getItemAt(cues, cues.length - 1).cardIndex;
}

export function moveToPosition(
  { session, cues }: Omit<ReciterProgress, 'position'>,
  position: CuePosition,
): ReciterProgress {
  const { cardIndex, kind } = getItemAt(cues, position.cueIndex);
  const isBeforeUpperVerse =
    kind === 'previousLower' || (kind === 'upper' && position.phase === 'pending');
  const readCount = Math.max(session.readCount, isBeforeUpperVerse ? cardIndex : cardIndex + 1);
  return { session: { ...session, cardIndex, readCount }, cues, position };
}

/** Moves to the start of `cardIndex`, or of the nearest card that `reading.cues` has. */
export function moveToCard(
  reading: Omit<ReciterProgress, 'position'>,
  cardIndex: number,
): ReciterProgress {
  const targetIndex = Math.min(cardIndex, getLastCardIndex(reading.cues));
  const cueIndex = reading.cues.findIndex((cue) => cue.cardIndex >= targetIndex);
  return moveToPosition(reading, { cueIndex, phase: 'pending' });
}

export function openReading(session: ReciterSession): ReciterProgress {
  return moveToCard({ session, cues: buildCues(session) }, session.cardIndex);
}

/** Moves to the start of the first verse that has not been read to its end. */
export function moveToResumePosition(reading: ReciterProgress): ReciterProgress {
  const { cueIndex, phase } = reading.position;
  return moveToPosition(reading, {
    cueIndex: phase === 'ended' ? cueIndex + 1 : cueIndex,
    phase: 'pending',
  });
}

/** True during the auto-advance gap, and at the stop that replaces it. */
export function isAwaitingNextCard(reading: ReciterProgress): boolean {
  return reading.position.phase === 'ended' && getCurrentCue(reading).isLastOfCard;
}

export function isLastCard({ session, cues }: ReciterProgress): boolean {
  return session.cardIndex === getLastCardIndex(cues);
}

/** False until the upper verse of the current card starts, so that a double tap skips no card. */
export function canLeaveCard({ session }: ReciterProgress): boolean {
  return session.readCount >= getCardNumber(session);
}

/** Returns the poem that the screen may show, or null while that would reveal an unread card. */
export function getVisiblePoemNumber(reading: ReciterProgress): number | null {
  const { poemNumber } = getCurrentCue(reading);
  return isPoemUnread(reading.session, poemNumber) ? null : poemNumber;
}

export function getReportablePoemNumber(reading: ReciterProgress): number | null {
  const poemNumber = getVisiblePoemNumber(reading);
  return poemNumber === PREFACE_POEM_NUMBER ? null : poemNumber;
}

/** Restarts the current card under the new options, unless it has ended in the same order. */
export function applyOptions(
  reading: ReciterProgress,
  changes: Partial<ReciterOptions>,
): ReciterProgress {
  const { session } = reading;
  const options = { ...session.options, ...changes };
  const changed = openReading({ ...session, options });
  if (changes.readsPreface && session.cardIndex === 0) {
    return moveToCard(changed, PREFACE_CARD_INDEX);
  }
  const isSameCard = changed.session.cardIndex === session.cardIndex;
  const isSameOrder = options.readingOrder === session.options.readingOrder;
  if (!isAwaitingNextCard(reading) || !isSameCard || !isSameOrder) return changed;
  const nextCard = moveToCard(changed, session.cardIndex + 1);
  return moveToPosition(changed, { cueIndex: nextCard.position.cueIndex - 1, phase: 'ended' });
}

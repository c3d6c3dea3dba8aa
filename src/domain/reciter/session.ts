import type { CalendarDate } from '../calendar-date';
import { PREFACE_POEM_NUMBER } from '../poem';
import { shuffleItems, type RandomSource } from '../random';
import type { ReciterOptions } from './options';

export const PREFACE_CARD_INDEX = -1;

export interface ReciterSession {
  id: number;
  /** The day on which the first clip played, or null until then. */
  startDate: CalendarDate | null;
  /** In reading order. */
  poemNumbers: number[];
  /**
   * The index of the current card in `poemNumbers`. It is `PREFACE_CARD_INDEX` for the prefatory
   * poem, and `poemNumbers.length` for the final lower verse of the competition order.
   */
  cardIndex: number;
  /** The number of cards whose upper verse has started. Going back does not lower it. */
  readCount: number;
  options: ReciterOptions;
  state: 'ready' | 'reading' | 'paused' | 'finished';
}

export type NewReciterSession = Omit<ReciterSession, 'id'>;

export interface ReciterCard {
  cardIndex: number;
  poemNumber: number;
}

export function createReciterSession(
  poemNumbers: readonly number[],
  options: ReciterOptions,
  random: RandomSource,
): NewReciterSession {
  if (poemNumbers.length === 0) {
    throw new RangeError('poemNumbers must hold at least 1 poem, received 0');
  }
  return {
    startDate: null,
    poemNumbers: shuffleItems(poemNumbers, random),
    cardIndex: options.readsPreface ? PREFACE_CARD_INDEX : 0,
    readCount: 0,
    options,
    state: 'ready',
  };
}

export function isSessionUnfinished({ state }: ReciterSession): boolean {
  return state === 'reading' || state === 'paused';
}

/** Returns the `n` of "n / 100", which is 0 during the prefatory poem. */
export function getCardNumber({ cardIndex, poemNumbers }: ReciterSession): number {
  return Math.min(cardIndex + 1, poemNumbers.length);
}

/** Returns the cards in reading order, with the prefatory poem first when it is read. */
export function getCards({ poemNumbers, options }: ReciterSession): ReciterCard[] {
  const cards = poemNumbers.map((poemNumber, cardIndex) => ({ cardIndex, poemNumber }));
  if (!options.readsPreface) return cards;
  return [{ cardIndex: PREFACE_CARD_INDEX, poemNumber: PREFACE_POEM_NUMBER }, ...cards];
}

export function getReadCards(session: ReciterSession): ReciterCard[] {
  return getCards(session).filter(({ cardIndex }) => cardIndex < session.readCount);
}

export function isPoemUnread({ poemNumbers, readCount }: ReciterSession, poemNumber: number) {
  return poemNumbers.includes(poemNumber, readCount);
}

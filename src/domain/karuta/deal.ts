import { shuffleItems, type RandomSource } from '../random';
import type { GameRules } from './rules';

/** Where the cards of a game are. Each item is a poem number. */
export interface Deal {
  /** Indexed by slot. A slot is null once no card is left to refill it. */
  field: readonly (number | null)[];
  drawPile: readonly number[];
  /** The unread dead cards (空札), which are never on the field. */
  deadPile: readonly number[];
  /** The cards that refill `drawPile`. Empty unless the set has fewer poems than the game reads. */
  reusablePoemNumbers: readonly number[];
}

export function dealCards(
  { mode, isCompetition, fieldSize, cardCount }: GameRules,
  poemNumbers: readonly number[],
  random: RandomSource,
): Deal {
  const shuffledNumbers = shuffleItems(poemNumbers, random);
  const endsWithEmptyField = mode === 'match' || isCompetition;
  return {
    field: shuffledNumbers.slice(0, fieldSize),
    drawPile: shuffledNumbers.slice(fieldSize, endsWithEmptyField ? cardCount : undefined),
    deadPile: isCompetition ? shuffledNumbers.slice(cardCount, 2 * cardCount) : [],
    reusablePoemNumbers: poemNumbers.length < cardCount ? poemNumbers : [],
  };
}

/** The card that was just read comes last, so it returns at once only if no other card can. */
function reshuffleDrawPile(deal: Deal, readPoemNumber: number, random: RandomSource): number[] {
  if (deal.reusablePoemNumbers.length === 0) return [];
  const usedNumbers = deal.reusablePoemNumbers.filter((number) => !deal.field.includes(number));
  return [...shuffleItems(usedNumbers, random), readPoemNumber];
}

/** Removes the card of `poemNumber` and refills its slot. No other card moves. */
export function removeCard(deal: Deal, poemNumber: number, random: RandomSource): Deal {
  if (deal.deadPile.includes(poemNumber)) {
    return { ...deal, deadPile: deal.deadPile.filter((number) => number !== poemNumber) };
  }
  const [replacement = null, ...drawPile] =
    deal.drawPile.length > 0 ? deal.drawPile : reshuffleDrawPile(deal, poemNumber, random);
  const field = deal.field.map((number) => (number === poemNumber ? replacement : number));
  return { ...deal, field, drawPile };
}

import type { Poem } from './poem';
import { calculateDecidingLength, splitUpperKana } from './poem-text/deciding-syllables';
import { getPhrases } from './poem-text/phrases';
import { findFirstDifferingKanaIndex } from './poem-text/taking-card-text';

const MIN_COMMON_PREFIX_LENGTH = 2;

export interface SimilarCard {
  poem: Poem;
  /** The index of the first sound or kana that differs from the compared poem. */
  differenceIndex: number;
}

/** Returns the other poems, those with the longest common prefix first. */
function compareWithOthers(
  poem: Poem,
  poems: readonly Poem[],
  findDifferenceIndex: (otherPoem: Poem) => number,
): SimilarCard[] {
  return poems
    .filter((otherPoem) => otherPoem.number !== poem.number)
    .map((otherPoem) => ({ poem: otherPoem, differenceIndex: findDifferenceIndex(otherPoem) }))
    .sort((first, second) => second.differenceIndex - first.differenceIndex);
}

/**
 * Returns the 友札 of `poem`: the poems that start with the same two sounds or, when there are
 * none, with the same sound.
 */
export function findSameOpeningCards(poem: Poem, poems: readonly Poem[]): SimilarCard[] {
  const minPrefixLength =
    poem.decidingLength > MIN_COMMON_PREFIX_LENGTH ? MIN_COMMON_PREFIX_LENGTH : 1;
  return compareWithOthers(
    poem,
    poems,
    (otherPoem) => calculateDecidingLength(poem, [otherPoem]) - 1,
  ).filter(({ differenceIndex }) => differenceIndex >= minPrefixLength);
}

/**
 * Splits the modern reading around the differing sound, up to the end of that sound's phrase. The
 * kana up to that sound are those of `decidingUpper`, which spells the おう of poem 44 as おお.
 */
export function splitAtDifference({ poem, differenceIndex }: SimilarCard) {
  const { deciding, rest } = splitUpperKana(poem, differenceIndex + 1);
  const decidingKana = [...poem.decidingUpper];
  const opening = deciding.replace(/\S/g, (kana) => decidingKana.shift() ?? kana);
  return {
    prefix: opening.slice(0, -1),
    differingKana: opening.slice(-1),
    suffix: rest.slice(0, rest.indexOf(' ')),
  };
}

function getLastPhrase(poem: Poem) {
  return getPhrases(poem, 'historical').at(-1);
}

/**
 * Returns the taking cards that start with the same two kana or end with the same phrase, as they
 * are printed with the setting `noVoicingMarks`.
 */
export function findSimilarTakingCards(
  poem: Poem,
  poems: readonly Poem[],
  noVoicingMarks: boolean,
): SimilarCard[] {
  const lastPhrase = getLastPhrase(poem);
  return compareWithOthers(poem, poems, (otherPoem) =>
    findFirstDifferingKanaIndex(poem, otherPoem, noVoicingMarks),
  ).filter(
    (card) =>
      card.differenceIndex >= MIN_COMMON_PREFIX_LENGTH || getLastPhrase(card.poem) === lastPhrase,
  );
}

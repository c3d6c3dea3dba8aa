import type { Poem } from '../poem';
import { findFirstDifferingKanaIndex } from '../poem-text/taking-card-text';
import { shuffleItems, type RandomSource } from '../random';
import { CHOICE_COUNT } from './lesson';

const MIN_SIMILAR_PREFIX_LENGTH = 2;

/** Each weight exceeds the sum of the following ones, so they apply in this order. */
const SAME_DECIDING_LENGTH_WEIGHT = 4;
const SEEN_WEIGHT = 2;
const CONFUSABLE_WEIGHT = 1;

export function hasSimilarTakingCard(poem: Poem, otherPoem: Poem): boolean {
  return findFirstDifferingKanaIndex(poem, otherPoem, true) >= MIN_SIMILAR_PREFIX_LENGTH;
}

function scoreDistractor(poem: Poem, distractor: Poem, isSeen: boolean): number {
  const isConfusable =
    poem.spokenReading[0] === distractor.spokenReading[0] || hasSimilarTakingCard(poem, distractor);
  return (
    (distractor.decidingLength === poem.decidingLength ? SAME_DECIDING_LENGTH_WEIGHT : 0) +
    (isSeen ? SEEN_WEIGHT : 0) +
    (isConfusable ? CONFUSABLE_WEIGHT : 0)
  );
}

/** Returns the numbers of `poem` and of three distractors from `candidatePoems`, shuffled. */
export function selectChoices(
  poem: Poem,
  candidatePoems: readonly Poem[],
  seenPoemNumbers: ReadonlySet<number>,
  random: RandomSource,
): number[] {
  const distractorNumbers = shuffleItems(candidatePoems, random)
    .filter((candidate) => candidate.number !== poem.number)
    .map((candidate) => ({
      poemNumber: candidate.number,
      score: scoreDistractor(poem, candidate, seenPoemNumbers.has(candidate.number)),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, CHOICE_COUNT - 1)
    .map(({ poemNumber }) => poemNumber);
  return shuffleItems([poem.number, ...distractorNumbers], random);
}

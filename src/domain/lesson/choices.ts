import type { Poem } from '../poem';
import { shuffleItems, type RandomSource } from '../random';
import { findSimilarTakingCards } from '../similar-cards';
import { CHOICE_COUNT } from './lesson';

/** Each weight exceeds the sum of the following ones, so they apply in this order. */
const SAME_DECIDING_LENGTH_WEIGHT = 4;
const SEEN_WEIGHT = 2;
const CONFUSABLE_WEIGHT = 1;

/** Returns the numbers of `poem` and of three distractors from `candidatePoems`, shuffled. */
export function selectChoices(
  poem: Poem,
  candidatePoems: readonly Poem[],
  seenPoemNumbers: ReadonlySet<number>,
  random: RandomSource,
): number[] {
  const similarPoems = findSimilarTakingCards(poem, candidatePoems, true).map((card) => card.poem);

  function scoreDistractor(distractor: Poem): number {
    const isConfusable =
      distractor.spokenReading[0] === poem.spokenReading[0] || similarPoems.includes(distractor);
    return (
      (distractor.decidingLength === poem.decidingLength ? SAME_DECIDING_LENGTH_WEIGHT : 0) +
      (seenPoemNumbers.has(distractor.number) ? SEEN_WEIGHT : 0) +
      (isConfusable ? CONFUSABLE_WEIGHT : 0)
    );
  }

  const distractorNumbers = shuffleItems(candidatePoems, random)
    .filter((candidate) => candidate.number !== poem.number)
    .map((candidate) => ({ poemNumber: candidate.number, score: scoreDistractor(candidate) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, CHOICE_COUNT - 1)
    .map(({ poemNumber }) => poemNumber);
  return shuffleItems([poem.number, ...distractorNumbers], random);
}

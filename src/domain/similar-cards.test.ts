import { getPoem, POEMS } from '../content/poems';
import {
  findSameOpeningCards,
  findSimilarTakingCards,
  splitAtDifference,
  type SimilarCard,
} from './similar-cards';

/** Returns `[poemNumber, differenceIndex]` pairs. */
function toPairs(cards: SimilarCard[]): number[][] {
  return cards.map(({ poem, differenceIndex }) => [poem.number, differenceIndex]);
}

describe('cards with the same opening', () => {
  const findPairs = (poemNumber: number) =>
    toPairs(findSameOpeningCards(getPoem(poemNumber), POEMS));

  test('lists the other あさぼらけ before あさぢふ', () => {
    expect(findPairs(31)).toEqual([
      [64, 5],
      [39, 2],
    ]);
  });

  test('compares sounds, so あふこと pairs with おほえ and おほけ', () => {
    expect(findPairs(44)).toEqual([
      [60, 2],
      [95, 2],
    ]);
  });

  test('pairs a two-syllable poem by its first sound', () => {
    expect(findPairs(74)).toEqual([[65, 1]]);
  });

  test('finds none only for the seven one-syllable poems', () => {
    const poems = POEMS.filter((poem) => findPairs(poem.number).length === 0);
    expect(poems.map((poem) => poem.number)).toEqual([18, 22, 57, 70, 77, 81, 87]);
  });

  test('marks a difference that lies within the deciding syllables of the listed poem', () => {
    const cards = POEMS.flatMap((poem) => findSameOpeningCards(poem, POEMS));
    expect(cards.filter((card) => card.differenceIndex >= card.poem.decidingLength)).toEqual([]);
  });
});

test.each([
  [64, 5, { prefix: 'あさぼらけ ', differingKana: 'う', suffix: 'じのかわぎり' }],
  [83, 4, { prefix: 'よのなか', differingKana: 'よ', suffix: '' }],
  [39, 2, { prefix: 'あさ', differingKana: 'じ', suffix: 'うの' }],
  [44, 1, { prefix: 'お', differingKana: 'お', suffix: 'ことの' }],
  [44, 2, { prefix: 'おお', differingKana: 'こ', suffix: 'との' }],
])('splits the opening of poem %i at index %i', (poemNumber, differenceIndex, expected) => {
  expect(splitAtDifference({ poem: getPoem(poemNumber), differenceIndex })).toEqual(expected);
});

describe('similar taking cards', () => {
  const findPairs = (poemNumber: number, noVoicingMarks = false) =>
    toPairs(findSimilarTakingCards(getPoem(poemNumber), POEMS, noVoicingMarks));

  test('lists a card with the same start before one with the same last phrase', () => {
    expect(findPairs(20)).toEqual([
      [88, 6],
      [77, 0],
    ]);
  });

  test('ignores cards that share only the first kana', () => {
    expect(findPairs(60)).toEqual([]);
  });

  test('pairs いづこ with いつみ only on cards without voicing marks', () => {
    expect([findPairs(27), findPairs(27, true)]).toEqual([[], [[70, 2]]]);
  });

  test('is symmetric', () => {
    for (const poem of POEMS) {
      for (const card of findSimilarTakingCards(poem, POEMS, false)) {
        expect(findPairs(card.poem.number)).toContainEqual([poem.number, card.differenceIndex]);
      }
    }
  });
});

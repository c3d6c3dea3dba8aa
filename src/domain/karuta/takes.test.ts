import { createTakes } from '../../../dev/sample-karuta';
import { createRange } from '../arrays';
import { calculateAverageResponseMs, countTakeStreak, selectFollowUpTakes } from './takes';
import type { Take } from './takes';

function selectPoemNumbers(items: Partial<Take>[]): number[] {
  return selectFollowUpTakes(createTakes(items)).map((take) => take.poemNumber);
}

test('has no average when the player took no card', () => {
  expect(
    calculateAverageResponseMs(createTakes([{ fault: true }, { byOpponent: true }])),
  ).toBeNull();
});

test('counts the streak from the last card that the player lost', () => {
  expect(countTakeStreak(createTakes([{}, { byOpponent: true }, {}, {}]))).toBe(2);
});

describe('the follow-up drill', () => {
  test('has the missed cards, then the slowest', () => {
    const items = [{}, { responseTimeMs: 5000 }, { byOpponent: true }, { fault: true }];
    expect(selectPoemNumbers(items)).toEqual([4, 3, 2, 1]);
  });

  test('has 8 cards at most', () => {
    const items = createRange(10).map((index) => ({ responseTimeMs: index }));
    expect(selectPoemNumbers(items)).toEqual([10, 9, 8, 7, 6, 5, 4, 3]);
  });

  test('has a card once although it was read twice', () => {
    expect(selectPoemNumbers([{ poemNumber: 7 }, { poemNumber: 7, fault: true }])).toEqual([7]);
  });

  test('has no dead card', () => {
    expect(selectPoemNumbers([{}, { fault: true, isDeadCard: true }])).toEqual([1]);
  });
});

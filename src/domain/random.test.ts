import { createSeededRandom } from '../../dev/seeded-random';
import { createRange } from './arrays';
import { pickRandomItem, shuffleItems } from './random';

test('a shuffle keeps every item once', () => {
  const shuffledItems = shuffleItems(createRange(96), createSeededRandom(1));
  expect(shuffledItems.sort((first, second) => first - second)).toEqual(createRange(96));
});

test('a shuffle of 96 items changes their order', () => {
  expect(shuffleItems(createRange(96), createSeededRandom(1))).not.toEqual(createRange(96));
});

test('the highest random value picks the last item', () => {
  expect(pickRandomItem(['a', 'b', 'c'], () => 0.999)).toBe('c');
});

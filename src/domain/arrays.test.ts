import { chunkItems } from './arrays';

test('chunkItems puts the remainder in a shorter last chunk', () => {
  expect(chunkItems([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
});

test('chunkItems adds no empty chunk when chunkSize divides the length', () => {
  expect(chunkItems([1, 2], 2)).toEqual([[1, 2]]);
});

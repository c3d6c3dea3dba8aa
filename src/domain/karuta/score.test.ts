import { createTakes } from '../../../dev/sample-karuta';
import { calculateScore, calculateTakeScore } from './score';

const DEAD_CARD_FAULT = { fault: true, isDeadCard: true };

test.each([
  [100, 0],
  [100, 999],
  [90, 1000],
  [80, 2400],
  [10, 9000],
  [10, 60_000],
])('scores %i for a take %i ms after the deciding syllables', (expectedScore, responseTimeMs) => {
  expect(calculateTakeScore(responseTimeMs)).toBe(expectedScore);
});

test('scores 0 for a fault in solo', () => {
  expect(calculateScore('solo', createTakes([{}, { fault: true }]))).toBe(90);
});

test('subtracts 50 points for a touch during a dead reading', () => {
  expect(calculateScore('solo', createTakes([{}, DEAD_CARD_FAULT]))).toBe(40);
});

test('keeps the solo total at 0 or more after each reading', () => {
  expect(calculateScore('solo', createTakes([DEAD_CARD_FAULT, {}]))).toBe(90);
});

test('subtracts one card for a fault in a match', () => {
  const takes = createTakes([{}, {}, { byOpponent: true }, { fault: true, byOpponent: true }]);
  expect(calculateScore('match', takes)).toBe(1);
});

test('subtracts nothing for a fault with no card in hand', () => {
  expect(calculateScore('match', createTakes([DEAD_CARD_FAULT, {}]))).toBe(1);
});

test('leaves faults out of the average of a drill', () => {
  const takes = createTakes([{}, { responseTimeMs: 2000 }, { responseTimeMs: 9000, fault: true }]);
  expect(calculateScore('drill', takes)).toBe(1500);
});

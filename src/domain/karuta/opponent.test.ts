import { createSeededRandom } from '../../../dev/seeded-random';
import { createRange } from '../arrays';
import { OPPONENT_IDS, sampleOpponentReactionMs, type OpponentId } from './opponent';

const SAMPLE_COUNT = 50_000;

function sampleReactionsMs(opponent: OpponentId): number[] {
  const random = createSeededRandom(OPPONENT_IDS.indexOf(opponent));
  return createRange(SAMPLE_COUNT).flatMap(() => sampleOpponentReactionMs(opponent, random) ?? []);
}

test.each([
  ['fawn', 3000, 5000],
  ['cat', 1500, 3000],
  ['master', 600, 1200],
] as const)('the %s reacts in %i to %i ms', (opponent, minMs, maxMs) => {
  const reactionsMs = sampleReactionsMs(opponent);
  expect([Math.min(...reactionsMs), Math.max(...reactionsMs)]).toEqual([minMs, maxMs]);
});

test.each(OPPONENT_IDS)('the %s misses 5% of the readings', (opponent) => {
  expect(1 - sampleReactionsMs(opponent).length / SAMPLE_COUNT).toBeCloseTo(0.05, 2);
});

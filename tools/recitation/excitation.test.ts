import { generateExcitation } from './excitation';
import { SAMPLES_PER_MS } from './signal';
import { buildTimeline } from './timeline';

test('the excitations of あきの and あきか first differ at 500 ms', () => {
  const first = generateExcitation({ ...buildTimeline(1, 'upper'), durationMs: 510 });
  const second = generateExcitation({ ...buildTimeline(79, 'upper'), durationMs: 510 });
  expect(first.findIndex((sample, index) => sample !== second[index]) / SAMPLES_PER_MS).toBe(500);
});

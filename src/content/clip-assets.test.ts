import { SILENCE_DURATIONS_MS } from '../domain/clip';
import type { Clip } from '../domain/clip';
import { ALL_POEM_NUMBERS } from '../domain/poem';
import { getClipAsset } from './clip-assets';

test('each of the 306 clips has its own asset', () => {
  const clips: Clip[] = [
    { kind: 'upper', poemNumber: 0 },
    { kind: 'lower', poemNumber: 0 },
    ...(['upper', 'lower', 'deciding'] as const).flatMap((kind) =>
      ALL_POEM_NUMBERS.map((poemNumber) => ({ kind, poemNumber })),
    ),
    ...SILENCE_DURATIONS_MS.map((durationMs) => ({ kind: 'silence' as const, durationMs })),
  ];
  expect(new Set(clips.map(getClipAsset)).size).toBe(306);
});

test('the prefatory poem has no deciding clip', () => {
  expect(() => getClipAsset({ kind: 'deciding', poemNumber: 0 })).toThrow('received 000-deciding');
});

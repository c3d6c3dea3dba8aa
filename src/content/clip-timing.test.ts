import timingJson from '../../assets/audio/timing.json';
import { splitMoras } from '../domain/moras';
import { poemTimingSchema } from '../domain/recitation-timing';
import {
  getClipBoundariesMs,
  getClipDurationMs,
  getDecidingTimeMs,
  getPhraseIndex,
  getStartedMoraCount,
} from './clip-timing';
import { POEMS, PREFACE_POEM } from './poems';

const TIMINGS = Object.values(timingJson).map((timing) => poemTimingSchema.parse(timing));

test('every phrase has one end time for each mora of its spoken reading', () => {
  const timeCounts = TIMINGS.map(({ upper, lower }) =>
    [...upper.moraEndTimesMs, ...lower.moraEndTimesMs].map((timesMs) => timesMs.length),
  );
  const moraCounts = [PREFACE_POEM, ...POEMS].map(({ spokenReading }) =>
    spokenReading.split(' ').map((phrase) => splitMoras(phrase).length),
  );
  expect(timeCounts).toEqual(moraCounts);
});

test('every deciding clip holds exactly the deciding syllables', () => {
  const moraCounts = POEMS.map((poem) =>
    getStartedMoraCount({ kind: 'deciding', poemNumber: poem.number }, 60_000),
  );
  expect(moraCounts).toEqual(POEMS.map((poem) => poem.decidingLength));
});

test('each shortened deciding length has its own time', () => {
  const timesMs = [1, 2, 3, 4, 5, 6].map((moraCount) => getDecidingTimeMs(31, moraCount));
  expect(timesMs).toEqual([300, 500, 700, 900, 1100, 1320]);
});

test('a held deciding mora counts its normal duration', () => {
  expect(getClipDurationMs({ kind: 'deciding', poemNumber: 83 })).toBe(1100);
});

test('rejects a mora count above the deciding length', () => {
  expect(() => getDecidingTimeMs(17, 3)).toThrow('moraCount must be between 1 and 2, received 3');
});

test('rejects an unknown poem number', () => {
  expect(() => getClipDurationMs({ kind: 'upper', poemNumber: 101 })).toThrow('received 101');
});

test('the boundaries of a list end with its total duration', () => {
  const boundariesMs = getClipBoundariesMs([
    { kind: 'upper', poemNumber: 1 },
    { kind: 'silence', durationMs: 850 },
    { kind: 'lower', poemNumber: 1 },
  ]);
  expect(boundariesMs).toEqual([0, 7810, 8660, 17_260]);
});

test.each([
  ['upper', 0, 0],
  ['upper', 1649, 0],
  ['upper', 1650, 1],
  ['upper', 7810, 2],
  ['lower', 0, 3],
  ['lower', 60_000, 4],
  ['deciding', 60_000, 0],
] as const)('the %s clip at %d ms is in phrase %d', (kind, timeMs, phraseIndex) => {
  expect(getPhraseIndex({ kind, poemNumber: 1 }, timeMs)).toBe(phraseIndex);
});

test.each([
  ['upper', 100, 0],
  ['upper', 101, 1],
  ['upper', 1600, 5],
  ['upper', 60_000, 18],
  ['lower', 400, 2],
] as const)('the %s clip at %d ms has begun %d moras', (kind, timeMs, moraCount) => {
  expect(getStartedMoraCount({ kind, poemNumber: 1 }, timeMs)).toBe(moraCount);
});

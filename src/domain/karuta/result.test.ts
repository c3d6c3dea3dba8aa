import { createRules, createTakes } from '../../../dev/sample-karuta';
import {
  chooseRandomSlot,
  getFirstPoemNumbers,
  simulateGame,
  type TestGameOptions,
} from '../../../test/karuta-simulation';
import { createRange } from '../arrays';
import { createResult, getMatchOutcome, isNewBest, MIN_RECORD_POEM_COUNTS } from './result';
import type { GameOptions } from './rules';
import type { Take } from './takes';

const STARTED_AT = new Date(0);

function createSampleResult(options: Partial<GameOptions>, items: Partial<Take>[]) {
  return createResult(createRules(options), createTakes(items), STARTED_AT);
}

function simulateRandomTapping(options: TestGameOptions, gameCount = 1000) {
  return createRange(gameCount).map((seed) => {
    const { rules, takes } = simulateGame({ ...options, seed }, chooseRandomSlot).finalGame;
    return createResult(rules, takes, STARTED_AT);
  });
}

test.each([
  ['win', [{}, {}, { byOpponent: true }]],
  ['draw', [{}, { byOpponent: true }]],
  ['loss', [{}, { fault: true, byOpponent: true }]],
])('a match is a %s after the takes %j', (expectedOutcome, items) => {
  expect(getMatchOutcome(createSampleResult({ opponent: 'cat' }, items))).toBe(expectedOutcome);
});

test.each([
  [null, true],
  [80, true],
  [90, false],
])('90 points against a best of %s: isNewBest is %s', (previousBest, expected) => {
  expect(isNewBest(createSampleResult({}, [{}]), previousBest)).toBe(expected);
});

test.each([
  [1100, true],
  [900, false],
])(
  'a drill average of 1000 ms against a best of %i ms: isNewBest is %s',
  (previousBest, expected) => {
    expect(isNewBest(createSampleResult({ mode: 'drill' }, [{}]), previousBest)).toBe(expected);
  },
);

test('a game with hints sets no record', () => {
  expect(isNewBest(createSampleResult({ hasHints: true }, [{}]), null)).toBe(false);
});

test('a drill with one fault sets no record', () => {
  const result = createSampleResult({ mode: 'drill' }, [{}, {}, {}, { fault: true }]);
  expect(isNewBest(result, null)).toBe(false);
});

test('a solo game with faults in a third of its readings can set a record', () => {
  expect(isNewBest(createSampleResult({}, [{}, {}, { fault: true }]), null)).toBe(true);
});

test.each([
  ['solo', 15, false],
  ['solo', 16, true],
  ['match', 15, false],
  ['match', 16, true],
  ['drill', 6, false],
  ['drill', 7, true],
] as const)('%s with %i poems has isRecordEligible %s', (mode, poemCount, expected) => {
  const result = createResult(createRules({ mode }, poemCount), createTakes([{}]), STARTED_AT);
  expect(result.isRecordEligible).toBe(expected);
});

test.each([
  ['solo', false],
  ['solo', true],
  ['match', false],
  ['match', true],
  ['drill', false],
] as const)(
  'tapping without listening earns a win or a record in at most 6 of 300 games of %s with isCompetition %s and the smallest set that counts',
  (mode, isCompetition) => {
    const poemNumbers = getFirstPoemNumbers(MIN_RECORD_POEM_COUNTS[mode]);
    const successes = simulateRandomTapping({ mode, isCompetition, poemNumbers }, 300).filter(
      (result) => (mode === 'match' ? getMatchOutcome(result) === 'win' : result.isRecordEligible),
    );
    expect(successes.length).toBeLessThanOrEqual(6);
  },
);

describe.each([4, 8])('tapping without listening on a field of %i', (fieldSize) => {
  test('wins at most 1 of 1000 matches against the fawn', () => {
    const outcomes = simulateRandomTapping({ opponent: 'fawn', fieldSize }).map(getMatchOutcome);
    expect(outcomes.filter((outcome) => outcome === 'win').length).toBeLessThanOrEqual(1);
  });

  test.each(['solo', 'drill'] as const)('sets no first record in 1000 games of %s', (mode) => {
    const results = simulateRandomTapping({ mode, fieldSize });
    expect(results.filter((result) => isNewBest(result, null))).toHaveLength(0);
  });
});

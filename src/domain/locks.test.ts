import { PRESET_CARD_SETS } from '../content/card-sets';
import { buildCustomCardSet } from './card-sets';
import { OPPONENT_IDS } from './karuta/opponent';
import {
  isCourseLocked,
  isNewReciterSessionLocked,
  isOpponentLocked,
  removeLockedPoems,
} from './locks';

test('a free user keeps poems 1 to 20', () => {
  expect(removeLockedPoems([1, 20, 21, 100], false)).toEqual([1, 20]);
});

test('the purchase opens every poem', () => {
  expect(removeLockedPoems([1, 20, 21, 100], true)).toEqual([1, 20, 21, 100]);
});

test('a free user opens course 1 and the color groups, but no syllable or theme course', () => {
  const openIds = PRESET_CARD_SETS.filter((course) => !isCourseLocked(course, false)).map(
    ({ id }) => id,
  );
  expect(openIds).toEqual([
    'all',
    'course-1',
    'color-blue',
    'color-pink',
    'color-yellow',
    'color-green',
    'color-orange',
  ]);
});

test('the purchase opens every course', () => {
  expect(PRESET_CARD_SETS.filter((course) => isCourseLocked(course, true))).toEqual([]);
});

test('a custom course of only locked poems is locked', () => {
  const course = buildCustomCardSet({ id: 1, name: 'Test', poemNumbers: [21, 22] });
  expect(isCourseLocked(course, false)).toBe(true);
});

test('only the master opponent needs the purchase', () => {
  expect(OPPONENT_IDS.filter((id) => isOpponentLocked(id, false))).toEqual(['master']);
});

test.each([
  ['2026-11-18', false, true],
  ['2026-11-17', false, false],
  ['2026-11-18', true, false],
])(
  'on 2026-11-18, after a start on %s with isUnlocked %s, the reciter lock is %s',
  (lastStartDate, isUnlocked, expected) => {
    expect(isNewReciterSessionLocked(lastStartDate, '2026-11-18', isUnlocked)).toBe(expected);
  },
);

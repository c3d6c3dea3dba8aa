import { array, assert, boolean, integer, property, record } from 'fast-check';

import { createProgress, createProgressByPoem } from '../../../dev/sample-records';
import { addCalendarDays } from '../calendar-date';
import { applyAnswer, getDuePoemNumbers, getStudyStatus, type PoemProgress } from './progress';

const CORRECT_ANSWER = { poemNumber: 1, isCorrect: true, date: '2026-11-18' };
const WRONG_ANSWER = { ...CORRECT_ANSWER, isCorrect: false };

test.each([
  [0, 1, '2026-11-19'],
  [1, 2, '2026-11-20'],
  [2, 3, '2026-11-22'],
  [3, 4, '2026-11-25'],
  [4, 5, '2026-12-02'],
  [5, 5, '2026-12-18'],
])('a correct answer at level %d gives level %d, due %s', (level, expectedLevel, dueDate) => {
  expect(applyAnswer(createProgress({ level }), CORRECT_ANSWER)).toMatchObject({
    level: expectedLevel,
    dueDate,
  });
});

test.each([
  [3, 1],
  [1, 0],
])('a wrong answer at level %d gives level %d, due tomorrow', (level, expectedLevel) => {
  expect(applyAnswer(createProgress({ level }), WRONG_ANSWER)).toMatchObject({
    level: expectedLevel,
    dueDate: '2026-11-19',
  });
});

test('a second correct answer on one day changes only the count', () => {
  const progress = applyAnswer(undefined, CORRECT_ANSWER);
  expect(applyAnswer(progress, CORRECT_ANSWER)).toEqual({ ...progress, correctCount: 2 });
});

test('a correct answer after a wrong one on the same day does not raise the level', () => {
  const progress = applyAnswer(createProgress({ level: 3 }), WRONG_ANSWER);
  expect(applyAnswer(progress, CORRECT_ANSWER).level).toBe(1);
});

test('after the clock is set back, an answer schedules the review from the new date', () => {
  const progress = createProgress({ level: 1, lastSeen: '2030-01-01', dueDate: '2030-01-02' });
  expect(applyAnswer(progress, CORRECT_ANSWER).dueDate).toBe('2026-11-20');
});

test('the level stays within 0 to 5 for any answers on any dates', () => {
  const answers = array(record({ isCorrect: boolean(), dayOffset: integer({ min: -9, max: 9 }) }), {
    minLength: 30,
  });
  const levelProperty = property(answers, (sequence) => {
    let progress: PoemProgress | undefined;
    for (const { isCorrect, dayOffset } of sequence) {
      const date = addCalendarDays('2026-11-18', dayOffset);
      progress = applyAnswer(progress, { poemNumber: 1, isCorrect, date });
      expect([0, 1, 2, 3, 4, 5]).toContain(progress.level);
    }
  });
  return assert(levelProperty, { seed: 1 });
});

test.each([
  ['new', 'before its first answer', undefined],
  ['learning', 'at level 0', createProgress({ level: 0 })],
  ['memorized', 'at level 5', createProgress({ level: 5 })],
])('a poem is %s %s', (expectedStatus, _, progress) => {
  expect(getStudyStatus(progress)).toBe(expectedStatus);
});

test('lists due poems oldest first', () => {
  const progressByPoem = createProgressByPoem([
    { poemNumber: 1, dueDate: '2026-11-18' },
    { poemNumber: 2, dueDate: '2026-11-19' },
    { poemNumber: 3, dueDate: '2026-11-02' },
  ]);
  expect(getDuePoemNumbers([1, 2, 3, 4], progressByPoem, '2026-11-18')).toEqual([3, 1]);
});

import * as fc from 'fast-check';

import { createStudyContext } from '../../../test/study-context';
import { PRESET_CARD_SETS } from '../../content/card-sets';
import { buildCustomCardSet } from '../card-sets';
import { ALL_POEM_NUMBERS } from '../poem';
import { applyAnswer } from '../study/progress';
import { LESSON_KINDS, type Question } from './lesson';
import { planNewLesson, planPracticeLesson, planReviewLesson } from './lesson-plans';
import type { StudyContext } from './questions';

const dates = fc.constantFrom('2026-10-01', '2026-11-17', '2026-11-18', '2026-11-19', '2027-01-01');
const poemNumberLists = fc.oneof(
  fc.subarray(ALL_POEM_NUMBERS),
  fc.subarray(ALL_POEM_NUMBERS.slice(15, 22)),
);
const progressRecords = poemNumberLists.chain((poemNumbers) =>
  fc.tuple(
    ...poemNumbers.map((poemNumber) =>
      fc.record({
        poemNumber: fc.constant(poemNumber),
        level: fc.nat(5),
        lastSeen: dates,
        dueDate: dates,
      }),
    ),
  ),
);
const courses = fc.oneof(
  fc.constantFrom(...PRESET_CARD_SETS),
  poemNumberLists.map((poemNumbers) => buildCustomCardSet({ id: 1, name: 'Set', poemNumbers })),
);
const lessonInputs = fc.record({
  kind: fc.constantFrom(...LESSON_KINDS),
  course: courses,
  records: progressRecords,
  isUnlocked: fc.boolean(),
  seed: fc.nat(),
});

function assertForAnyLesson(assertion: (questions: Question[], context: StudyContext) => void) {
  fc.assert(
    fc.property(lessonInputs, ({ kind, course, records, ...options }) => {
      const context = createStudyContext(records, options);
      const planners = {
        new: () => planNewLesson(course, context),
        practice: () => planPracticeLesson(course, context),
        review: () => planReviewLesson(context),
      };
      assertion(planners[kind]().questions, context);
    }),
    { seed: 100, numRuns: 80 },
  );
}

test('every question has four distinct choices, one of them correct', () => {
  assertForAnyLesson((questions) => {
    for (const { poemNumber, choices } of questions) {
      expect([choices.length, new Set(choices).size]).toEqual([4, 4]);
      expect(choices).toContain(poemNumber);
    }
  });
});

test('no question or choice is a locked poem', () => {
  assertForAnyLesson((questions, { isUnlocked }) => {
    const poemNumbers = questions.flatMap((question) => question.choices);
    expect(Math.max(...poemNumbers)).toBeLessThanOrEqual(isUnlocked ? 100 : 20);
  });
});

test('a poem never repeats a type', () => {
  assertForAnyLesson((questions) => {
    const pairs = questions.map(({ poemNumber, type }) => `${poemNumber} ${type}`);
    expect(pairs.filter((pair, index) => pairs.indexOf(pair) !== index)).toEqual([]);
  });
});

test('a lesson has all six types, or one for each question when it is shorter', () => {
  assertForAnyLesson((questions) => {
    const typeCount = new Set(questions.map((question) => question.type)).size;
    expect(typeCount).toBe(Math.min(6, questions.length));
  });
});

test('a poem appears twice in a row only when it is the only poem', () => {
  assertForAnyLesson((questions) => {
    const poemNumbers = questions.map((question) => question.poemNumber);
    fc.pre(new Set(poemNumbers).size > 1);
    expect(
      poemNumbers.filter((poemNumber, index) => poemNumber === poemNumbers[index - 1]),
    ).toEqual([]);
  });
});

test('any answers keep each level between 0 and 5', () => {
  assertForAnyLesson((questions, { progressByPoem, today, random }) => {
    const updatedProgress = new Map(progressByPoem);
    for (const { poemNumber } of questions) {
      const answer = { poemNumber, isCorrect: random() < 0.5, date: today };
      const progress = applyAnswer(updatedProgress.get(poemNumber), answer);
      updatedProgress.set(poemNumber, progress);
      expect([0, 1, 2, 3, 4, 5]).toContain(progress.level);
    }
  });
});

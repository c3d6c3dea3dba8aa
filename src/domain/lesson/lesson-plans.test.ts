import { createStudyContext } from '../../../test/study-context';
import { getPresetCardSet } from '../../content/card-sets';
import { buildCustomCardSet } from '../card-sets';
import { ALL_POEM_NUMBERS } from '../poem';
import type { PoemProgress } from '../study/progress';
import type { LessonPlan } from './lesson';
import {
  findNextReview,
  planNewLesson,
  planPracticeLesson,
  planReviewLesson,
  selectNewPoemNumbers,
} from './lesson-plans';

const FIRST_COURSE = getPresetCardSet('course-1');

function createCourse(poemNumbers: number[]) {
  return buildCustomCardSet({ id: 1, name: 'Test range', poemNumbers });
}

function createSeenRecords(poemNumbers: number[], values: Partial<PoemProgress> = {}) {
  return poemNumbers.map((poemNumber) => ({ poemNumber, dueDate: '2026-12-01', ...values }));
}

/** The higher a poem's number, the longer it has been due. */
function createDueRecords(poemCount: number) {
  return ALL_POEM_NUMBERS.slice(0, poemCount).map((poemNumber) => ({
    poemNumber,
    dueDate: `2026-10-${30 - poemNumber}`,
  }));
}

function listPoemNumbers({ questions }: LessonPlan): number[] {
  return questions.map((question) => question.poemNumber);
}

test('Learn takes the next five unseen poems of the course', () => {
  const context = createStudyContext(createSeenRecords([1, 3]));
  expect(selectNewPoemNumbers(FIRST_COURSE, context)).toEqual([2, 4, 5, 6, 7]);
});

test('Learn leaves out the locked poems of a set', () => {
  expect(selectNewPoemNumbers(createCourse([19, 20, 21]), createStudyContext())).toEqual([19, 20]);
});

test('a locked course has no poem to learn, although it contains free ones', () => {
  expect(selectNewPoemNumbers(getPresetCardSet('theme-autumn'), createStudyContext())).toEqual([]);
});

test('a lesson adds the five oldest due poems to the new ones', () => {
  const plan = planNewLesson(FIRST_COURSE, createStudyContext(createDueRecords(7)));
  expect(new Set(listPoemNumbers(plan))).toEqual(new Set([8, 9, 10, 11, 12, 7, 6, 5, 4, 3]));
});

test('a lesson with two new poems is topped up with the three weakest of the course', () => {
  const records = [4, 1, 5, 2, 3].map((level, index) => ({
    poemNumber: index + 1,
    level,
    dueDate: '2026-12-01',
  }));
  const plan = planNewLesson(createCourse([1, 2, 3, 4, 5, 6, 7]), createStudyContext(records));
  expect(new Set(listPoemNumbers(plan))).toEqual(new Set([6, 7, 2, 4, 5]));
});

test('a lesson of one poem has six questions', () => {
  const plan = planNewLesson(createCourse([17]), createStudyContext());
  expect(listPoemNumbers(plan)).toEqual([17, 17, 17, 17, 17, 17]);
});

test('a review asks the ten oldest due poems, oldest first', () => {
  const plan = planReviewLesson(createStudyContext(createDueRecords(12)));
  expect(listPoemNumbers(plan)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test.each([
  [1, 2],
  [3, 6],
  [7, 10],
])('a review of %d due poems has %d questions', (dueCount, expectedCount) => {
  const plan = planReviewLesson(createStudyContext(createDueRecords(dueCount)));
  expect(plan.questions).toHaveLength(expectedCount);
});

test('practice starts with the poems not answered today, lowest level first', () => {
  const context = createStudyContext([
    { poemNumber: 1, level: 0, lastSeen: '2026-11-18' },
    { poemNumber: 2, level: 4 },
    { poemNumber: 3, level: 2 },
  ]);
  expect(listPoemNumbers(planPracticeLesson(FIRST_COURSE, context)).slice(0, 3)).toEqual([3, 2, 1]);
});

test('practice breaks ties at random', () => {
  const records = createSeenRecords(ALL_POEM_NUMBERS.slice(0, 20));
  const selectPoems = (seed: number) =>
    new Set(
      listPoemNumbers(planPracticeLesson(FIRST_COURSE, createStudyContext(records, { seed }))),
    );
  expect(selectPoems(1)).not.toEqual(selectPoems(2));
});

test('practice never asks an unseen poem', () => {
  const plan = planPracticeLesson(FIRST_COURSE, createStudyContext(createSeenRecords([4, 9])));
  expect(new Set(listPoemNumbers(plan))).toEqual(new Set([4, 9]));
});

test('the next review counts the poems of the earliest due date', () => {
  const records = [
    ...createSeenRecords([1]),
    ...createSeenRecords([2, 3], { dueDate: '2026-11-20' }),
  ];
  expect(findNextReview(createStudyContext(records))).toEqual({ date: '2026-11-20', poemCount: 2 });
});

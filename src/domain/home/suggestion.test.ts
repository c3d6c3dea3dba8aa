import { createStudyContext } from '../../../test/study-context';
import { getPresetCardSet, PRESET_CARD_SETS } from '../../content/card-sets';
import type { LessonPlan } from '../lesson/lesson';
import { planNewLesson } from '../lesson/lesson-plans';
import { createPoemRange } from '../poem-ranges';
import type { PoemProgress } from '../study/progress';
import { findNextCourse } from './next-course';
import { getSuggestion } from './suggestion';

const LESSON = planNewLesson(getPresetCardSet('course-1'), createStudyContext());

function createRecords(first: number, last: number, values: Partial<PoemProgress> = {}) {
  return createPoemRange(first, last).map((poemNumber) => ({
    poemNumber,
    dueDate: '2026-11-19',
    ...values,
  }));
}

function suggestNextStep(
  records: Partial<PoemProgress>[],
  { isUnlocked = false, isGoalMet = false, unfinishedLesson = null as LessonPlan | null } = {},
) {
  const context = createStudyContext(records, { isUnlocked });
  const nextCourse = findNextCourse(PRESET_CARD_SETS, context);
  return getSuggestion(context, { unfinishedLesson, nextCourse, isGoalMet });
}

test('a new user starts course 1 with five poems', () => {
  expect(suggestNextStep([])).toMatchObject({
    kind: 'startCourse',
    count: 5,
    course: { id: 'course-1' },
  });
});

test('due reviews precede an unfinished lesson', () => {
  const records = createRecords(1, 3, { dueDate: '2026-11-18' });
  expect(suggestNextStep(records, { unfinishedLesson: LESSON })).toEqual({
    kind: 'review',
    count: 3,
  });
});

test('of 17 due poems, the 10 of the next review are counted', () => {
  const records = createRecords(1, 17, { dueDate: '2026-11-18' });
  expect(suggestNextStep(records)).toEqual({ kind: 'review', count: 10 });
});

test('an unfinished lesson precedes new poems', () => {
  expect(suggestNextStep([], { unfinishedLesson: LESSON })).toEqual({
    kind: 'continueLesson',
    count: 10,
  });
});

test('new poems precede play even when the goal is met', () => {
  expect(suggestNextStep(createRecords(1, 18), { isGoalMet: true })).toMatchObject({
    kind: 'continueCourse',
    count: 2,
  });
});

test('course 2 follows course 1 after the purchase', () => {
  expect(suggestNextStep(createRecords(1, 20), { isUnlocked: true })).toMatchObject({
    kind: 'startCourse',
    course: { id: 'course-2' },
  });
});

test('the course that was learned from last continues before an earlier one', () => {
  const records = [
    ...createRecords(1, 5),
    ...createRecords(41, 45, { firstLearned: '2026-11-17' }),
  ];
  expect(suggestNextStep(records, { isUnlocked: true })).toMatchObject({
    course: { id: 'course-3' },
  });
});

test('play also offers practice while the goal is unmet, and never a locked course', () => {
  expect(suggestNextStep(createRecords(1, 20))).toEqual({ kind: 'playOrPractice' });
});

test('play is the only suggestion once the goal is met', () => {
  expect(suggestNextStep(createRecords(1, 20), { isGoalMet: true })).toEqual({ kind: 'play' });
});

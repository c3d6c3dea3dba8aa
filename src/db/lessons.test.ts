import { createProgress } from '../../dev/sample-records';
import { createStudyContext } from '../../test/study-context';
import { createTestDatabase } from '../../test/test-database';
import { dumpDatabase, expectAtomicWrites } from '../../test/write-failures';
import { POEMS } from '../content/poems';
import { generateQuestions } from '../domain/lesson/questions';
import { ALL_POEM_NUMBERS } from '../domain/poem';
import { readDailyLogs } from './daily-logs';
import type { Database } from './database';
import {
  markTitlesAnnounced,
  readLatestLesson,
  readUnfinishedLesson,
  writeAnswer,
  writeNewLesson,
} from './lessons';
import { readProgressByPoem, writePoemProgress } from './poem-progress';
import { readTitleAwards } from './title-awards';

const NOW = new Date('2026-11-18T09:00:00');

/** The lesson has two questions. */
function startLesson(database: Database, poemNumber = 1) {
  const questions = generateQuestions([poemNumber], createStudyContext(), 2);
  writeNewLesson(database, { kind: 'review', courseId: null, questions }, NOW);
}

function saveAnswer(database: Database, values: Partial<Parameters<typeof writeAnswer>[2]> = {}) {
  writeAnswer(database, POEMS, {
    lessonId: 1,
    questionIndex: 0,
    selectedPoemNumber: 1,
    responseTimeMs: 1200,
    answeredAt: NOW,
    ...values,
  });
}

/** Starts a lesson about `poemNumber`, which is at level 4. */
async function createLessonDatabase(poemNumber = 1, memorizedNumbers: number[] = []) {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  for (const memorizedNumber of memorizedNumbers) {
    writePoemProgress(database, createProgress({ poemNumber: memorizedNumber, level: 5 }));
  }
  writePoemProgress(database, createProgress({ poemNumber, level: 4 }));
  startLesson(database, poemNumber);
  return testDatabase;
}

test('an answer is stored in its question', async () => {
  const { database } = await createLessonDatabase();
  saveAnswer(database, { selectedPoemNumber: 7 });
  expect(readUnfinishedLesson(database)?.questions).toMatchObject([
    { selectedPoemNumber: 7, isCorrect: false, responseTimeMs: 1200 },
    { selectedPoemNumber: null, isCorrect: null, responseTimeMs: null },
  ]);
});

test('the last answer finishes the lesson', async () => {
  const { database } = await createLessonDatabase();
  saveAnswer(database);
  saveAnswer(database, { questionIndex: 1 });
  expect(readUnfinishedLesson(database)).toBeNull();
});

test('a second answer to the same question changes nothing', async () => {
  const { database } = await createLessonDatabase();
  saveAnswer(database);
  const expectedDump = dumpDatabase(database);
  saveAnswer(database, { selectedPoemNumber: 7 });
  expect(dumpDatabase(database)).toEqual(expectedDump);
});

test('a new lesson replaces the unfinished one', async () => {
  const { database } = await createLessonDatabase();
  startLesson(database, 2);
  expect(dumpDatabase(database).lesson_sessions).toMatchObject([{ id: 2 }]);
});

test('an answer to a replaced lesson changes nothing', async () => {
  const { database } = await createLessonDatabase();
  startLesson(database, 2);
  const expectedDump = dumpDatabase(database);
  saveAnswer(database);
  expect(dumpDatabase(database)).toEqual(expectedDump);
});

test('a failure at any of the four writes of an answer changes nothing', async () => {
  const testDatabase = await createLessonDatabase(1, ALL_POEM_NUMBERS.slice(1, 10));
  expect(expectAtomicWrites(testDatabase, (database) => saveAnswer(database))).toBe(4);
});

test('a failure while a lesson starts keeps the unfinished one', async () => {
  const testDatabase = await createLessonDatabase();
  expect(expectAtomicWrites(testDatabase, (database) => startLesson(database, 2))).toBe(2);
});

test.each([
  ['midnight', '2026-11-18T23:58', '2026-11-19T00:02', ['2026-11-18', '2026-11-19'], '2026-12-19'],
  [
    'the year end',
    '2026-12-31T23:58',
    '2027-01-01T00:02',
    ['2026-12-31', '2027-01-01'],
    '2027-01-31',
  ],
  [
    'the end of daylight saving',
    '2027-11-07T00:10',
    '2027-11-07T23:50',
    ['2027-11-07'],
    '2027-11-21',
  ],
  [
    'a clock set back',
    '2026-11-18T09:00',
    '2026-11-17T09:01',
    ['2026-11-17', '2026-11-18'],
    '2026-12-17',
  ],
])(
  'across %s, each answer belongs to its own day',
  async (_, firstTime, secondTime, expectedDates, expectedDueDate) => {
    const { database } = await createLessonDatabase();
    saveAnswer(database, { answeredAt: new Date(firstTime) });
    saveAnswer(database, { questionIndex: 1, answeredAt: new Date(secondTime) });
    expect(readDailyLogs(database, '2026-01-01', '2027-12-31').map((log) => log.date)).toEqual(
      expectedDates,
    );
    expect(readProgressByPoem(database).get(1)?.dueDate).toBe(expectedDueDate);
  },
);

test.each([
  ['memorized10', 1, ALL_POEM_NUMBERS.slice(1, 10)],
  ['memorized25', 1, ALL_POEM_NUMBERS.slice(1, 25)],
  ['memorized50', 1, ALL_POEM_NUMBERS.slice(1, 50)],
  ['memorized75', 1, ALL_POEM_NUMBERS.slice(1, 75)],
  ['memorized100', 1, ALL_POEM_NUMBERS.slice(1)],
  ['oneSyllable', 18, [22, 57, 70, 77, 81, 87]],
  ['longDeciding', 11, [15, 31, 50, 64, 76]],
])('the answer that earns %s awards it', async (titleId, poemNumber, memorizedNumbers) => {
  const { database } = await createLessonDatabase(poemNumber, memorizedNumbers);
  saveAnswer(database, { selectedPoemNumber: poemNumber });
  expect(readTitleAwards(database)).toContainEqual({ titleId, earnedAt: NOW });
  expect(readLatestLesson(database)?.earnedTitleIds).toContain(titleId);
});

test('a title is kept when a wrong answer lowers the level again', async () => {
  const { database } = await createLessonDatabase(1, ALL_POEM_NUMBERS.slice(1, 10));
  saveAnswer(database);
  saveAnswer(database, { questionIndex: 1, selectedPoemNumber: 7 });
  expect(readTitleAwards(database)).toMatchObject([{ titleId: 'memorized10' }]);
});

test('a later lesson does not announce a title again', async () => {
  const { database } = await createLessonDatabase(1, ALL_POEM_NUMBERS.slice(1, 10));
  saveAnswer(database);
  saveAnswer(database, { questionIndex: 1 });
  markTitlesAnnounced(database);
  startLesson(database);
  saveAnswer(database, { lessonId: 2 });
  expect(readLatestLesson(database)?.earnedTitleIds).toEqual([]);
});

test('a title of a replaced lesson is announced by the next one', async () => {
  const { database } = await createLessonDatabase(1, ALL_POEM_NUMBERS.slice(1, 10));
  saveAnswer(database);
  startLesson(database, 2);
  expect(readLatestLesson(database)?.earnedTitleIds).toEqual(['memorized10']);
});

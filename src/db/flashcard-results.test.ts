import { createTestDatabase } from '../../test/test-database';
import type { FlashcardResult } from '../domain/flashcards';
import { readBestFlashcardTimeMs, writeFlashcardResult } from './flashcard-results';

const FIRST_RESULT: FlashcardResult = {
  startedAt: new Date('2026-11-18T09:00'),
  poemNumbers: [10, 2, 1],
  missedPoemNumbers: [],
  totalTimeMs: 5000,
};

async function createDatabaseWithResult() {
  const { database } = await createTestDatabase();
  writeFlashcardResult(database, FIRST_RESULT);
  return database;
}

test('the best time of a set does not depend on the order of its poems', async () => {
  expect(readBestFlashcardTimeMs(await createDatabaseWithResult(), [2, 1, 10])).toBe(5000);
});

test.each([[[1, 2]], [[1, 2, 10, 11]], [[]]])(
  'the different set %j has no best time',
  async (poemNumbers) => {
    expect(readBestFlashcardTimeMs(await createDatabaseWithResult(), poemNumbers)).toBeNull();
  },
);

test.each([
  [4999, true],
  [5000, false],
  [5001, false],
])('after 5000 ms, a run of %d ms has isNewBest %s', async (totalTimeMs, isNewBest) => {
  const database = await createDatabaseWithResult();
  expect(writeFlashcardResult(database, { ...FIRST_RESULT, totalTimeMs })).toEqual({ isNewBest });
});

test('a faster run with a missed card sets no best time', async () => {
  const database = await createDatabaseWithResult();
  writeFlashcardResult(database, { ...FIRST_RESULT, missedPoemNumbers: [2], totalTimeMs: 1000 });
  expect(readBestFlashcardTimeMs(database, [1, 2, 10])).toBe(5000);
});

import { createSeededRandom } from '../../dev/seeded-random';
import {
  addFlashcardAnswer,
  buildFlashcardResult,
  createFlashcardRun,
  getSlowestAnswers,
  toggleLastAnswer,
  type FlashcardRun,
} from './flashcards';
import { ALL_POEM_NUMBERS } from './poem';

const STARTED_AT = new Date('2026-11-18T09:00');

function playRun(answers: [isRecalled: boolean, elapsedMs: number][]): FlashcardRun {
  return answers.reduce<FlashcardRun>(
    (run, [isRecalled, elapsedMs]) => addFlashcardAnswer(run, isRecalled, elapsedMs),
    { startedAt: STARTED_AT, poemNumbers: [17, 3, 9, 1, 20], answers: [] },
  );
}

const COMPLETE_RUN = playRun([
  [true, 500],
  [false, 5500],
  [true, 6500],
  [true, 9500],
  [true, 11_500.4],
]);

test('a run has each card once, not in number order', () => {
  const { poemNumbers } = createFlashcardRun(ALL_POEM_NUMBERS, STARTED_AT, createSeededRandom(1));
  expect(poemNumbers).not.toEqual(ALL_POEM_NUMBERS);
  expect(poemNumbers.toSorted((first, second) => first - second)).toEqual(ALL_POEM_NUMBERS);
});

test('the result has the total time and the missed cards', () => {
  expect(buildFlashcardResult(COMPLETE_RUN)).toMatchObject({
    totalTimeMs: 11_500,
    missedPoemNumbers: [3],
  });
});

test('a correction changes only the latest answer, and not the time', () => {
  expect(buildFlashcardResult(toggleLastAnswer(COMPLETE_RUN))).toMatchObject({
    totalTimeMs: 11_500,
    missedPoemNumbers: [3, 20],
  });
});

test('a double tap answers one card', () => {
  expect(
    playRun([
      [true, 900],
      [true, 1099],
    ]).answers,
  ).toHaveLength(1);
});

test('an answer 200 ms after the previous one counts', () => {
  expect(
    playRun([
      [true, 900],
      [true, 1100],
    ]).answers,
  ).toHaveLength(2);
});

test('a complete run takes no further answer', () => {
  expect(addFlashcardAnswer(COMPLETE_RUN, false, 20_000).answers).toHaveLength(5);
});

test('the slowest cards are the three recalled ones that took longest', () => {
  expect(getSlowestAnswers(COMPLETE_RUN).map((answer) => answer.poemNumber)).toEqual([1, 20, 9]);
});

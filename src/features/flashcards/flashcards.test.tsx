import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ScenarioName } from '../../../dev/scenarios';
import { setAppState } from '../../../test/app-state';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { setWindow } from '../../../test/window';
import type { Database } from '../../db/database';
import { flashcardResultsTable } from '../../db/schema/flashcard-results';

const url = '/flashcards';
/** The lower verses of poems 83 and 93. */
const CARD_LABEL = /^(やまのおくにも|あまのおぶねの)/;

async function startTwoCards(scenarios: ScenarioName[] = []) {
  const app = await renderApp({ url, scenarios: ['unlocked', 'twoFlashcards', ...scenarios] });
  await pressControl('Start flashcards');
  return app;
}

async function answerCard(responseTimeMs: number, buttonName = 'Got it') {
  await advanceTime(responseTimeMs);
  await pressControl(buttonName);
}

async function pressGuardedButton(buttonName: string) {
  await advanceTime(600);
  await pressControl(buttonName);
}

function readResults(database: Database) {
  return database.select().from(flashcardResultsTable).all();
}

test('a run stores its total time and its missed cards', async () => {
  const { database } = await startTwoCards();
  await answerCard(1200, 'Not sure');
  await answerCard(2300, 'Not sure');
  await pressGuardedButton('See results');
  expect(screen.getByLabelText('0 of 2 recalled in 3.5 seconds')).toBeOnTheScreen();
  expect(readResults(database)).toMatchObject([
    {
      poemNumbers: [83, 93],
      missedPoemNumbers: expect.arrayContaining([83, 93]),
      totalTimeMs: 3500,
    },
  ]);
});

test('the answer buttons grow less than other text on a narrow window', async () => {
  await startTwoCards();
  await setWindow({ width: 315, height: 568, fontScale: 2 });
  expect(screen.getByText('Got it')).toHaveStyle({ fontSize: 27 });
});

test('the timer shows tenths of a second', async () => {
  await startTwoCards();
  await advanceTime(1600);
  expect(screen.getByText('1.6')).toBeOnTheScreen();
});

test("a card's deciding syllables appear only after its answer", async () => {
  await startTwoCards();
  expect(screen.queryByText(/^よのなか/)).toBeNull();
  await answerCard(500);
  expect(screen.getByText('よのなかは')).toBeOnTheScreen();
});

test('only a faster run is a new best', async () => {
  await startTwoCards();
  await answerCard(500);
  await answerCard(500);
  await pressGuardedButton('See results');
  expect(screen.getByText('New personal best')).toBeOnTheScreen();
  await pressGuardedButton('Play again');
  await answerCard(500);
  await answerCard(600);
  await pressGuardedButton('See results');
  expect(screen.getByText('You recalled them all')).toBeOnTheScreen();
});

test('a retry has only the missed cards and claims no best time', async () => {
  const { database } = await startTwoCards();
  await answerCard(500, 'Not sure');
  await answerCard(500);
  await pressGuardedButton('See results');
  await pressGuardedButton('Retry 1 missed card');
  await answerCard(400);
  await pressGuardedButton('See results');
  expect(screen.getByText('You recalled them all')).toBeOnTheScreen();
  expect(readResults(database)).toMatchObject([{ missedPoemNumbers: [93] }, { poemNumbers: [93] }]);
});

test('one tap too many does not skip the last answer', async () => {
  await startTwoCards();
  await answerCard(400);
  await answerCard(400);
  await answerCard(400, 'See results');
  expect(screen.getByText('よのなかよ')).toBeOnTheScreen();
});

test('a wrong recall can be marked as missed, on the last card too', async () => {
  const { database } = await startTwoCards();
  await answerCard(500);
  await pressControl('Missed: よのなかは', 'checkbox');
  await answerCard(500);
  await pressControl('Missed: よのなかよ', 'checkbox');
  await pressGuardedButton('See results');
  expect(readResults(database)).toMatchObject([{ missedPoemNumbers: [93, 83] }]);
});

test('a screen reader gets the romanization and the time of a slow card', async () => {
  await startTwoCards();
  await answerCard(1200);
  await answerCard(500);
  await pressGuardedButton('See results');
  expect(screen.getByLabelText('yo no naka wa, 1.2 seconds', { exact: false })).toBeOnTheScreen();
});

test('the feedback form names the previous card, not the one in play', async () => {
  await startTwoCards();
  await answerCard(500);
  await pressControl('Report an error in this card');
  expect(screen.getAllByText(/No\. 93/)).not.toEqual([]);
  expect(screen.queryAllByText(/No\. 83/)).toEqual([]);
});

test('declining to quit returns to the pause', async () => {
  await startTwoCards();
  await pressControl('Pause');
  await pressControl('Quit');
  await pressControl('Don’t quit');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test.each([
  { name: 'a pause', interrupt: () => pressControl('Pause'), endInterruption: async () => {} },
  {
    name: 'the background',
    interrupt: () => setAppState('background'),
    endInterruption: () => setAppState('active'),
  },
  {
    name: 'the feedback form',
    interrupt: () => pressControl('Send bug/request'),
    endInterruption: () => act(() => router.back()),
  },
])('30 s in $name add 0 ms', async ({ interrupt, endInterruption }) => {
  const { database } = await startTwoCards();
  await advanceTime(300);
  await interrupt();
  await advanceTime(30_000);
  await endInterruption();
  await pressControl('Resume');
  await answerCard(200);
  await answerCard(500);
  await pressGuardedButton('See results');
  expect(readResults(database)).toMatchObject([{ totalTimeMs: 1000 }]);
});

test('a pause turns the card face down', async () => {
  await startTwoCards();
  expect(screen.getByLabelText(CARD_LABEL)).toBeOnTheScreen();
  await pressControl('Pause');
  expect(screen.queryByLabelText(CARD_LABEL, { includeHiddenElements: true })).toBeNull();
});

test('going back pauses the run, and a confirmed quit stores nothing', async () => {
  const { database } = await startTwoCards();
  await answerCard(500);
  await act(() => router.back());
  await pressControl('Quit');
  await pressControl('Quit without saving');
  expect(screen.getByRole('button', { name: 'Start flashcards' })).toBeEnabled();
  expect(readResults(database)).toEqual([]);
});

test('after a failed save is dismissed, the same result can be saved', async () => {
  const { database } = await startTwoCards(['failedWrite']);
  await answerCard(500);
  await answerCard(500);
  await pressGuardedButton('See results');
  await pressControl('Close');
  await pressGuardedButton('See results');
  expect(readResults(database)).toMatchObject([{ totalTimeMs: 1000, missedPoemNumbers: [] }]);
});

test('a free user plays only the 20 free cards', async () => {
  await renderApp({ url });
  expect(screen.getByText('The purchase adds 80 more cards to this set.')).toBeOnTheScreen();
  await pressControl('Start flashcards');
  expect(screen.getByText('/ 20')).toBeOnTheScreen();
});

test.each([
  ['missedCardSet', /^This set has no cards/],
  ['twoFlashcards', /^Every card in this set is locked/],
] as const)('the set of %s cannot start, and says why', async (scenario, expectedMessage) => {
  await renderApp({ url, scenarios: [scenario] });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start flashcards' })).toBeDisabled();
});

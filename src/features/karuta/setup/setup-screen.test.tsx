import { screen } from '@testing-library/react-native';

import {
  DRILL_URL,
  getCardText,
  getFieldCard,
  queryFieldCards,
  SOLO_URL,
} from '../../../../test/karuta-screens';
import { pressControl, renderApp } from '../../../../test/render-app';
import { PHONE_WINDOW, setWindow, UNFOLDED_WINDOW } from '../../../../test/window';
import { writeFlashcardResult } from '../../../db/flashcard-results';

const SETUP_URL = '/karuta/setup?mode=solo';

describe('the hub', () => {
  test('shows the best score and the wins and losses', async () => {
    await renderApp({ url: '/karuta', scenarios: ['karutaResults'] });

    expect(screen.getByRole('button', { name: 'Solo Take, 2,050 pts' })).toBeOnTheScreen();
    expect(screen.getByText('Won 1, lost 1')).toBeOnTheScreen();
  });

  test('shows the record instead of the summary when large text fills a column', async () => {
    await renderApp({ url: '/karuta', scenarios: ['karutaResults', 'fourCardField'] });
    await setWindow({ ...UNFOLDED_WINDOW, fontScale: 2 });

    expect(screen.getByText('2,050 pts')).toBeOnTheScreen();
    expect(screen.queryByText('Faster scores more')).not.toBeOnTheScreen();
  });

  test('shows no record of another field size', async () => {
    await renderApp({ url: '/karuta', scenarios: ['karutaResults', 'eightCardField'] });

    expect(screen.getByRole('button', { name: 'Solo Take, No record' })).toBeOnTheScreen();
  });

  test('shows the best flashcard time of the selected set', async () => {
    const result = {
      poemNumbers: [1, 8, 17],
      missedPoemNumbers: [],
      totalTimeMs: 4200,
      startedAt: new Date(0),
    };
    await renderApp({
      url: '/karuta',
      scenarios: ['threePoemCardSet', ({ database }) => writeFlashcardResult(database, result)],
    });

    expect(screen.getByRole('button', { name: 'Timed Flashcards, 4.2 s' })).toBeOnTheScreen();
  });

  test('leads from the locked master to Unlock', async () => {
    await renderApp({ url: '/karuta' });
    await pressControl('Master poet, Hard, Locked');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  test('opens the master after the purchase', async () => {
    await renderApp({ url: '/karuta', scenarios: ['unlocked'] });
    await pressControl(/^Master poet/);

    expect(screen.getByText('Takes a card in 0.6–1.2 s')).toBeOnTheScreen();
  });
});

describe('the options', () => {
  test.each([
    [4, PHONE_WINDOW],
    [8, UNFOLDED_WINDOW],
  ])('default to %i cards in the window %j', async (expectedCount, window) => {
    await renderApp({ url: SOLO_URL, window });

    expect(queryFieldCards()).toHaveLength(expectedCount);
  });

  test('keep the field size after a restart', async () => {
    const app = await renderApp({ url: SETUP_URL });
    await pressControl('8 cards', 'radio');
    await app.restartApp(SOLO_URL);

    expect(queryFieldCards()).toHaveLength(8);
  });

  test('print the deciding syllables on the cards as hints', async () => {
    await renderApp({ url: SETUP_URL, scenarios: ['threePoemCardSet'] });
    await pressControl('Hints', 'switch');
    await pressControl('Start solo take');

    expect(getCardText(getFieldCard(17))).toBe('ちはからくれなゐにみづくくるとは');
  });
});

describe('the card set', () => {
  test('of 15 poems says before the game that it sets no personal best', async () => {
    await renderApp({ url: SETUP_URL, scenarios: ['customCardSet'] });

    expect(screen.getByText('A personal best needs at least 16 poems.')).toBeOnTheScreen();
  });

  test.each([
    ['emptyCardSet', 'This set has no poems. Choose another set.'],
    ['onePoemCardSet', 'Karuta needs at least 2 poems. Choose a larger set.'],
    ['similarPoemsCardSet', 'Every poem in this set is locked. Choose another set.'],
  ] as const)('%s starts no game, and says why', async (scenario, expectedMessage) => {
    await renderApp({ url: SOLO_URL, scenarios: [scenario] });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start solo take' })).toBeDisabled();
  });

  test.each([
    ['threePoemCardSet', 3, /^This set is small, so the field has 3 cards/],
    ['partlyLockedCardSet', 5, 'You can play poems 1–20. Unlock the app to play 21–100.'],
    ['deletedCardSet', 8, /was deleted/],
  ] as const)(
    '%s deals %i of 8 cards, and says why',
    async (scenario, expectedCount, expectedMessage) => {
      await renderApp({ url: SETUP_URL, scenarios: [scenario, 'eightCardField'] });
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

      await pressControl('Start solo take');
      expect(queryFieldCards()).toHaveLength(expectedCount);
    },
  );
});

describe('a deep link', () => {
  test.each(['setup', 'play'])('to %s with the locked master opens Unlock', async (route) => {
    await renderApp({ url: `/karuta/${route}?mode=match&opponent=master` });

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  test('deals neither a locked nor a repeated poem', async () => {
    await renderApp({ url: `${DRILL_URL}&poemNumbers=1,17,17,21,100` });

    expect(queryFieldCards().map(getCardText).sort()).toEqual([
      'からくれなゐにみづくくるとは',
      'わがころもではつゆにぬれつつ',
    ]);
  });

  test.each([
    '/karuta/setup?mode=chess',
    '/karuta/play?mode=match',
    `${DRILL_URL}&poemNumbers=1,x`,
    '/karuta/results?resultId=7',
  ])('to %s is not found', async (url) => {
    await renderApp({ url });

    expect(screen.getByText('This page was not found')).toBeOnTheScreen();
  });
});

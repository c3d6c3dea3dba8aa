import { screen } from '@testing-library/react-native';

import { createGameScenario, SAMPLE_CARDS } from '../../dev/scenarios/monk-flip';
import { readReciterSession } from '../../src/db/reciter-sessions';
import { FLIP_COOLDOWN_MS } from '../../src/domain/monk-flip/turn-machine';
import { TAB_ROLE } from '../../src/ui/controls/tab-roles';
import { getStartedClipNames } from '../reciter-actor';
import { advanceToClip, getListedPoemNumbers } from '../reciter-screens';
import { advanceTime, pressControl, renderApp } from '../render-app';

/** Shuffles an emperor to the top of the deck, with a nobleman under it. */
const EMPEROR_FIRST_SEED = 39;

test('acceptance check 5: a second free reading is blocked until the next day', async () => {
  const { database, restartApp } = await renderApp({ url: '/reciter', now: '2026-11-18T23:50:00' });
  await pressControl('Start reading');
  await advanceTime(1000);

  await restartApp('/reciter');
  await pressControl('Start a new reading');
  expect(screen.getByRole('heading', { name: 'One reading a day is free' })).toBeOnTheScreen();
  expect(readReciterSession(database)).toMatchObject({ id: 1, startDate: '2026-11-18' });

  await pressControl('Close');
  await advanceTime(10 * 60_000);
  await pressControl('Start a new reading');
  await pressControl('Discard and start');
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(readReciterSession(database)).toMatchObject({ id: 2, startDate: '2026-11-19' });
});

test('acceptance check 6: the lower verse plays twice, and the next card follows after 5 s', async () => {
  const { audio } = (await renderApp({ url: '/reciter' })).services;
  await pressControl('5 s', 'radio');
  await pressControl('Start reading');
  await advanceToClip(audio, '040-upper');
  expect(getStartedClipNames(audio)).toEqual([
    ...['silence-500', '000-upper', 'silence-850', '000-lower', 'silence-850', '000-lower'],
    ...['silence-5000', '003-upper', 'silence-850', '003-lower', 'silence-850', '003-lower'],
    ...['silence-5000', '040-upper'],
  ]);

  await pressControl(/^Read List/);
  expect(getListedPoemNumbers()).toEqual([3, 40]);
});

test('acceptance check 7: with 3 players and the emperor rule, an emperor gives the same player another flip', async () => {
  await renderApp({ url: '/group', seed: EMPEROR_FIRST_SEED });
  await pressControl(/^Monk-Flip/);
  await pressControl('Add a player');
  await pressControl('Emperor rule', 'switch');
  await pressControl('Start with 3 players');

  await pressControl('Flip');
  await advanceTime(FLIP_COOLDOWN_MS);
  expect(screen.getByText('An emperor! Keep the card. Flip again!')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Next: Player 1' })).toBeOnTheScreen();

  await pressControl('Flip');
  await advanceTime(FLIP_COOLDOWN_MS);
  expect(screen.getByLabelText('Player 1: 2 cards, in the lead')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Next: Player 2' })).toBeOnTheScreen();
});

test('acceptance check 8: a monk with 4 cards in hand leaves a hand of 0 and adds 5 to the pile', async () => {
  await renderApp({
    url: '/monk-flip/play',
    scenarios: [
      createGameScenario({ handCounts: [4, 6], pileCount: 2, topCards: [SAMPLE_CARDS.monk] }),
    ],
  });
  await pressControl('Flip');
  await advanceTime(FLIP_COOLDOWN_MS);
  expect(screen.getByText('A monk! Put 5 cards on the pile.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Aki: 0 cards')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pile: 7 cards')).toBeOnTheScreen();
});

describe('the Rules Guide', () => {
  test.each([
    ['Monk-Flip', 'Play Monk-Flip', 'Monk-Flip Setup'],
    ['Scattered play', 'Set up the reciter', 'Reciter Setup'],
    ['Two-team play', 'Set up the reciter', 'Reciter Setup'],
  ])(
    'the page for %s ends with the button that starts it',
    async (title, label, expectedHeading) => {
      await renderApp({ url: '/group' });
      await pressControl(`Rules Guide: ${title}`);
      await pressControl(label);
      expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    },
  );

  test('a tab shows the rules of its game', async () => {
    await renderApp({ url: '/rules/monk-flip' });
    await pressControl('Two-team play', TAB_ROLE);
    expect(screen.getByRole('heading', { name: 'Form two teams' })).toBeOnTheScreen();
  });

  test('the button returns to the setup that opened the guide', async () => {
    await renderApp({ url: '/group' });
    await pressControl(/^Monk-Flip/);
    await pressControl('Rules Guide');
    await pressControl('Play Monk-Flip');
    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Group Play' })).toBeOnTheScreen();
  });

  test('an unknown game is not found', async () => {
    await renderApp({ url: '/rules/chess' });
    expect(screen.getByText('This page was not found')).toBeOnTheScreen();
  });
});

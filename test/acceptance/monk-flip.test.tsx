import { screen } from '@testing-library/react-native';

import { createGameScenario, SAMPLE_CARDS } from '../../dev/scenarios/monk-flip';
import { FLIP_COOLDOWN_MS } from '../../src/domain/monk-flip/turn-machine';
import { advanceTime, pressControl, renderApp } from '../render-app';

/** Shuffles an emperor to the top of the deck, with a nobleman under it. */
const EMPEROR_FIRST_SEED = 39;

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

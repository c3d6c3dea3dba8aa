import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import {
  createGameScenario,
  SAMPLE_CARDS,
  type SampleGameOptions,
} from '../../../dev/scenarios/monk-flip';
import { setAppState } from '../../../test/app-state';
import { isScreenKeptAwake } from '../../../test/keep-awake-mock';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { setWindow, UNFOLDED_WINDOW } from '../../../test/window';
import { dumpDatabase } from '../../../test/write-failures';
import { FLIP_COOLDOWN_MS, FLIP_SAVE_DELAY_MS } from '../../domain/monk-flip/turn-machine';

jest.mock('expo-keep-awake', () => jest.requireActual('../../../test/keep-awake-mock'));

const PLAY_URL = '/monk-flip/play';

function renderGame(options: SampleGameOptions = {}) {
  return renderApp({ url: PLAY_URL, scenarios: [createGameScenario(options)] });
}

async function flipTopCard() {
  await pressControl('Flip');
  await advanceTime(FLIP_COOLDOWN_MS);
}

test('without a stored game the play route opens the setup', async () => {
  await renderApp({ url: PLAY_URL });
  expect(screen.getByRole('heading', { name: 'Monk-Flip Setup' })).toBeOnTheScreen();
});

test('a double tap on the deck flips one card', async () => {
  await renderGame();
  await fireEvent.press(screen.getByTestId('deck'));
  await advanceTime(200);
  await fireEvent.press(screen.getByTestId('deck'));
  await advanceTime(FLIP_COOLDOWN_MS);
  expect(screen.getByText('99 left')).toBeOnTheScreen();
});

test('a tap shows the card before any time passes', async () => {
  await renderGame({ topCards: [SAMPLE_CARDS.semimaru] });
  expect(screen.queryByLabelText(/^せみまる/)).toBeNull();
  await pressControl('Flip');
  expect(screen.getByLabelText(/^せみまる/)).toBeOnTheScreen();
});

test('the screen stays awake until the game is paused', async () => {
  await renderGame();
  expect(isScreenKeptAwake()).toBe(true);
  await pressControl('Pause');
  expect(isScreenKeptAwake()).toBe(false);
});

test('a restart resumes at the same card', async () => {
  const { restartApp } = await renderGame({ pileCount: 7, topCards: [SAMPLE_CARDS.princess] });
  await pressControl('Flip');
  await advanceTime(FLIP_SAVE_DELAY_MS);
  await restartApp('/group');
  await pressControl('Monk-Flip, Game in progress');
  await pressControl('Resume game');
  expect(screen.getByText('A princess! Take 7 cards from the pile.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Next: Ben' })).toBeOnTheScreen();
  expect(screen.getByText('92 left')).toBeOnTheScreen();
});

test('the number of cards in an effect never wraps before its unit', async () => {
  await renderGame({ pileCount: 7, topCards: [SAMPLE_CARDS.princess] });
  await flipTopCard();
  expect(screen.getByText('7\u00A0cards', { normalizer: (text) => text })).toBeOnTheScreen();
});

test('unfolding keeps the game', async () => {
  await renderGame();
  await flipTopCard();
  await setWindow(UNFOLDED_WINDOW);
  expect(screen.getByRole('heading', { name: 'Next: Ben' })).toBeOnTheScreen();
});

test('a flip is announced with its player, poet, effect and the next player', async () => {
  const announce = jest.fn();
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockImplementation(announce);
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockImplementation((message) => announce(message));
  await renderGame({ monkRule: true, topCards: [SAMPLE_CARDS.semimaru] });
  await flipTopCard();
  expect(announce.mock.calls).toEqual([
    ['Next: Aki'],
    ['Aki: Semimaru. Semimaru! Everyone’s cards go to the pile. Next: Ben'],
  ]);
});

test('only a monk has the heavy haptic effect', async () => {
  const { services } = await renderGame({ topCards: [SAMPLE_CARDS.nobleman, SAMPLE_CARDS.monk] });
  await flipTopCard();
  await flipTopCard();
  expect(services.haptics.playedEffects).toEqual(['light', 'heavy']);
});

test.each([
  {
    cause: 'the pause sheet',
    pauseGame: () => pressControl('Pause'),
    resumeGame: () => pressControl('Resume game'),
  },
  {
    cause: 'the rules guide',
    pauseGame: () => pressControl('Rules Guide'),
    resumeGame: () => pressControl('Back to the game'),
  },
  {
    cause: 'the background',
    pauseGame: () => setAppState('background'),
    resumeGame: () => setAppState('active'),
  },
  ...['Report an error in this card', 'Send bug/request'].map((cause) => ({
    cause,
    async pauseGame() {
      await pressControl('Pause');
      await pressControl(cause);
    },
    async resumeGame() {
      await act(() => router.back());
      await pressControl('Resume game');
    },
  })),
])('computers wait for $cause', async ({ pauseGame, resumeGame }) => {
  await renderGame({ hasComputers: true });
  await flipTopCard();
  await pauseGame();
  await advanceTime(30_000);
  await resumeGame();
  expect(screen.getByText('99 left')).toBeOnTheScreen();
  await advanceTime(1000);
  await advanceTime(FLIP_COOLDOWN_MS);
  expect(screen.getByText('98 left')).toBeOnTheScreen();
});

test('a second instance of the screen does not undo flips when it closes', async () => {
  await renderGame();
  await act(() => router.push(PLAY_URL));
  await flipTopCard();
  await act(() => router.back());
  await flipTopCard();
  expect(screen.getByText('98 left')).toBeOnTheScreen();
});

describe('a failed write', () => {
  test('changes neither the screen nor the records', async () => {
    const { services, database } = await renderGame();
    const expectedDump = dumpDatabase(database);
    services.databaseFile.failWrite();
    await flipTopCard();
    await pressControl('Close');
    expect(screen.getByText('100 left')).toBeOnTheScreen();
    expect(dumpDatabase(database)).toEqual(expectedDump);
  });

  test('flips one card on retry', async () => {
    const { services } = await renderGame();
    services.databaseFile.failWrite();
    await flipTopCard();
    await pressControl('Try again');
    await advanceTime(FLIP_COOLDOWN_MS);
    expect(screen.getByText('99 left')).toBeOnTheScreen();
  });

  test("of a computer's flip is repeated by a tap on Flip", async () => {
    const { services } = await renderGame({ hasComputers: true });
    await flipTopCard();
    services.databaseFile.failWrite();
    await advanceTime(30_000);
    await pressControl('Close');
    await flipTopCard();
    expect(screen.getByText('98 left')).toBeOnTheScreen();
  });
});

describe('the ranking', () => {
  test('follows the last card, with a shared rank for a tie', async () => {
    await renderGame({ handCounts: [39, 14, 40], pileCount: 6, topCards: [SAMPLE_CARDS.nobleman] });
    await flipTopCard();
    await pressControl('Result');
    expect(screen.getByLabelText('Rank 1, Tie, Aki, 40 cards')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank 1, Tie, Chie, 40 cards')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank 3, Ben, 14 cards')).toBeOnTheScreen();
  });

  test('starts a full deck with the same players on Play again', async () => {
    await renderApp({ url: PLAY_URL, scenarios: ['monkFlipTie'] });
    await pressControl('Play again');
    expect(screen.getByText('100 left')).toBeOnTheScreen();
    expect(screen.getByLabelText('さくら: 0 cards')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { createRules, createTakes } from '../../../../dev/sample-karuta';
import type { Scenario } from '../../../../dev/scenarios/scenario';
import { setAppState } from '../../../../test/app-state';
import {
  advanceToReading,
  advanceToResponseTime,
  DRILL_URL,
  getCardText,
  getFieldCard,
  MATCH_URL,
  queryFieldCards,
  SOLO_URL,
  takeCards,
  touchCard,
} from '../../../../test/karuta-screens';
import { advanceTime, pressControl, renderApp } from '../../../../test/render-app';
import { setWindow, UNFOLDED_WINDOW } from '../../../../test/window';
import { dumpDatabase } from '../../../../test/write-failures';
import { readKarutaResult, writeKarutaResult } from '../../../db/karuta-results';
import { writeSettings } from '../../../db/settings';
import { RESUMING_MS } from '../../../domain/karuta/game-machine';
import { createResult } from '../../../domain/karuta/result';
import { KARUTA_SETTINGS, type GameOptions } from '../../../domain/karuta/rules';
import { GENERAL_SETTINGS } from '../../../domain/settings';
import * as cardGeometry from '../../../ui/cards/card-geometry';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../ui/controls/double-tap-guard';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual<typeof import('react')>('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => {
        mockWakeLockCount -= 1;
      };
    }, []),
}));

const SHORT_DRILL_URL = `${DRILL_URL}&poemNumbers=17,18`;
/** With `threePoemCardSet`, this seed reads ちはやぶる (17) first. */
const CHIHAYABURU_SEED = 4;

const hideText: Scenario = ({ database }) =>
  writeSettings(database, KARUTA_SETTINGS, { showsText: false });

function startGame(url: string, ...scenarios: Scenario[]) {
  return renderApp({ url, seed: CHIHAYABURU_SEED, scenarios: ['threePoemCardSet', ...scenarios] });
}

describe('the text', () => {
  test('appears mora by mora', async () => {
    await advanceToResponseTime(await startGame(SOLO_URL), 100);

    expect(screen.getByText('ちはや')).toBeOnTheScreen();
  });

  test('stays hidden with its option off', async () => {
    await advanceToResponseTime(await startGame(SOLO_URL, hideText), 100);

    expect(screen.queryByText(/ちは/)).not.toBeOnTheScreen();
  });

  test.each<[string, Scenario]>([
    ['the volume is 0', ({ services }) => services.volume.setMediaVolume(0)],
    [
      'the voice is off',
      ({ database }) => writeSettings(database, GENERAL_SETTINGS, { isVoiceEnabled: false }),
    ],
    ['the audio fails', ({ services }) => services.audio.setLoadFailure(true)],
  ])('is forced on, and keeps the game playable, when %s', async (_, silenceAudio) => {
    await startGame(SOLO_URL, hideText, silenceAudio);
    await advanceTime(3010);
    await advanceTime(1600);
    expect(screen.getByText('ちはやぶる')).toBeOnTheScreen();

    await touchCard(17);
    expect(screen.getByText('+90 pts')).toBeOnTheScreen();
  });
});

describe('a take', () => {
  test('is felt and announced', async () => {
    const app = await startGame(SOLO_URL);
    await takeCards(app, 1);

    expect(app.services.haptics.playedEffects).toEqual(['medium']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('+100 pts');
  });

  test('works with the press that a screen reader sends', async () => {
    await advanceToResponseTime(await startGame(SOLO_URL), 0);
    await fireEvent.press(getFieldCard(17));

    expect(screen.getByText('+100 pts')).toBeOnTheScreen();
  });

  test('does not repeat when the finger lifts during the next reading', async () => {
    const app = await startGame(SOLO_URL);
    await takeCards(app, 1);
    await advanceToResponseTime(app, 0);
    await fireEvent.press(getFieldCard(17));

    expect(app.services.haptics.playedEffects).toEqual(['medium']);
  });

  test('in a drill shows its time on the card and in the list', async () => {
    await touchCard(await advanceToResponseTime(await startGame(DRILL_URL), 1200));

    expect(screen.getAllByText('1.2 s')).toHaveLength(2);
  });
});

describe('a match', () => {
  test('surprises the opponent when the player takes', async () => {
    await touchCard(await advanceToResponseTime(await startGame(MATCH_URL), 0));

    expect(screen.getByTestId('opponent-cat-surprised')).toBeOnTheScreen();
  });

  test('gives the card to the opponent when the player is slower', async () => {
    await advanceToResponseTime(await startGame(MATCH_URL), 3100);

    expect(screen.getByLabelText('Princess: 1')).toHaveTextContent('Princess1');
  });

  test('does not cross out the card that the opponent takes', async () => {
    await advanceToResponseTime(await startGame(MATCH_URL), 3100);
    const card = within(screen.getByTestId('marked-card'));

    expect(card.getByText('Opponent’s')).toBeOnTheScreen();
    expect(card.queryByTestId(/^phosphor-react-native-x/)).not.toBeOnTheScreen();
  });

  test('takes a card from the player for a fault, and shows the right one', async () => {
    const app = await startGame(MATCH_URL);
    await takeCards(app, 1);
    await touchCard((await advanceToResponseTime(app, 0)) === 1 ? 8 : 1);

    expect(screen.getByLabelText('You: 0')).toBeOnTheScreen();
    expect(screen.getByText('−1 card')).toBeOnTheScreen();
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('competition rules', () => {
  /** The default seed reads the dead うらみわび (65), then うかりける (74). */
  async function startCompetition() {
    const app = await renderApp({
      url: SOLO_URL,
      scenarios: ['unlocked', 'competitionRules', 'similarPoemsCardSet'],
    });
    await advanceTime(10_000);
    expect(app.services.audio.getStartedClips()).toEqual([]);
    await pressControl('Got it');
    return app;
  }

  test('explain dead cards before the first game only', async () => {
    const app = await startCompetition();
    await app.restartApp(SOLO_URL);

    expect(screen.queryByText('Some poems are not on the field')).not.toBeOnTheScreen();
  });

  test.each([
    [SOLO_URL, /costs 50 points/],
    [MATCH_URL, /costs one card/],
  ])('name the penalty in the guide of %s', async (url, expectedText) => {
    await renderApp({ url, scenarios: ['competitionRules'] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('name a dead card once its upper verse ends', async () => {
    await advanceToReading(await startCompetition());
    await advanceTime(8000);

    expect(screen.getByText('Dead card: not on the field')).toBeOnTheScreen();
  });

  test('show the penalty for a touch during a dead reading', async () => {
    await advanceToResponseTime(await startCompetition(), 0);
    await touchCard(74);

    expect(screen.getByText('Fault −50 pts')).toBeOnTheScreen();
  });

  test('show after a take that the deciding syllables had shortened', async () => {
    const app = await startCompetition();
    await advanceToResponseTime(app, 8000);
    await touchCard(await advanceToResponseTime(app, 0));

    expect(screen.getByText('Shortened: うか → う')).toBeOnTheScreen();
  });
});

test('a whole reading and its take render no card but the one dealt next', async () => {
  const app = await renderApp({ url: SOLO_URL });
  const layOutCard = jest.spyOn(cardGeometry, 'layOutTakingCard');
  await takeCards(app, 1, 16_000);

  expect(layOutCard).toHaveBeenCalledTimes(1);
});

test('unfolding in mid-reading keeps the cards, the score and the timer', async () => {
  const app = await renderApp({ url: SOLO_URL });
  await takeCards(app, 1);
  const poemNumber = await advanceToResponseTime(app, 2400);
  const expectedTexts = queryFieldCards().map(getCardText);

  await setWindow(UNFOLDED_WINDOW);
  await touchCard(poemNumber);

  expect(queryFieldCards().map(getCardText)).toEqual(expectedTexts);
  expect(screen.getByText('180')).toBeOnTheScreen();
});

describe('a pause', () => {
  test('of 30 s in the background adds 0 ms', async () => {
    const app = await renderApp({ url: SHORT_DRILL_URL });
    const poemNumber = await advanceToResponseTime(app, 1000);
    await setAppState('background');
    await advanceTime(30_000);
    await setAppState('active');
    await pressControl('Resume');
    await advanceTime(RESUMING_MS);
    await touchCard(poemNumber);
    await takeCards(app, 1);

    expect(readKarutaResult(app.database, 1)?.takes[0]?.responseTimeMs).toBe(1000);
  });

  test('lets the display turn off', async () => {
    await renderApp({ url: SOLO_URL });
    expect(mockWakeLockCount).toBe(1);

    await pressControl('Pause');
    expect(mockWakeLockCount).toBe(0);
  });

  test('follows an audio interruption, and covers the field', async () => {
    const app = await renderApp({ url: SOLO_URL });
    await advanceToReading(app);
    await act(() => app.services.audio.interruptPlayback());

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(queryFieldCards()).toEqual([]);
  });
});

describe('the feedback form', () => {
  test('pauses the game', async () => {
    await advanceToReading(await renderApp({ url: MATCH_URL }));
    await pressControl('Send bug/request');
    await advanceTime(30_000);
    await pressControl('Close');
    await pressControl('Resume');

    expect(screen.getByLabelText('Princess: 0')).toBeOnTheScreen();
  });

  test('names the previous poem, not the one being read', async () => {
    const app = await renderApp({ url: SHORT_DRILL_URL });
    const previousNumber = await advanceToReading(app);
    await takeCards(app, 1);
    const currentNumber = await advanceToReading(app);
    await pressControl('Report an error in this card');

    expect(screen.getAllByText(`No. ${previousNumber}`, { exact: false })).not.toEqual([]);
    expect(screen.queryAllByText(`No. ${currentNumber}`, { exact: false })).toEqual([]);
  });
});

describe('quitting', () => {
  test('by going back needs a confirmation, and declining keeps the game paused', async () => {
    await advanceToReading(await renderApp({ url: SOLO_URL }));
    await act(() => router.back());
    await pressControl('Don’t quit');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('by a native gesture is prevented', async () => {
    await renderApp({ url: SOLO_URL });

    const guardedScreens = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
    expect(guardedScreens.map(({ props }) => props.gestureEnabled)).toEqual([false]);
  });

  test('stops the audio, stores nothing and returns to the hub', async () => {
    const app = await renderApp({ url: '/karuta' });
    await pressControl(/^Solo Take/);
    await pressControl('Start solo take');
    await advanceToReading(app);
    await pressControl('Pause');
    await pressControl('Quit game');
    await pressControl('Quit');

    expect(screen.getByText('Who will you play?')).toBeOnTheScreen();
    expect(app.services.audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
    expect(readKarutaResult(app.database, 1)).toBeNull();
  });
});

describe('a failed write of the result', () => {
  async function finishWithFailedWrite() {
    const app = await renderApp({ url: SHORT_DRILL_URL, scenarios: ['failedWrite'] });
    await takeCards(app, 2, 1500);
    expect(dumpDatabase(app.database).karuta_results).toEqual([]);
    return app;
  }

  test('keeps the result for the retry', async () => {
    const { database } = await finishWithFailedWrite();
    await pressControl('Try again');

    expect(screen.getByText('Well played')).toBeOnTheScreen();
    expect(dumpDatabase(database).karuta_results).toMatchObject([{ score: 1500 }]);
  });

  test('can still be retried after its message is closed', async () => {
    const { database } = await finishWithFailedWrite();
    await pressControl('Close');
    await pressControl('Save and see the result');

    expect(dumpDatabase(database).karuta_results).toMatchObject([{ score: 1500 }]);
  });
});

describe('the results', () => {
  function createGameScenario(options: Partial<GameOptions>, responseTimeMs = 1000): Scenario {
    const result = createResult(
      createRules(options),
      createTakes([{ responseTimeMs }]),
      new Date(0),
    );
    return ({ database }) => writeKarutaResult(database, result);
  }

  test.each([
    [{}, 900, 'New personal best'],
    [{}, 2000, 'Personal best with these rules: 1.0 s'],
    [{ hasHints: true }, 900, 'Games with hints don’t count toward your personal best.'],
  ])(
    'of a drill with %j in %i ms, after one in 1000 ms, say "%s"',
    async (options, responseTimeMs, expectedText) => {
      await renderApp({
        url: '/karuta/results?resultId=2',
        scenarios: [
          createGameScenario({ mode: 'drill' }),
          createGameScenario({ mode: 'drill', ...options }, responseTimeMs),
        ],
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('of a follow-up drill offer the same cards again', async () => {
    await takeCards(await renderApp({ url: SHORT_DRILL_URL }), 2);
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl('Play again');

    expect(screen.getByText('/ 2')).toBeOnTheScreen();
  });

  test.each([
    ['a lost match name the winner', 4, 'Princess won this time'],
    [
      'a match with 2 poems say that it does not count',
      5,
      'Wins and losses count only with at least 16 poems.',
    ],
  ])('of %s', async (_, resultId, expectedText) => {
    await renderApp({ url: `/karuta/results?resultId=${resultId}`, scenarios: ['karutaResults'] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('of a match show its outcome and the seconds per card', async () => {
    await takeCards(await renderApp({ url: MATCH_URL, scenarios: ['threePoemCardSet'] }), 3, 700);

    expect(screen.getByText('You won!')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '0.7 s, 0.7 s, 0.7 s' })).toBeOnTheScreen();
  });

  test('offer a drill of the 8 hardest cards', async () => {
    await renderApp({ url: '/karuta/results?resultId=1', scenarios: ['karutaResults'] });
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl('Drill the 8 hardest cards');

    expect(screen.getByText('/ 8')).toBeOnTheScreen();
  });
});

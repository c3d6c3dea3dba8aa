import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRules, createTakes } from '../../../../dev/sample-karuta';
import type { Scenario } from '../../../../dev/scenarios/scenario';
import { setAppState } from '../../../../test/app-state';
import {
  advanceToReading,
  advanceToResponseTime,
  DRILL_URL,
  MATCH_URL,
  queryFieldCards,
  SOLO_URL,
  takeCards,
  touchCard,
} from '../../../../test/karuta-screens';
import { advanceTime, pressControl, renderApp } from '../../../../test/render-app';
import { dumpDatabase } from '../../../../test/write-failures';
import { readKarutaResult, writeKarutaResult } from '../../../db/karuta-results';
import { RESUMING_MS } from '../../../domain/karuta/game-machine';
import { createResult } from '../../../domain/karuta/result';
import { type GameOptions } from '../../../domain/karuta/rules';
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

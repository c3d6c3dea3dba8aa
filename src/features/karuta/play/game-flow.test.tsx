import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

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
import { readKarutaResult } from '../../../db/karuta-results';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../ui/controls/double-tap-guard';

const SHORT_DRILL_URL = `${DRILL_URL}&poemNumbers=17,18`;

describe('a pause', () => {
  test('of 30 s in the background adds 0 ms', async () => {
    const app = await renderApp({ url: SHORT_DRILL_URL });
    const poemNumber = await advanceToResponseTime(app, 1000);
    await setAppState('background');
    await advanceTime(30_000);
    await setAppState('active');
    await pressControl('Resume');
    await touchCard(poemNumber);
    await takeCards(app, 1);

    expect(readKarutaResult(app.database, 1)?.takes[0]?.responseTimeMs).toBe(1000);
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
  test('by going back needs a confirmation', async () => {
    await advanceToReading(await renderApp({ url: SOLO_URL }));
    await act(() => router.back());
    await pressControl('Don’t quit');

    expect(queryFieldCards()).toHaveLength(4);
  });

  test('by a native gesture is prevented', async () => {
    await renderApp({ url: SOLO_URL });

    const guardedScreens = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
    expect(guardedScreens.map(({ props }) => props.gestureEnabled)).toEqual([false]);
  });

  test('stops the audio, stores nothing and returns to the hub', async () => {
    const app = await renderApp({ url: '/karuta' });
    await pressControl(/^Solo Take/);
    await pressControl('Start Solo Take');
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

    expect(screen.getByText('New best record')).toBeOnTheScreen();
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
  test('of a slower second game name the best record', async () => {
    const app = await renderApp({ url: SHORT_DRILL_URL });
    await takeCards(app, 2, 1000);
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl('Play again');
    await takeCards(app, 2, 2000);

    expect(screen.getByText('Best with these rules: 1.0 s')).toBeOnTheScreen();
  });

  test('of a game with hints say that it sets no record', async () => {
    await takeCards(await renderApp({ url: SHORT_DRILL_URL, scenarios: ['karutaHints'] }), 2);

    expect(screen.getByText('A game with hints sets no best record.')).toBeOnTheScreen();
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

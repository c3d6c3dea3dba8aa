import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createReciterScenario } from '../../../dev/scenarios/reciter';
import { setAppState } from '../../../test/app-state';
import { isScreenKeptAwake } from '../../../test/keep-awake-mock';
import { getStartedClipNames, MANUAL_OPTIONS } from '../../../test/reciter-actor';
import { advanceToClip, expectHeading, getListedPoemNumbers } from '../../../test/reciter-screens';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { PHONE_WINDOW, setWindow, UNFOLDED_WINDOW } from '../../../test/window';
import { readReciterSession } from '../../db/reciter-sessions';
import type { Playback } from '../../domain/playback';
import type { ReciterOptions } from '../../domain/reciter/options';

jest.mock('expo-keep-awake', () => jest.requireActual('../../../test/keep-awake-mock'));

/** Opens a session of poems 17, 5 and 99, and plays until the first verse starts. */
async function startReading(options: Partial<ReciterOptions> = { autoAdvanceSeconds: 5 }) {
  const scenario = createReciterScenario(1, {
    poemNumbers: [17, 5, 99],
    readCount: 0,
    options: { ...MANUAL_OPTIONS, ...options },
  });
  const app = await renderApp({ url: '/reciter', scenarios: [scenario] });
  await pressControl('Resume');
  await advanceToClip(app.services.audio, '017-upper');
  return { ...app, audio: app.services.audio };
}

describe('play', () => {
  test('moves the highlight with the voice', async () => {
    await startReading();
    expect(screen.getByTestId('active-phrase-ちはやぶる')).toBeOnTheScreen();
    await advanceTime(2500);
    expect(screen.getByTestId('active-phrase-神代も聞かず')).toBeOnTheScreen();
  });

  test.each(['Next', 'Repeat'])('clears the highlight on %s', async (controlName) => {
    await startReading();
    await pressControl(controlName);
    expect(screen.queryByTestId(/^active-phrase/)).toBeNull();
  });

  test('does not read the position of the player while rendering', async () => {
    const { audio } = await startReading();
    const getPosition = jest.spyOn(audio.getCurrentPlayback() as Playback, 'getPosition');
    await setWindow({ ...PHONE_WINDOW, height: 800 });
    expect(getPosition).not.toHaveBeenCalled();
  });

  test('keeps the screen awake until it is paused', async () => {
    await startReading();
    expect(isScreenKeptAwake()).toBe(true);
    await pressControl('Pause');
    expect(isScreenKeptAwake()).toBe(false);
  });

  test('offers lock-screen controls', async () => {
    const { audio } = await startReading();
    expect(audio.getCurrentOptions()).toEqual({ lockScreenTitle: 'Hyakunin Isshu reciter' });
  });

  test('keeps reading when the phone is unfolded', async () => {
    const { audio } = await startReading();
    await setWindow(UNFOLDED_WINDOW);
    await advanceToClip(audio, '005-upper');
    expectHeading('Card 2 of 3');
  });

  test('waits after a card while auto-advance is off', async () => {
    await startReading({ autoAdvanceSeconds: 0 });
    await advanceTime(60_000);
    expectHeading('Card 1 of 3');
  });

  test('finishes after the last card without a tap, while auto-advance is off', async () => {
    await startReading({ autoAdvanceSeconds: 0 });
    await advanceTime(60_000);
    for (const expectedHeading of ['Card 2 of 3', 'That was the last card']) {
      await pressControl('Read the next card');
      await advanceTime(60_000);
      expectHeading(expectedHeading);
    }
  });

  test('applies options that were changed while paused', async () => {
    const { audio, database } = await startReading();
    await pressControl('Reading options');
    expect(audio.getCurrentPlayback()?.getStatus()).toBe('paused');
    await pressControl('10 s', 'radio');
    await pressControl('Done');
    await pressControl('Resume');
    await advanceToClip(audio, 'silence-10000');
    expect(readReciterSession(database)).toMatchObject({
      id: 1,
      options: { autoAdvanceSeconds: 10 },
    });
  });

  test('says so while the volume is 0', async () => {
    const { services } = await startReading();
    await act(() => services.volume.setMediaVolume(0));
    expect(screen.getByRole('alert')).toHaveTextContent(/The volume is at 0/);
    await act(() => services.volume.setMediaVolume(0.5));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [['Report an error in this card'], '/feedback?poemNumber=17'],
    [['Reading options', 'Send bug/request'], '/feedback'],
  ])('%j pauses and opens %s', async (controlNames, expectedHref) => {
    const { audio } = await startReading();
    const navigate = jest.spyOn(router, 'navigate');
    for (const controlName of controlNames) await pressControl(controlName);
    expect(navigate).toHaveBeenLastCalledWith(expectedHref);
    expect(audio.getCurrentPlayback()?.getStatus()).toBe('paused');
    await act(() => router.back());
    expect(audio.getCurrentPlayback()?.getStatus()).toBe('paused');
  });

  test('plays one sound at a time across the reciter, the Read List and Poem Detail', async () => {
    const { audio } = await startReading();
    const playbacks = [audio.getCurrentPlayback()];
    const getStatuses = () => playbacks.map((playback) => playback?.getStatus());
    async function startSound(controlName: string) {
      await pressControl(controlName);
      await advanceTime(600);
      playbacks.push(audio.getCurrentPlayback());
    }

    await pressControl(/^Read List/);
    await startSound('Listen: Card 1');
    expect(getStatuses()).toEqual(['stopped', 'playing']);
    await pressControl(/^ちはやぶる/);
    await startSound('Play recitation');
    expect(getStatuses()).toEqual(['stopped', 'stopped', 'playing']);
    await pressControl('Back');
    await startSound('Resume the reading');
    expect(getStatuses()).toEqual(['stopped', 'stopped', 'stopped', 'playing']);
  });

  test('stops the audio on close', async () => {
    const { audio } = await startReading();
    await pressControl('Close');
    expect(audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
  });
});

describe('the Read List', () => {
  test('offers to stop only the poem that is playing', async () => {
    await renderApp({ url: '/reciter/read-list', scenarios: ['reciterAtCard4'] });
    await pressControl('Listen: Card 1');
    await pressControl('Listen: Card 2');
    expect(screen.getByRole('button', { name: /^Stop/ })).toHaveAccessibleName('Stop: Card 2');
  });

  test('reports a poem that fails to play', async () => {
    const { services } = await renderApp({
      url: '/reciter/read-list',
      scenarios: ['reciterAtCard4'],
    });
    services.audio.setLoadFailure(true);
    await pressControl('Listen: Card 1');
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The audio did not play.Tap the speaker to try again.',
    );
  });

  test('can list the newest card first', async () => {
    await renderApp({ url: '/reciter/read-list', scenarios: ['reciterAtCard4'] });
    await pressControl('Oldest first');
    expect(getListedPoemNumbers()).toEqual([54, 17, 80, 43]);
  });

  test('lists every card of a finished reading', async () => {
    await startReading();
    await advanceTime(180_000);
    expectHeading('That was the last card');
    await pressControl('Read List');
    expect(getListedPoemNumbers()).toEqual([17, 5, 99]);
  });

  test('lists no card before its upper verse starts', async () => {
    await startReading();
    await pressControl('Next');
    await advanceTime(499);
    await pressControl(/^Read List/);
    expect(getListedPoemNumbers()).toEqual([17]);
  });
});

describe('recovery', () => {
  test('catches up on return to the foreground when timers and events had stopped', async () => {
    await startReading();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 45_000);
    await setAppState('active');
    expectHeading('Card 3 of 3');
    await pressControl(/^Read List/);
    expect(getListedPoemNumbers()).toEqual([17, 5, 99]);
  });

  test('resumes at the same card after a restart', async () => {
    const { audio, restartApp } = await startReading();
    await advanceToClip(audio, '005-lower');
    await restartApp('/reciter');
    await pressControl('Resume');
    await advanceTime(1000);
    expectHeading('Card 2 of 3');
    expect(getStartedClipNames(audio).slice(-2)).toEqual(['silence-500', '005-upper']);
  });

  test('keeps reading after a failed write, whose retry stores the latest card', async () => {
    const { audio, services, database } = await startReading();
    services.databaseFile.failWrite();
    await advanceToClip(audio, '099-upper');
    await pressControl('Try again');
    expect(readReciterSession(database)).toMatchObject({ cardIndex: 2, readCount: 3 });
  });
});

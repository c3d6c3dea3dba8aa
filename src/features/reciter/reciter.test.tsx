import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCardSetSelectionScenario } from '../../../dev/scenarios/card-set';
import { createReciterScenario } from '../../../dev/scenarios/reciter';
import { setAppState } from '../../../test/app-state';
import { isScreenKeptAwake } from '../../../test/keep-awake-mock';
import { getStartedClipNames, MANUAL_OPTIONS } from '../../../test/reciter-actor';
import { advanceToClip, getListedPoemNumbers } from '../../../test/reciter-screens';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { PHONE_WINDOW, setWindow, UNFOLDED_WINDOW } from '../../../test/window';
import { readReciterSession } from '../../db/reciter-sessions';
import type { Playback } from '../../domain/playback';
import type { ReciterOptions } from '../../domain/reciter/options';

jest.mock('expo-keep-awake', () => jest.requireActual('../../../test/keep-awake-mock'));

function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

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

describe('setup', () => {
  test('starts with the prefatory poem by default', async () => {
    await renderApp({ url: '/reciter' });
    await pressControl('Start reading');
    expectHeading('Prefatory poem');
  });

  test('recites a set of locked poems for a free user', async () => {
    const { database } = await renderApp({
      url: '/reciter',
      scenarios: [createCardSetSelectionScenario('syllable-1')],
    });
    await pressControl('Start reading');
    expect(new Set(readReciterSession(database)?.poemNumbers)).toEqual(
      new Set([18, 22, 57, 70, 77, 81, 87]),
    );
  });

  test('cannot start an empty set', async () => {
    await renderApp({ url: '/reciter', scenarios: ['missedCardSet'] });
    expect(screen.getByText('This card set has no poems.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start reading' })).toBeDisabled();
  });

  test('replaces a deleted set with all poems', async () => {
    const { database } = await renderApp({ url: '/reciter', scenarios: ['reciterDeletedSet'] });
    expect(screen.getByText(/The selected set was deleted/)).toBeOnTheScreen();
    await pressControl('Start reading');
    expect(readReciterSession(database)?.poemNumbers).toHaveLength(100);
  });

  test('keeps an unfinished session when starting over is canceled', async () => {
    await renderApp({ url: '/reciter', scenarios: ['reciterAtCard23', 'unlocked'] });
    await pressControl('Start a new reading');
    expectHeading('Start over?');
    await pressControl('Cancel');
    expect(screen.getByText('Card 23 of 100')).toBeOnTheScreen();
  });
});

describe('the daily limit', () => {
  test('leads to Unlock', async () => {
    await renderApp({ url: '/reciter', scenarios: ['reciterFinished'] });
    const navigate = jest.spyOn(router, 'navigate');
    await pressControl('Start reading');
    await pressControl('Unlock unlimited readings');
    expect(navigate).toHaveBeenLastCalledWith('/unlock');
  });

  test.each([
    [[], 'Reciter Setup'],
    [['reciterFinished' as const], 'That was the last card'],
  ])('a link starts no reading with the records %j', async (scenarios, expectedHeading) => {
    const { services } = await renderApp({ url: '/reciter/play?autoplay=true', scenarios });
    await advanceTime(1000);
    expectHeading(expectedHeading);
    expect(services.audio.getStartedClips()).toEqual([]);
  });

  test('is not used by resuming the session of an earlier day', async () => {
    const scenario = createReciterScenario(23, { startDate: '2026-11-17' });
    const { services } = await renderApp({ url: '/reciter', scenarios: [scenario] });
    await pressControl('Resume');
    await advanceToClip(services.audio, '057-upper');
    await pressControl('Close');
    await pressControl('Start a new reading');
    expectHeading('Start over?');
  });

  test('is not used until audio that failed is retried', async () => {
    const { services, database } = await renderApp({ url: '/reciter' });
    services.audio.setLoadFailure(true);
    await pressControl('Start reading');
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(/The audio did not play/);
    expect(readReciterSession(database)?.startDate).toBeNull();

    services.audio.setLoadFailure(false);
    await pressControl('Try again');
    await advanceToClip(services.audio, '000-upper');
    expect(readReciterSession(database)?.startDate).toBe('2026-11-18');
  });
});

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

  test('waits after each card while auto-advance is off, and then finishes', async () => {
    await startReading({ autoAdvanceSeconds: 0 });
    for (const expectedHeading of ['Card 1 of 3', 'Card 2 of 3']) {
      await advanceTime(60_000);
      expectHeading(expectedHeading);
      await pressControl('Read the next card');
    }
    await advanceTime(60_000);
    expectHeading('That was the last card');
    await pressControl(/^Read List/);
    expect(getListedPoemNumbers()).toEqual([17, 5, 99]);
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
    expect(screen.getByRole('alert')).toHaveTextContent('The audio did not play.');
  });

  test('can list the newest card first', async () => {
    await renderApp({ url: '/reciter/read-list', scenarios: ['reciterAtCard4'] });
    await pressControl('Oldest first');
    expect(getListedPoemNumbers()).toEqual([54, 17, 80, 43]);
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

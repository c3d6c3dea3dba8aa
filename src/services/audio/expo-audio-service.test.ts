import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { MockAudioPlaylist } from '../../../test/mock-audio-playlist';
import type { Clip } from '../../domain/clip';
import { createExpoAudioService } from './expo-audio-service';

jest.mock('expo-audio', () => ({ createAudioPlaylist: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const UPPER: Clip[] = [{ kind: 'upper', poemNumber: 1 }];
const LOWER: Clip[] = [{ kind: 'lower', poemNumber: 1 }];

async function createService() {
  const playlists: MockAudioPlaylist[] = [];
  (createAudioPlaylist as jest.Mock).mockImplementation(() => {
    const options = { platform: 'ios' as const, trackDurationsMs: [8000], loadDelayMs: 200 };
    playlists.push(new MockAudioPlaylist(options));
    return playlists.at(-1);
  });
  return { service: await createExpoAudioService(), playlists };
}

function changeAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

function getInterruptionModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.interruptionMode);
}

function delayNextModeChange(delayMs: number) {
  jest
    .mocked(setAudioModeAsync)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

beforeEach(() => {
  jest.mocked(setAudioModeAsync).mockReset().mockResolvedValue();
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test('mixes with the audio of other apps at launch', async () => {
  await createService();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('plays although the system refused the audio mode at launch', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Insufficient priority'));
  const { service } = await createService();
  const playback = service.play(UPPER);
  await jest.advanceTimersByTimeAsync(1000);
  expect(playback.getStatus()).toBe('playing');
});

test('a new playback stops and releases the previous one', async () => {
  const { service, playlists } = await createService();
  const previous = service.play(UPPER);
  service.play(LOWER);
  expect(previous.getStatus()).toBe('stopped');
  expect(playlists.map((playlist) => playlist.isReleased)).toEqual([true, false]);
});

test('only one sound plays when a listener of the stopped playback plays again', async () => {
  const { service, playlists } = await createService();
  service.play(UPPER).subscribe(() => service.play(UPPER));
  service.play(LOWER);
  await jest.advanceTimersByTimeAsync(0);
  expect(playlists.map((playlist) => playlist.playWhenReady)).toEqual([false, false, true]);
});

test('a preloaded list starts without load time, also after another list played', async () => {
  const { service } = await createService();
  service.preload(LOWER);
  service.play(UPPER);
  await jest.advanceTimersByTimeAsync(1000);
  const playback = service.play(LOWER);
  await jest.advanceTimersByTimeAsync(100);
  expect(playback.getElapsedMs()).toBe(100);
});

test('keeps one preloaded playlist at most', async () => {
  const { service, playlists } = await createService();
  service.preload(UPPER);
  service.preload(LOWER);
  service.preload(LOWER);
  expect(playlists.map((playlist) => playlist.isReleased)).toEqual([true, false]);
});

test('releases the preloaded playlist in the background', async () => {
  const { service, playlists } = await createService();
  service.preload(UPPER);
  changeAppState('background');
  expect(playlists[0]?.isReleased).toBe(true);
});

test('30 s in the background add 0 ms, and the playback stays paused on return', async () => {
  const { service } = await createService();
  const playback = service.play(UPPER);
  await jest.advanceTimersByTimeAsync(1200);
  changeAppState('background');
  await jest.advanceTimersByTimeAsync(30_000);
  changeAppState('active');
  await jest.advanceTimersByTimeAsync(1000);
  expect([playback.getStatus(), playback.getElapsedMs()]).toEqual(['paused', 1000]);
});

test('a playback that is requested in the background starts paused', async () => {
  const { service } = await createService();
  changeAppState('background');
  expect(service.play(UPPER).getStatus()).toBe('paused');
});

test('a playback with a lock screen title continues in the background', async () => {
  const { service } = await createService();
  const playback = service.play(UPPER, { lockScreenTitle: 'Reciter' });
  changeAppState('background');
  await jest.advanceTimersByTimeAsync(3200);
  expect([playback.getStatus(), playback.getElapsedMs()]).toEqual(['playing', 3000]);
});

test('requests no seek or track control on the lock screen', async () => {
  const { service, playlists } = await createService();
  service.play(UPPER, { lockScreenTitle: 'Reciter' });
  await jest.advanceTimersByTimeAsync(0);
  expect(playlists[0]?.setActiveForLockScreen.mock.calls).toEqual([
    [true, { title: 'Reciter' }, { isLiveStream: true }],
  ]);
});

test('rejects an empty list and keeps the current playback', async () => {
  const { service } = await createService();
  const playback = service.play(UPPER);
  expect(() => service.play([])).toThrow('clips must hold at least 1 clip, received 0');
  expect(playback.getStatus()).toBe('loading');
});

test('a return to the foreground detects an end whose event was lost', async () => {
  const { service, playlists } = await createService();
  const playback = service.play(UPPER, { lockScreenTitle: 'Reciter' });
  await jest.advanceTimersByTimeAsync(1000);
  const nowMs = performance.now();
  performance.now = () => nowMs + 60_000;
  playlists[0]?.advanceBy(60_000);
  changeAppState('active');
  expect(playback.getStatus()).toBe('finished');
});

describe('the exclusive audio mode', () => {
  test('is requested once for consecutive playbacks', async () => {
    const { service } = await createService();
    service.play(UPPER);
    service.play(LOWER);
    expect(getInterruptionModes()).toEqual(['mixWithOthers', 'doNotMixPersistent']);
  });

  test('is set before the sound and the lock screen start', async () => {
    const { service, playlists } = await createService();
    delayNextModeChange(500);
    const playback = service.play(UPPER, { lockScreenTitle: 'Reciter' });
    await jest.advanceTimersByTimeAsync(499);
    expect([playback.getStatus(), playlists[0]?.playWhenReady]).toEqual(['loading', false]);
    expect(playlists[0]?.setActiveForLockScreen).not.toHaveBeenCalled();
  });

  test.each(['pause', 'stop'] as const)('starts no sound after %s', async (command) => {
    const { service, playlists } = await createService();
    service.play(UPPER)[command]();
    await jest.advanceTimersByTimeAsync(0);
    expect(playlists[0]?.playWhenReady).toBe(false);
  });

  test('does not block the playback when the system refuses it', async () => {
    const { service } = await createService();
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Insufficient priority'));
    const playback = service.play(UPPER);
    await jest.advanceTimersByTimeAsync(1000);
    expect(playback.getStatus()).toBe('playing');
  });

  test('is released in the background and requested again by resume', async () => {
    const { service } = await createService();
    const playback = service.play(UPPER);
    changeAppState('background');
    changeAppState('active');
    expect(getInterruptionModes().at(-1)).toBe('mixWithOthers');
    playback.resume();
    expect(getInterruptionModes().at(-1)).toBe('doNotMixPersistent');
  });

  test('lasts in the background until the lock screen playback ends', async () => {
    const { service } = await createService();
    const playback = service.play(UPPER, { lockScreenTitle: 'Reciter' });
    changeAppState('background');
    playback.pause();
    expect(getInterruptionModes().at(-1)).toBe('doNotMixPersistent');
    playback.stop();
    expect(getInterruptionModes().at(-1)).toBe('mixWithOthers');
  });
});

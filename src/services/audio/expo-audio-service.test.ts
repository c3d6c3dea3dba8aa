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

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test('sets the three fields of the audio mode together', async () => {
  await createService();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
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
  expect(playlists.map((playlist) => playlist.wantsToPlay)).toEqual([false, false, true]);
});

test('a preloaded list starts without load time, also after another list played', async () => {
  const { service } = await createService();
  service.preload(LOWER);
  service.play(UPPER);
  jest.advanceTimersByTime(1000);
  const playback = service.play(LOWER);
  jest.advanceTimersByTime(100);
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
  jest.advanceTimersByTime(1200);
  changeAppState('background');
  jest.advanceTimersByTime(30_000);
  changeAppState('active');
  jest.advanceTimersByTime(1000);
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
  jest.advanceTimersByTime(3200);
  expect([playback.getStatus(), playback.getElapsedMs()]).toEqual(['playing', 3000]);
});

test('requests no seek or track control on the lock screen', async () => {
  const { service, playlists } = await createService();
  service.play(UPPER, { lockScreenTitle: 'Reciter' });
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

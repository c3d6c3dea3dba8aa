import type { AudioPlaylist } from 'expo-audio';

import { MockAudioPlaylist } from '../../../test/mock-audio-playlist';
import { getClipDurationMs } from '../../content/clip-timing';
import type { Clip } from '../../domain/clip';
import { createPlaylistPlayback } from './playlist-playback';

const CLIP_300_MS: Clip = { kind: 'deciding', poemNumber: 87 };
const CLIP_5000_MS: Clip = { kind: 'silence', durationMs: 5000 };
const THREE_CLIPS = [CLIP_5000_MS, CLIP_5000_MS, CLIP_5000_MS];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android', 'web'] as const)('on %s', (platform) => {
  function startPlayback(clips: Clip[], { loadDelayMs = 0, allowsNativeResume = false } = {}) {
    const trackDurationsMs = clips.map(getClipDurationMs);
    const playlist = new MockAudioPlaylist({ platform, trackDurationsMs, loadDelayMs });
    const playback = createPlaylistPlayback(playlist as unknown as AudioPlaylist, clips, {
      allowsNativeResume,
      scheduleStart: (startPlaylist) => startPlaylist(),
    });
    playback.resume();
    const changes: string[] = [];
    playback.subscribe(() => {
      changes.push(`${playback.getStatus()} ${playback.getPosition().clipIndex}`);
    });
    return { playlist, playback, changes };
  }

  function advanceWithScreenOff(playlist: MockAudioPlaylist, durationMs: number) {
    const readNowMs = performance.now.bind(performance);
    performance.now = () => readNowMs() + durationMs;
    playlist.deliversEvents = false;
    playlist.advanceBy(durationMs);
  }

  test('buffering between two clips is not a pause', () => {
    const { playlist, changes } = startPlayback(THREE_CLIPS);
    playlist.trackGapMs = 250;
    jest.advanceTimersByTime(16_000);
    expect(changes).toEqual(['playing 0', 'playing 1', 'playing 2', 'finished 2']);
  });

  test('stays loading until the sound starts', () => {
    const { playback } = startPlayback([CLIP_300_MS], { loadDelayMs: 500 });
    jest.advanceTimersByTime(490);
    expect(playback.getStatus()).toBe('loading');
  });

  test.each([0, 150, 295, 300, 310, 2000])('excludes the load time at %d ms', (elapsedMs) => {
    const { playback } = startPlayback([CLIP_300_MS], { loadDelayMs: 530 });
    jest.advanceTimersByTime(530 + elapsedMs);
    expect(playback.getElapsedMs()).toBe(elapsedMs);
  });

  test.each([150, 900])('excludes a pause that starts at %d ms', (pauseAtMs) => {
    const { playback } = startPlayback([CLIP_300_MS]);
    jest.advanceTimersByTime(pauseAtMs);
    playback.pause();
    jest.advanceTimersByTime(30_000);
    playback.resume();
    jest.advanceTimersByTime(1000 - pauseAtMs);
    expect(playback.getElapsedMs()).toBe(1000);
  });

  test('a pause during loading neither finishes nor times out', () => {
    const { playback, changes } = startPlayback([CLIP_300_MS], { loadDelayMs: 9000 });
    playback.pause();
    jest.advanceTimersByTime(8000);
    expect(changes).toEqual(['paused 0']);
  });

  test('a load error ends in failed', () => {
    const { playlist, changes } = startPlayback([CLIP_300_MS], { loadDelayMs: 50 });
    playlist.failToLoad();
    jest.advanceTimersByTime(5000);
    expect(changes).toEqual(['failed 0']);
  });

  test('a clip that never starts fails after 5 s and is released', () => {
    const { playlist, changes } = startPlayback(THREE_CLIPS, { loadDelayMs: Infinity });
    jest.advanceTimersByTime(5000);
    expect([changes, playlist.isReleased]).toEqual([['failed 0'], true]);
  });

  test('a call pauses at the current position', () => {
    const { playlist, playback, changes } = startPlayback(THREE_CLIPS);
    jest.advanceTimersByTime(6200);
    playlist.beginCall();
    jest.advanceTimersByTime(20_000);
    expect(changes.at(-1)).toBe('paused 1');
    expect(playback.getPosition()).toEqual({ clipIndex: 1, timeMs: 1200 });
  });

  test.each([
    [false, 'paused', false],
    [true, 'playing', true],
  ])('after a call, allowsNativeResume %s gives %s', (allowsNativeResume, status, isAudible) => {
    const { playlist, playback } = startPlayback(THREE_CLIPS, { allowsNativeResume });
    jest.advanceTimersByTime(1000);
    playlist.beginCall();
    jest.advanceTimersByTime(1000);
    playlist.endCall();
    jest.advanceTimersByTime(1000);
    expect([playback.getStatus(), playlist.playWhenReady]).toEqual([status, isAudible]);
  });

  test.each([
    [30_000, 0],
    [300, 1],
  ])('after a call of %d ms during a verse, continues with clip %d', (callMs, expectedIndex) => {
    const { playlist, playback } = startPlayback(
      [CLIP_5000_MS, { kind: 'upper', poemNumber: 17 }],
      { allowsNativeResume: true },
    );
    jest.advanceTimersByTime(6000);
    playlist.beginCall();
    jest.advanceTimersByTime(callMs);
    playlist.endCall();
    jest.advanceTimersByTime(1000);
    expect(playback.getPosition().clipIndex).toBe(expectedIndex);
  });

  test('reads the position in 700 clips after timers and events were lost', () => {
    const { playlist, playback } = startPlayback(Array(700).fill(CLIP_5000_MS));
    advanceWithScreenOff(playlist, 601_500);
    playback.synchronizeState();
    expect(playback.getStatus()).toBe('playing');
    expect(playback.getPosition()).toEqual({ clipIndex: 120, timeMs: 1500 });
  });

  test('finishes although the end event was lost', () => {
    const { playlist, playback } = startPlayback(THREE_CLIPS);
    advanceWithScreenOff(playlist, 60_000);
    playback.synchronizeState();
    expect(playback.getStatus()).toBe('finished');
    expect(playback.getPosition()).toEqual({ clipIndex: 2, timeMs: 5000 });
  });

  test('getStatus does not read the native player', () => {
    const { playlist, playback } = startPlayback(THREE_CLIPS);
    jest.advanceTimersByTime(1000);
    const readNativeStatus = jest.spyOn(playlist, 'currentStatus', 'get');
    expect([playback.getStatus(), readNativeStatus.mock.calls.length]).toEqual(['playing', 0]);
    readNativeStatus.mockRestore();
  });

  test('leaves no native player and no timer after the end', () => {
    const { playlist } = startPlayback([CLIP_300_MS]);
    jest.advanceTimersByTime(1000);
    expect(playlist.destroy).toHaveBeenCalledTimes(1);
    expect([playlist.isReleased, jest.getTimerCount()]).toEqual([true, 0]);
  });

  test('ignores commands after stop', () => {
    const { playback, changes } = startPlayback(THREE_CLIPS);
    playback.stop();
    playback.resume();
    playback.pause();
    playback.stop();
    expect(changes).toEqual(['stopped 0']);
  });
});

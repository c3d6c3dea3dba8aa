import type { Clip } from '../../src/domain/clip';
import { createFakeAudioService } from './fake-audio-service';

const CLIP_300_MS: Clip = { kind: 'deciding', poemNumber: 87 };
const CLIP_500_MS: Clip = { kind: 'silence', durationMs: 500 };

function startPlayback(service = createFakeAudioService()) {
  const playback = service.play([CLIP_300_MS, CLIP_500_MS]);
  const changes: string[] = [];
  playback.subscribe(() => {
    changes.push(`${playback.getStatus()} ${playback.getPosition().clipIndex}`);
  });
  return { service, playback, changes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports each clip and then the end', () => {
  const { changes } = startPlayback();
  jest.advanceTimersByTime(800);
  expect(changes).toEqual(['playing 0', 'playing 1', 'finished 1']);
});

test('does not record a clip again after resume', () => {
  const { service, playback } = startPlayback();
  jest.advanceTimersByTime(100);
  playback.pause();
  playback.resume();
  jest.advanceTimersByTime(300);
  expect(service.getStartedClips()).toEqual([CLIP_300_MS, CLIP_500_MS]);
});

test('a new playback stops the previous one', () => {
  const { service, changes } = startPlayback();
  service.play([CLIP_500_MS]);
  expect(changes).toEqual(['stopped 0']);
});

test('the elapsed time excludes the load delay and continues after the end', () => {
  const service = createFakeAudioService();
  service.setLoadDelayMs(500);
  const { playback } = startPlayback(service);
  jest.advanceTimersByTime(2000);
  expect(playback.getElapsedMs()).toBe(1500);
});

test('a failed load starts no clip', () => {
  const service = createFakeAudioService();
  service.setLoadFailure(true);
  const { changes } = startPlayback(service);
  jest.advanceTimersByTime(800);
  expect([changes, service.getStartedClips()]).toEqual([['failed 0'], []]);
});

test('an interruption keeps the position', () => {
  const { service, playback } = startPlayback();
  jest.advanceTimersByTime(400);
  service.interruptPlayback();
  jest.advanceTimersByTime(5000);
  expect(playback.getStatus()).toBe('paused');
  expect(playback.getPosition()).toEqual({ clipIndex: 1, timeMs: 100 });
});

test('reports only the latest state after events were suppressed', () => {
  const { service, changes } = startPlayback();
  service.setEventsSuppressed(true);
  jest.advanceTimersByTime(800);
  service.setEventsSuppressed(false);
  expect(changes).toEqual(['finished 1']);
});

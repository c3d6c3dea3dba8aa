type PlaylistPlatform = 'ios' | 'android' | 'web';

interface MockPlaylistOptions {
  platform: PlaylistPlatform;
  trackDurationsMs: number[];
  loadDelayMs: number;
}

const TICK_MS = 5;
const END_EVENT_DELAY_MS = 60;

/** Imitates expo-audio's AudioPlaylist.swift, AudioPlaylist.kt and AudioPlaylist.web.ts. */
export class MockAudioPlaylist {
  playWhenReady = false;
  isReleased = false;
  deliversEvents = true;
  /** How long the player buffers between two tracks. */
  trackGapMs = 0;
  readonly destroy = jest.fn();
  readonly setActiveForLockScreen = jest.fn();
  private trackIndex = 0;
  private timeMs = 0;
  private remainingLoadMs: number;
  private hasEnded = false;
  private hasError = false;
  private resumesAfterCall = false;
  private listener?: (status: object) => void;
  private lastTickAtMs = Date.now();
  private readonly tickTimer = setInterval(() => this.advanceToNow(), TICK_MS);

  constructor(private readonly options: MockPlaylistOptions) {
    this.remainingLoadMs = options.loadDelayMs;
  }

  get currentStatus() {
    this.assertNotReleased();
    this.advanceToNow();
    const { platform, trackDurationsMs } = this.options;
    const isQueueEmpty = platform === 'ios' && (this.hasEnded || this.hasError);
    const isLoading = this.remainingLoadMs > 0 && !this.hasError;
    const isLoaded = !isLoading && !this.hasError && !isQueueEmpty;
    // A browser loads the next track before the handlers that report its load are attached.
    const hasMissedLoad = platform === 'web' && this.trackIndex > 0;
    const playsWhileLoading = platform === 'web' || (platform === 'android' && this.trackIndex > 0);
    return {
      currentIndex: this.trackIndex,
      trackCount: trackDurationsMs.length,
      currentTime: isQueueEmpty ? 0 : this.timeMs / 1000,
      duration: isLoaded ? this.trackDurationMs / 1000 : 0,
      playing: this.playWhenReady && (isLoaded || playsWhileLoading),
      isLoaded: isLoaded && !hasMissedLoad,
      isBuffering: isLoading || isQueueEmpty || hasMissedLoad,
      didJustFinish: false,
    };
  }

  get playing() {
    return this.currentStatus.playing;
  }

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }

  play() {
    this.setPlayWhenReady(true);
  }

  pause() {
    if (this.options.platform === 'android') this.resumesAfterCall = false;
    this.setPlayWhenReady(false);
  }

  skipTo(trackIndex: number) {
    this.assertNotReleased();
    this.trackIndex = trackIndex;
    this.timeMs = 0;
    this.emitStatus();
  }

  release() {
    this.assertNotReleased();
    this.isReleased = true;
    clearInterval(this.tickTimer);
  }

  beginCall() {
    this.resumesAfterCall = this.playWhenReady;
    this.setPlayWhenReady(false);
  }

  endCall() {
    if (this.resumesAfterCall) this.play();
  }

  failToLoad() {
    this.hasError = true;
    this.setPlayWhenReady(false);
  }

  /** Advances the native player alone, without running any JavaScript timer. */
  advanceBy(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
      if (this.remainingLoadMs > 0) this.remainingLoadMs -= 1;
      else if (this.playWhenReady) this.playOneMillisecond();
    }
  }

  private get trackDurationMs() {
    return this.options.trackDurationsMs[this.trackIndex] ?? 0;
  }

  private advanceToNow() {
    const durationMs = Date.now() - this.lastTickAtMs;
    this.lastTickAtMs = Date.now();
    this.advanceBy(durationMs);
  }

  private playOneMillisecond() {
    this.timeMs += 1;
    if (this.timeMs < this.trackDurationMs) return;
    if (this.trackIndex === this.options.trackDurationsMs.length - 1) {
      this.hasEnded = true;
      this.playWhenReady = false;
    } else {
      this.trackIndex += 1;
      this.timeMs = 0;
      this.remainingLoadMs = this.trackGapMs;
    }
    this.emitStatus();
  }

  private setPlayWhenReady(playWhenReady: boolean) {
    this.assertNotReleased();
    if (this.playWhenReady === playWhenReady) return;
    this.playWhenReady = playWhenReady;
    this.emitStatus();
  }

  private emitStatus() {
    if (!this.deliversEvents) return;
    const status = { ...this.currentStatus, didJustFinish: this.hasEnded };
    setTimeout(() => this.listener?.(status), this.hasEnded ? END_EVENT_DELAY_MS : 0);
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('The playlist was used after release()');
  }
}

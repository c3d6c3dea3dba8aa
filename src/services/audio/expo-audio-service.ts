import { createAudioPlaylist } from 'expo-audio';
import type { AudioPlaylist } from 'expo-audio';
import { AppState } from 'react-native';

import { getClipAsset } from '../../content/clip-assets';
import { getClipName } from '../../domain/clip';
import type { Clip } from '../../domain/clip';
import { hasPlaybackEnded } from '../../domain/playback';
import type { AudioService, Playback, PlaybackOptions } from '../../domain/playback';
import { createAudioSession } from './audio-session';
import {
  createPlaylistPlayback,
  releasePlaylist,
  type PlaylistPlayback,
} from './playlist-playback';

/** A live stream has no seek bar, which leaves play and pause. */
const LOCK_SCREEN_OPTIONS = { isLiveStream: true };

function getPlaylistKey(clips: readonly Clip[]): string {
  return clips.map(getClipName).join();
}

function loadPlaylist(clips: readonly Clip[]): AudioPlaylist {
  if (clips.length === 0) throw new RangeError('clips must hold at least 1 clip, received 0');
  return createAudioPlaylist({ sources: clips.map(getClipAsset) });
}

/** Call once, after react-native-volume-manager has loaded: it changes the iOS audio category. */
export async function createExpoAudioService(): Promise<AudioService> {
  const session = await createAudioSession();
  let activePlayback: { playback: PlaylistPlayback; playsInBackground: boolean } | undefined;
  let preloadedPlaylist: { key: string; playlist: AudioPlaylist } | undefined;

  function releasePreloadedPlaylist(): void {
    if (preloadedPlaylist) releasePlaylist(preloadedPlaylist.playlist);
    preloadedPlaylist = undefined;
  }

  function acquirePlaylist(clips: readonly Clip[]): AudioPlaylist {
    if (preloadedPlaylist?.key !== getPlaylistKey(clips)) return loadPlaylist(clips);
    const { playlist } = preloadedPlaylist;
    preloadedPlaylist = undefined;
    return playlist;
  }

  function runInExclusiveMode(callback: () => void): void {
    void session.requestExclusiveMode().then(callback);
  }

  /** The lock screen needs the exclusive mode even while its playback is paused. */
  function releaseSessionIfIdle(): void {
    const isOnLockScreen =
      activePlayback?.playsInBackground && !hasPlaybackEnded(activePlayback.playback.getStatus());
    if (AppState.currentState === 'background' && !isOnLockScreen) session.releaseExclusiveMode();
  }

  function preload(clips: readonly Clip[]): void {
    const playlist = acquirePlaylist(clips);
    releasePreloadedPlaylist();
    preloadedPlaylist = { key: getPlaylistKey(clips), playlist };
  }

  function play(clips: readonly Clip[], { lockScreenTitle }: PlaybackOptions = {}): Playback {
    const playsInBackground = lockScreenTitle !== undefined;
    const playlist = acquirePlaylist(clips);
    const playback = createPlaylistPlayback(playlist, clips, {
      allowsNativeResume: playsInBackground,
      scheduleStart: runInExclusiveMode,
    });
    playback.subscribe(releaseSessionIfIdle);
    const previousPlayback = activePlayback?.playback;
    activePlayback = { playback, playsInBackground };
    previousPlayback?.stop();
    // A listener of the previous playback may have called `play` again.
    if (activePlayback.playback !== playback) return playback;

    if (playsInBackground) {
      runInExclusiveMode(() => {
        if (hasPlaybackEnded(playback.getStatus())) return;
        playlist.setActiveForLockScreen(true, { title: lockScreenTitle }, LOCK_SCREEN_OPTIONS);
      });
    }
    if (playsInBackground || AppState.currentState !== 'background') playback.resume();
    return playback;
  }

  // Registered at launch, so the screens' own listeners read a synchronized status.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') activePlayback?.playback.synchronizeState();
    if (appState !== 'background') return;
    releasePreloadedPlaylist();
    if (activePlayback && !activePlayback.playsInBackground) activePlayback.playback.pause();
    releaseSessionIfIdle();
  });

  return { play, preload };
}

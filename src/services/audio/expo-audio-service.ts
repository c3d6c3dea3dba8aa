import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import type { AudioPlaylist } from 'expo-audio';
import { AppState } from 'react-native';

import { getClipAsset } from '../../content/clip-assets';
import { getClipName } from '../../domain/clip';
import type { Clip } from '../../domain/clip';
import type { AudioService, Playback, PlaybackOptions } from '../../domain/playback';
import { createPlaylistPlayback, releasePlaylist } from './playlist-playback';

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
  let current: { playback: Playback; playsInBackground: boolean } | undefined;
  let preloaded: { key: string; playlist: AudioPlaylist } | undefined;

  function releasePreloaded(): void {
    if (preloaded) releasePlaylist(preloaded.playlist);
    preloaded = undefined;
  }

  function takePlaylist(clips: readonly Clip[]): AudioPlaylist {
    if (preloaded?.key !== getPlaylistKey(clips)) return loadPlaylist(clips);
    const { playlist } = preloaded;
    preloaded = undefined;
    return playlist;
  }

  function preload(clips: readonly Clip[]): void {
    const playlist = takePlaylist(clips);
    releasePreloaded();
    preloaded = { key: getPlaylistKey(clips), playlist };
  }

  function play(clips: readonly Clip[], { lockScreenTitle }: PlaybackOptions = {}): Playback {
    const playsInBackground = lockScreenTitle !== undefined;
    const playlist = takePlaylist(clips);
    const playback = createPlaylistPlayback(playlist, clips, {
      allowsNativeResume: playsInBackground,
    });
    const previous = current;
    current = { playback, playsInBackground };
    previous?.playback.stop();
    // A listener of the previous playback may have called `play` again.
    if (current.playback !== playback) return playback;

    if (playsInBackground) {
      playlist.setActiveForLockScreen(true, { title: lockScreenTitle }, LOCK_SCREEN_OPTIONS);
    }
    if (playsInBackground || AppState.currentState !== 'background') playback.resume();
    return playback;
  }

  // With `shouldPlayInBackground: false`, expo-audio would resume on return to the foreground, and
  // would not pause a clip that is still loading. The listener below does the pausing instead.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'background') return;
    releasePreloaded();
    if (current && !current.playsInBackground) current.playback.pause();
  });

  return { play, preload };
}

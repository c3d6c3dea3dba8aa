import { setAudioModeAsync, type InterruptionMode } from 'expo-audio';

/**
 * With `shouldPlayInBackground: false`, expo-audio would resume on return to the foreground, and
 * would not pause a clip that is still loading. The audio service does the pausing instead.
 */
function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}

/** Also resolves when the system refuses: the next playback sets the whole mode again. */
function requestMixingMode(): Promise<void> {
  return setInterruptionMode('mixWithOthers').catch(() => {});
}

/**
 * react-native-volume-manager activates the iOS session at launch and on each return to the
 * foreground. In an exclusive mode that stops other apps' audio, so an idle session mixes.
 */
export async function createAudioSession() {
  let exclusiveModeRequest: Promise<void> | undefined;
  await requestMixingMode();

  return {
    /** Also resolves when the system refuses, as in a call. The next request then tries again. */
    requestExclusiveMode(): Promise<void> {
      // Android's focus for `doNotMix` is transient: other audio would resume after each playback.
      exclusiveModeRequest ??= setInterruptionMode('doNotMixPersistent').catch(() => {
        exclusiveModeRequest = undefined;
      });
      return exclusiveModeRequest;
    },
    releaseExclusiveMode(): void {
      if (!exclusiveModeRequest) return;
      exclusiveModeRequest = undefined;
      void requestMixingMode();
    },
  };
}

import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PoemClip } from '../../domain/clip';
import { useIsMuted } from '../../hooks/use-is-muted';
import { useRecitation } from '../../hooks/use-recitation';
import { useSettings } from '../../hooks/use-settings';

export type VerseAudio = ReturnType<typeof useVerseAudio>;

/** The state of a button that plays and stops `clips`. */
export function useVerseAudio(clips: readonly PoemClip[]) {
  const { t } = useTranslation('lesson');
  const { playback, isPlaying, hasFailed, playClips, stopClips } = useRecitation();
  const [{ isVoiceEnabled }] = useSettings();
  const isMuted = useIsMuted();
  const [wasRequestedWhileMuted, setWasRequestedWhileMuted] = useState(false);

  function playVerse() {
    setWasRequestedWhileMuted(isMuted);
    if (isVoiceEnabled) playClips(clips);
  }

  function getErrorMessage() {
    if (isMuted && wasRequestedWhileMuted) return t('audio.muted');
    return hasFailed ? t('audio.failed') : null;
  }

  return {
    playback,
    isMuted,
    isPlaying,
    hasFailed,
    errorMessage: getErrorMessage(),
    playVerse,
    stopVerse: stopClips,
    buttonProps: isPlaying
      ? { label: t('audio.stop'), icon: StopIcon, onPress: stopClips }
      : { label: t('audio.listen'), icon: SpeakerHighIcon, onPress: playVerse },
  };
}

import { useEffect, useState } from 'react';

import { getPoemClips } from '../../../domain/clip';
import { useRecitation } from '../../../hooks/use-recitation';
import { useSettings } from '../../../hooks/use-settings';

export type PoemRecitation = ReturnType<typeof usePoemRecitation>;

/** Plays both verses on request, and stops when `poemNumber` changes. */
export function usePoemRecitation(poemNumber: number) {
  const { playback, isPlaying, hasFailed, playClips, stopClips } = useRecitation();
  const [{ isVoiceEnabled }] = useSettings();
  const [requestedPoemNumber, setRequestedPoemNumber] = useState<number | null>(null);
  const isStale = requestedPoemNumber !== poemNumber;

  useEffect(() => {
    if (isStale) stopClips();
  }, [isStale, stopClips]);

  function playPoem() {
    setRequestedPoemNumber(poemNumber);
    if (isVoiceEnabled) playClips(getPoemClips(poemNumber));
  }

  const isReciting = isPlaying && !isStale;
  return {
    playback: isReciting ? playback : null,
    isPlaying: isReciting,
    hasFailed: hasFailed && !isStale,
    needsVoice: !isVoiceEnabled && !isStale,
    togglePlayback: isReciting ? stopClips : playPoem,
  };
}

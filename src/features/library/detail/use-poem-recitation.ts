import { useEffect, useState } from 'react';

import { getPoemClips } from '../../../domain/clip';
import { useRecitation } from '../../../hooks/use-recitation';

export type PoemRecitation = ReturnType<typeof usePoemRecitation>;

/** Plays both verses on request, and stops when `poemNumber` changes. */
export function usePoemRecitation(poemNumber: number) {
  const { playback, isPlaying, hasFailed, playClips, stopClips } = useRecitation();
  const [playedPoemNumber, setPlayedPoemNumber] = useState(poemNumber);
  const isStale = playedPoemNumber !== poemNumber;

  useEffect(() => {
    if (isStale) stopClips();
  }, [isStale, stopClips]);

  function playPoem() {
    setPlayedPoemNumber(poemNumber);
    playClips(getPoemClips(poemNumber));
  }

  const isReciting = isPlaying && !isStale;
  return {
    playback: isReciting ? playback : null,
    isPlaying: isReciting,
    hasFailed: hasFailed && !isStale,
    togglePlayback: isReciting ? stopClips : playPoem,
  };
}

import { useEffect, useState } from 'react';

import { addFlashcardAnswer, isRunComplete, type FlashcardRun } from '../../domain/flashcards';
import { createStopwatch } from '../../domain/stopwatch';
import { useIsScreenActive } from '../../hooks/use-is-screen-active';
import { useServices } from '../../services/services';

export function useFlashcardRun(initialRun: FlashcardRun, onComplete: (run: FlashcardRun) => void) {
  const { clock, haptics } = useServices();
  const isScreenActive = useIsScreenActive();
  const [stopwatch] = useState(() => createStopwatch(clock.getMonotonicMs));
  const [run, setRun] = useState(initialRun);
  const [isPaused, setIsPaused] = useState(false);
  if (!isScreenActive && !isPaused) setIsPaused(true);

  const isRunning = !isPaused && !isRunComplete(run);
  useEffect(() => {
    if (!isRunning) return;
    stopwatch.start();
    return stopwatch.stop;
  }, [isRunning, stopwatch]);

  /** On a complete run whose save failed, it calls `onComplete` again with the same times. */
  function submitAnswer(isRecalled: boolean) {
    const nextRun = addFlashcardAnswer(run, isRecalled, stopwatch.getElapsedMs());
    if (nextRun !== run) haptics.playEffect('light');
    setRun(nextRun);
    if (isRunComplete(nextRun)) onComplete(nextRun);
  }

  return { run, stopwatch, isPaused, setIsPaused, submitAnswer };
}

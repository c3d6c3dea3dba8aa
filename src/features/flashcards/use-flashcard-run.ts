import { useEffect, useState } from 'react';

import {
  addFlashcardAnswer,
  isRunComplete,
  toggleLastAnswer,
  type FlashcardRun,
} from '../../domain/flashcards';
import { createStopwatch } from '../../domain/stopwatch';
import { useIsScreenActive } from '../../hooks/use-is-screen-active';
import { useServices } from '../../services/services';

export function useFlashcardRun(initialRun: FlashcardRun) {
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

  function submitAnswer(isRecalled: boolean) {
    const nextRun = addFlashcardAnswer(run, isRecalled, stopwatch.getElapsedMs());
    if (nextRun !== run) haptics.playEffect('light');
    setRun(nextRun);
  }

  const toggleAnswer = () => setRun(toggleLastAnswer);

  return { run, stopwatch, isPaused, setIsPaused, submitAnswer, toggleAnswer };
}

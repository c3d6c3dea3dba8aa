import { useCallback, useEffect, useEffectEvent, useState } from 'react';

/** Two frames at 60 Hz. */
export const ANSWER_SAVE_DELAY_MS = 32;

/**
 * Holds the first tapped choice briefly before it calls `onSelect`, so that the choice's
 * mark is drawn without waiting for the write and the rest of the feedback.
 */
export function usePendingChoice(onSelect: (poemNumber: number) => void) {
  const [pendingPoemNumber, setPendingPoemNumber] = useState<number | null>(null);
  const selectChoice = useCallback(
    (poemNumber: number) => setPendingPoemNumber((current) => current ?? poemNumber),
    [],
  );

  const submitChoice = useEffectEvent((poemNumber: number) => {
    onSelect(poemNumber);
    setPendingPoemNumber(null);
  });
  useEffect(() => {
    if (pendingPoemNumber === null) return;
    const timer = setTimeout(() => submitChoice(pendingPoemNumber), ANSWER_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingPoemNumber]);

  return { pendingPoemNumber, selectChoice };
}

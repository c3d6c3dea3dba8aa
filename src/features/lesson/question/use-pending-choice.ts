import { useCallback, useEffect, useEffectEvent, useState } from 'react';

/**
 * Holds the first tapped choice for one frame before it calls `onSelect`, so that the choice's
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
    // The first callback runs before the frame that draws the mark, and the second after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => submitChoice(pendingPoemNumber));
    });
    return () => cancelAnimationFrame(frameId);
  }, [pendingPoemNumber]);

  return { pendingPoemNumber, selectChoice };
}

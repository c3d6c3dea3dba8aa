import { useEffect, useState } from 'react';

import { POEMS } from '../../../content/poems';
import { writeAnswer } from '../../../db/lessons';
import { createStopwatch } from '../../../domain/stopwatch';
import { useIsScreenActive } from '../../../hooks/use-is-screen-active';
import { useTransaction } from '../../../hooks/use-transaction';
import { useServices } from '../../../services/services';

/** Returns a getter of the time since mount, without the time in which the screen was inactive. */
function useResponseTimer(): () => number {
  const { clock } = useServices();
  const isScreenActive = useIsScreenActive();
  const [stopwatch] = useState(() => createStopwatch(clock.getMonotonicMs));
  useEffect(() => {
    if (isScreenActive) stopwatch.start();
    else stopwatch.stop();
  }, [isScreenActive, stopwatch]);
  return () => Math.round(stopwatch.getElapsedMs());
}

/** Returns the function that saves the answer to the question about `poemNumber`. */
export function useAnswerSaver(lessonId: number, questionIndex: number, poemNumber: number) {
  const { clock, haptics } = useServices();
  const runTransaction = useTransaction();
  const getResponseTimeMs = useResponseTimer();

  return function saveAnswer(selectedPoemNumber: number) {
    const answer = {
      lessonId,
      questionIndex,
      selectedPoemNumber,
      responseTimeMs: getResponseTimeMs(),
      answeredAt: clock.getCurrentTime(),
    };
    runTransaction(
      (database) => writeAnswer(database, POEMS, answer),
      () => haptics.playEffect(selectedPoemNumber === poemNumber ? 'success' : 'warning'),
    );
  };
}

import { useState } from 'react';

import { writeFlashcardResult } from '../../db/flashcard-results';
import {
  buildFlashcardResult,
  createFlashcardRun,
  type FlashcardRun,
} from '../../domain/flashcards';
import { useSelectedCardSet } from '../../hooks/use-card-sets';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';
import { FlashcardPlay } from './flashcard-play';
import { FlashcardResults } from './flashcard-results';
import { FlashcardSetup } from './flashcard-setup';

type Phase =
  | { name: 'setup' }
  | { name: 'play'; run: FlashcardRun }
  | { name: 'results'; run: FlashcardRun; isNewBest: boolean };

export function FlashcardsScreen() {
  const { clock, random } = useServices();
  const runTransaction = useTransaction();
  const { availablePoemNumbers } = useSelectedCardSet('karuta');
  const [phase, setPhase] = useState<Phase>({ name: 'setup' });

  function startRun(poemNumbers: readonly number[]) {
    setPhase({
      name: 'play',
      run: createFlashcardRun(poemNumbers, clock.getCurrentTime(), random),
    });
  }

  function saveRun(run: FlashcardRun) {
    runTransaction(
      (database) => writeFlashcardResult(database, buildFlashcardResult(run)),
      ({ isNewBest }) => setPhase({ name: 'results', run, isNewBest }),
    );
  }

  switch (phase.name) {
    case 'setup':
      return <FlashcardSetup onStart={startRun} />;
    case 'play':
      return (
        <FlashcardPlay
          initialRun={phase.run}
          onComplete={saveRun}
          onQuit={() => setPhase({ name: 'setup' })}
        />
      );
    case 'results':
      return (
        <FlashcardResults
          run={phase.run}
          isNewBest={phase.isNewBest}
          fullSetPoemNumbers={availablePoemNumbers}
          onStart={startRun}
        />
      );
  }
}

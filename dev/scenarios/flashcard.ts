import { getPresetCardSet } from '../../src/content/card-sets';
import { writeFlashcardResult } from '../../src/db/flashcard-results';
import { createCardSetSelectionScenario } from './card-set';
import type { Scenario } from './scenario';

export const flashcardScenarios = {
  /** Poems 83 and 93, which are locked without `unlocked`. */
  twoFlashcards: createCardSetSelectionScenario('syllable-5'),
  /** A best time of 28.4 s for the free poems. */
  flashcardBestTime({ database, services }) {
    writeFlashcardResult(database, {
      startedAt: services.clock.getCurrentTime(),
      poemNumbers: [...getPresetCardSet('course-1').poemNumbers],
      missedPoemNumbers: [],
      totalTimeMs: 28_400,
    });
  },
} satisfies Record<string, Scenario>;

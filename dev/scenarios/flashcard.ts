import { getPresetCardSet } from '../../src/content/card-sets';
import { writeFlashcardResult } from '../../src/db/flashcard-results';
import { writeSettings } from '../../src/db/settings';
import { CARD_SET_SELECTION } from '../../src/domain/card-sets';
import type { Scenario } from './scenario';

function createCardSetSelection(cardSetId: string): Scenario {
  return ({ database }) => writeSettings(database, CARD_SET_SELECTION, { karuta: cardSetId });
}

export const flashcardScenarios = {
  /** Poems 83 and 93, which are locked without `unlocked`. */
  twoFlashcards: createCardSetSelection('syllable-5'),
  /** The missed poems, of which a new user has none. */
  noFlashcards: createCardSetSelection('missed'),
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

import { deleteCustomCardSet, writeCustomCardSet } from '../../src/db/card-sets';
import { writeSettings } from '../../src/db/settings';
import { buildCustomCardSet, CARD_SET_SELECTION } from '../../src/domain/card-sets';
import { createPoemRange } from '../../src/domain/poem-ranges';
import type { Scenario } from './scenario';

/** Selects `cardSetId` for every activity. */
export function createCardSetSelectionScenario(cardSetId: string): Scenario {
  return ({ database }) =>
    writeSettings(database, CARD_SET_SELECTION, { karuta: cardSetId, reciter: cardSetId });
}

/** Stores a custom set and selects it for every activity. The first one has the id `custom-1`. */
export function createCustomCardSetScenario(poemNumbers: number[], name = 'Test range'): Scenario {
  return (context) => {
    const { id } = buildCustomCardSet(writeCustomCardSet(context.database, { name, poemNumbers }));
    createCardSetSelectionScenario(id)(context);
  };
}

export const cardSetScenarios = {
  customCardSet: createCustomCardSetScenario(createPoemRange(1, 15)),
  partlyLockedCardSet: createCustomCardSetScenario(createPoemRange(16, 30)),
  lockedCardSet: createCustomCardSetScenario(createPoemRange(81, 100), 'Winter homework'),
  emptyCardSet: createCustomCardSetScenario([]),
  /** The missed poems, of which a new user has none. */
  missedCardSet: createCardSetSelectionScenario('missed'),
  deletedCardSet(context) {
    createCustomCardSetScenario([1, 2, 3])(context);
    deleteCustomCardSet(context.database, 1);
  },
} satisfies Record<string, Scenario>;

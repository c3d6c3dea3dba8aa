import { deleteCustomCardSet, writeCustomCardSet } from '../../src/db/card-sets';
import type { Database } from '../../src/db/database';
import { writeSettings } from '../../src/db/settings';
import { CARD_SET_SELECTION } from '../../src/domain/card-sets';
import { createPoemRange } from '../../src/domain/poem-ranges';
import type { Scenario } from './scenario';

/** Selects `cardSetId` for every activity. */
export function createCardSetSelectionScenario(cardSetId: string): Scenario {
  return ({ database }) =>
    writeSettings(database, CARD_SET_SELECTION, { karuta: cardSetId, reciter: cardSetId });
}

function writeSelectedCardSet(database: Database, poemNumbers: number[], name = 'Test range') {
  return writeCustomCardSet(database, { name, poemNumbers }, ['karuta', 'reciter']);
}

/** Stores a custom set and selects it for every activity. The first one has the id `custom-1`. */
export function createCustomCardSetScenario(poemNumbers: number[], name?: string): Scenario {
  return ({ database }) => writeSelectedCardSet(database, poemNumbers, name);
}

export const cardSetScenarios = {
  customCardSet: createCustomCardSetScenario(createPoemRange(1, 15)),
  partlyLockedCardSet: createCustomCardSetScenario(createPoemRange(16, 30)),
  lockedCardSet: createCustomCardSetScenario(createPoemRange(81, 100), 'Winter homework'),
  emptyCardSet: createCustomCardSetScenario([]),
  /** The missed poems, of which a new user has none. */
  missedCardSet: createCardSetSelectionScenario('missed'),
  deletedCardSet: ({ database }) =>
    deleteCustomCardSet(database, writeSelectedCardSet(database, [1, 2, 3]).id),
} satisfies Record<string, Scenario>;

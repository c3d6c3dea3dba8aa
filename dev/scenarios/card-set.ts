import { deleteCustomCardSet, writeCustomCardSet } from '../../src/db/card-sets';
import type { Database } from '../../src/db/database';
import { writeSettings } from '../../src/db/settings';
import { buildCustomCardSet, CARD_SET_SELECTION } from '../../src/domain/card-sets';
import { ALL_POEM_NUMBERS } from '../../src/domain/poem';
import type { Scenario } from './scenario';

/** Stores a custom set, and selects it for karuta and the reciter. */
function writeSelectedCardSet(database: Database, poemNumbers: number[]) {
  const cardSet = writeCustomCardSet(database, { name: 'Test range', poemNumbers });
  const { id } = buildCustomCardSet(cardSet);
  writeSettings(database, CARD_SET_SELECTION, { karuta: id, reciter: id });
  return cardSet;
}

export const cardSetScenarios = {
  /** Poems 1 to 15. */
  customCardSet: ({ database }) => writeSelectedCardSet(database, ALL_POEM_NUMBERS.slice(0, 15)),
  /** Poems 16 to 30, of which five are free. */
  partlyLockedCardSet: ({ database }) =>
    writeSelectedCardSet(database, ALL_POEM_NUMBERS.slice(15, 30)),
  emptyCardSet: ({ database }) => writeSelectedCardSet(database, []),
  deletedCardSet: ({ database }) =>
    deleteCustomCardSet(database, writeSelectedCardSet(database, [1, 2, 3]).id),
} satisfies Record<string, Scenario>;

import { deleteCustomCardSet, writeCustomCardSet } from '../../src/db/card-sets';
import type { Database } from '../../src/db/database';
import { createPoemRange } from '../../src/domain/poem-ranges';
import type { Scenario } from './scenario';

function writeSelectedCardSet(database: Database, poemNumbers: number[], name = 'Test range') {
  return writeCustomCardSet(database, { name, poemNumbers }, ['karuta', 'reciter']);
}

export const cardSetScenarios = {
  customCardSet: ({ database }) => writeSelectedCardSet(database, createPoemRange(1, 15)),
  partlyLockedCardSet: ({ database }) => writeSelectedCardSet(database, createPoemRange(16, 30)),
  lockedCardSet: ({ database }) =>
    writeSelectedCardSet(database, createPoemRange(81, 100), 'Winter homework'),
  emptyCardSet: ({ database }) => writeSelectedCardSet(database, []),
  deletedCardSet: ({ database }) =>
    deleteCustomCardSet(database, writeSelectedCardSet(database, [1, 2, 3]).id),
} satisfies Record<string, Scenario>;

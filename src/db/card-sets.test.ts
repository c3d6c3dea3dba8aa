import { createTestDatabase } from '../../test/test-database';
import { deleteCustomCardSet, readCustomCardSets, writeCustomCardSet } from './card-sets';

const CARD_SET = { name: 'Test range', poemNumbers: [1, 2] };

test('writing a set with an id replaces only that set', async () => {
  const { database } = await createTestDatabase();
  writeCustomCardSet(database, CARD_SET);
  writeCustomCardSet(database, CARD_SET);
  writeCustomCardSet(database, { id: 1, name: "'; drop table --", poemNumbers: [3] });
  expect(readCustomCardSets(database)).toEqual([
    { id: 1, name: "'; drop table --", poemNumbers: [3] },
    { id: 2, name: 'Test range', poemNumbers: [1, 2] },
  ]);
});

test('a new set never takes the id of a deleted one', async () => {
  const { database } = await createTestDatabase();
  deleteCustomCardSet(database, writeCustomCardSet(database, CARD_SET).id);
  expect(writeCustomCardSet(database, CARD_SET).id).toBe(2);
});

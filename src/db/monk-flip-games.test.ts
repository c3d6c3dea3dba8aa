import { createSampleGame, SAMPLE_CARDS } from '../../dev/scenarios/monk-flip';
import { createTestDatabase } from '../../test/test-database';
import { expectAtomicWrites } from '../../test/write-failures';
import { getPoem } from '../content/poems';
import { flipCard } from '../domain/monk-flip/flip';
import {
  readMonkFlipGame,
  readUnfinishedMonkFlipGame,
  replaceMonkFlipGame,
  updateMonkFlipGame,
} from './monk-flip-games';

const GAME = createSampleGame({
  names: ['👨‍👩‍👧‍👦 \'"', ''],
  handCounts: [50, 49],
  topCards: [SAMPLE_CARDS.monk],
});
const FINISHED_GAME = flipCard(GAME, getPoem);

async function createDatabaseWithGame() {
  const testDatabase = await createTestDatabase();
  replaceMonkFlipGame(testDatabase.database, GAME);
  return testDatabase;
}

test('a flip is read back unchanged', async () => {
  const { database } = await createDatabaseWithGame();
  updateMonkFlipGame(database, FINISHED_GAME);
  expect(readMonkFlipGame(database)).toEqual({ ...FINISHED_GAME, id: 1 });
});

test('a finished game cannot be resumed', async () => {
  const { database } = await createDatabaseWithGame();
  updateMonkFlipGame(database, FINISHED_GAME);
  expect(readUnfinishedMonkFlipGame(database)).toBeNull();
});

test('a new game replaces the stored one under a new id', async () => {
  const { database } = await createDatabaseWithGame();
  replaceMonkFlipGame(database, createSampleGame());
  expect(readMonkFlipGame(database)?.id).toBe(2);
});

test('a failure at each write of a flip changes nothing', async () => {
  const writeCount = expectAtomicWrites(await createDatabaseWithGame(), (database) =>
    updateMonkFlipGame(database, FINISHED_GAME),
  );
  expect(writeCount).toBe(1);
});

test('a failure at each write of a new game keeps the stored game', async () => {
  const writeCount = expectAtomicWrites(await createDatabaseWithGame(), (database) =>
    replaceMonkFlipGame(database, createSampleGame()),
  );
  expect(writeCount).toBe(2);
});

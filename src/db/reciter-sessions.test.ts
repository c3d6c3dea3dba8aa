import { createTestDatabase } from '../../test/test-database';
import { expectAtomicWrites } from '../../test/write-failures';
import { RECITER_OPTIONS } from '../domain/reciter/options';
import type { NewReciterSession } from '../domain/reciter/session';
import {
  readReciterSession,
  replaceReciterSession,
  updateReciterSession,
} from './reciter-sessions';

const SESSION: NewReciterSession = {
  startDate: '2026-11-18',
  poemNumbers: [17, 5, 99],
  cardIndex: 1,
  readCount: 2,
  options: RECITER_OPTIONS.schema.parse({}),
  state: 'paused',
};

test('keeps the previous session when a write of its replacement fails', async () => {
  const testDatabase = await createTestDatabase();
  replaceReciterSession(testDatabase.database, SESSION);
  const writeCount = expectAtomicWrites(testDatabase, (database) =>
    replaceReciterSession(database, { ...SESSION, poemNumbers: [1, 2] }),
  );
  expect(writeCount).toBe(2);
});

test('a replacement is stored under a new id', async () => {
  const { database } = await createTestDatabase();
  replaceReciterSession(database, SESSION);
  replaceReciterSession(database, { ...SESSION, poemNumbers: [1, 2] });
  expect(readReciterSession(database)).toMatchObject({ id: 2, poemNumbers: [1, 2] });
});

test('ignores an update of a replaced session', async () => {
  const { database } = await createTestDatabase();
  replaceReciterSession(database, SESSION);
  replaceReciterSession(database, SESSION);
  updateReciterSession(database, { ...SESSION, id: 1, cardIndex: 2 });
  expect(readReciterSession(database)?.cardIndex).toBe(1);
});

test('never reopens a finished session', async () => {
  const { database } = await createTestDatabase();
  replaceReciterSession(database, { ...SESSION, state: 'finished' });
  updateReciterSession(database, { ...SESSION, id: 1 });
  expect(readReciterSession(database)?.state).toBe('finished');
});

import { sql } from 'drizzle-orm';
import { Directory } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import BlobUtil from 'react-native-blob-util';

import { createExpoDatabaseFile } from './expo-database-file';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  Paths: { document: 'file:///Documents/' },
}));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseSync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('./exclude-from-backup', () => jest.requireActual('./exclude-from-backup.ios'));

/** As in SQLiteModule.swift and SQLiteModule.kt, closing finalizes every statement. */
function mockNextConnection() {
  const connection = {
    isClosed: false,
    execSync: jest.fn(),
    prepareSync: jest.fn((_sql: string) => ({
      executeSync() {
        if (connection.isClosed) throw new Error('Access to closed resource');
        return { changes: 1, lastInsertRowId: 0 };
      },
    })),
    async closeAsync() {
      connection.isClosed = true;
    },
  };
  (openDatabaseSync as jest.Mock).mockReturnValueOnce(connection);
  return connection;
}

/** The files have no `delete` method, so a deletion fails the test. */
function mockDirectory(names: string[], beforeRename?: (name: string) => void) {
  const files = names.map((name) => ({
    name,
    rename(newName: string) {
      beforeRename?.(name);
      this.name = newName;
    },
  }));
  (Directory as unknown as jest.Mock).mockImplementation(() => ({ list: () => files }));
  return { getFileNames: () => files.map((file) => file.name) };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: 1234 });
});
afterEach(() => jest.useRealTimers());

test('open sets the iOS backup flag on the directory, given as a path without a scheme', async () => {
  mockNextConnection();
  await createExpoDatabaseFile().open();
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/Documents/SQLite');
});

test('a repeated transaction prepares each statement once', async () => {
  const connection = mockNextConnection();
  const database = await createExpoDatabaseFile().open();
  for (const level of [1, 2]) {
    database.transaction((transaction) => transaction.run(sql`update poems set level = ${level}`));
  }
  expect(connection.prepareSync.mock.calls.flat()).toEqual([
    'begin',
    'update poems set level = ?',
    'commit',
  ]);
});

test('no statement of the archived connection is reused', async () => {
  mockNextConnection();
  mockNextConnection();
  mockDirectory(['records.db']);
  const file = createExpoDatabaseFile();
  (await file.open()).run(sql`delete from poems`);
  await file.archive();
  expect((await file.open()).run(sql`delete from poems`)).toMatchObject({ changes: 1 });
});

test('archive renames the database, its -wal and its -shm, and keeps earlier archives', async () => {
  const { getFileNames } = mockDirectory([
    'corrupt-1-records.db',
    'records.db',
    'records.db-shm',
    'records.db-wal',
  ]);
  await createExpoDatabaseFile().archive();
  expect(Directory).toHaveBeenCalledWith('file:///Documents/', 'SQLite');
  expect(getFileNames()).toEqual([
    'corrupt-1-records.db',
    'corrupt-1234-records.db',
    'corrupt-1234-records.db-shm',
    'corrupt-1234-records.db-wal',
  ]);
});

test('archive closes the connection to a corrupt file before it renames the file', async () => {
  const connection = mockNextConnection();
  connection.execSync.mockImplementation(() => {
    throw new Error('file is not a database');
  });
  const closedStates: boolean[] = [];
  mockDirectory(['records.db'], () => closedStates.push(connection.isClosed));
  const file = createExpoDatabaseFile();
  await expect(file.open()).rejects.toThrow('file is not a database');
  await file.archive();
  expect(closedStates).toEqual([true]);
});

test('a -wal that cannot be renamed keeps its database', async () => {
  const { getFileNames } = mockDirectory(['records.db', 'records.db-wal'], (name) => {
    if (name === 'records.db-wal') throw new Error('No space left on device');
  });
  await expect(createExpoDatabaseFile().archive()).rejects.toThrow('No space left on device');
  expect(getFileNames()).toEqual(['records.db', 'records.db-wal']);
});

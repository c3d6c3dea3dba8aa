import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { DatabaseFile } from '../../db/database';

const DATABASE_NAME = 'records.db';

export function createExpoDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | undefined;

  return {
    async open() {
      connection ??= openDatabaseSync(DATABASE_NAME);
      // With a write-ahead log, a commit does not wait for the disk inside a touch handler.
      connection.execSync('pragma journal_mode = wal; pragma synchronous = normal');
      // Android has `allowBackup: false` in the app configuration instead.
      if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(defaultDatabaseDirectory);
      return drizzle(connection);
    },
    async archive() {
      await connection?.closeAsync();
      connection = undefined;
      const prefix = `corrupt-${Date.now()}-`;
      // The name also matches the `-wal` and `-shm` files, which belong to the database.
      for (const file of new Directory(Paths.document, 'SQLite').list()) {
        if (file.name.startsWith(DATABASE_NAME)) file.rename(prefix + file.name);
      }
    },
  };
}

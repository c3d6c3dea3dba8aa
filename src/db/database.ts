import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A connection, or a transaction on one. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type DatabaseOperation<Result> = (database: Database) => Result;

export interface DatabaseFile {
  /** Opens the file, and creates it when it does not exist. */
  open(): Promise<Database>;
  /** Renames the file, so that the next `open` creates an empty one. Nothing is deleted. */
  archive(): Promise<void>;
}

import { and, eq, ne } from 'drizzle-orm';

import type { NewReciterSession, ReciterSession } from '../domain/reciter/session';
import type { Database } from './database';
import { reciterSessionsTable } from './schema/reciter-sessions';

export function readReciterSession(database: Database): ReciterSession | null {
  return database.select().from(reciterSessionsTable).get() ?? null;
}

export function replaceReciterSession(database: Database, session: NewReciterSession): void {
  database.delete(reciterSessionsTable).run();
  database.insert(reciterSessionsTable).values(session).run();
}

/** Does nothing once the stored session has finished or been replaced. */
export function updateReciterSession(database: Database, { id, ...fields }: ReciterSession): void {
  database
    .update(reciterSessionsTable)
    .set(fields)
    .where(and(eq(reciterSessionsTable.id, id), ne(reciterSessionsTable.state, 'finished')))
    .run();
}

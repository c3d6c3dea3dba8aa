import type { TitleId } from '../domain/study/titles';
import type { Database } from './database';
import { titleAwardsTable } from './schema/study';

export function readTitleAwards(database: Database) {
  return database.select().from(titleAwardsTable).all();
}

/** A title that is already stored keeps its first `earnedAt`. */
export function writeTitleAwards(database: Database, titleIds: TitleId[], earnedAt: Date): void {
  for (const titleId of titleIds) {
    database.insert(titleAwardsTable).values({ titleId, earnedAt }).onConflictDoNothing().run();
  }
}

import type { PoemProgress, ProgressByPoem } from '../domain/study/progress';
import type { Database } from './database';
import { poemProgressTable } from './schema/study';

export function readProgressByPoem(database: Database): ProgressByPoem {
  const records = database.select().from(poemProgressTable).all();
  return new Map(records.map((progress) => [progress.poemNumber, progress]));
}

export function writePoemProgress(database: Database, progress: PoemProgress): void {
  database
    .insert(poemProgressTable)
    .values(progress)
    .onConflictDoUpdate({ target: poemProgressTable.poemNumber, set: progress })
    .run();
}

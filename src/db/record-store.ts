import { createListenerSet } from '../domain/listener-set';
import type { Database, DatabaseOperation } from './database';

export interface RecordStore {
  /** Returns the result of `query`, which is cached until the next transaction. */
  runQuery<Result>(query: DatabaseOperation<Result>): Result;
  /** Commits all writes of `operation` and notifies the listeners, or throws and commits none. */
  runTransaction<Result>(operation: DatabaseOperation<Result>): Result;
  subscribe(listener: () => void): () => void;
}

export function createRecordStore(database: Database): RecordStore {
  const { subscribe, notifyListeners } = createListenerSet();
  let resultsByQuery = new WeakMap<DatabaseOperation<unknown>, unknown>();

  return {
    runQuery<Result>(query: DatabaseOperation<Result>) {
      if (!resultsByQuery.has(query)) resultsByQuery.set(query, query(database));
      return resultsByQuery.get(query) as Result;
    },
    runTransaction(operation) {
      const result = database.transaction(operation);
      resultsByQuery = new WeakMap();
      notifyListeners();
      return result;
    },
    subscribe,
  };
}

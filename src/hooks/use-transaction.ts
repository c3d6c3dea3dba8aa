import { createContext, use, useCallback } from 'react';

import type { DatabaseOperation } from '../db/database';
import { useRecordStore } from './use-record-store';

/** Tells the user that a write failed, and offers `retry`. */
export const WriteFailureContext = createContext<(retry: () => void) => void>(() => {
  throw new Error('useTransaction requires a WriteFailureContext provider');
});

/**
 * Returns the function that saves one user action. `onCommit` runs only once `operation` is
 * committed: at once, after the user's retry, or never.
 */
export function useTransaction() {
  const store = useRecordStore();
  const reportWriteFailure = use(WriteFailureContext);

  return useCallback(
    function runTransaction<Result>(
      operation: DatabaseOperation<Result>,
      onCommit?: (result: Result) => void,
    ): void {
      let result: Result;
      try {
        result = store.runTransaction(operation);
      } catch {
        reportWriteFailure(() => runTransaction(operation, onCommit));
        return;
      }
      onCommit?.(result);
    },
    [reportWriteFailure, store],
  );
}

import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { DatabaseOperation } from '../db/database';
import { useRecordStore } from './use-record-store';

/**
 * Returns the current result of `query`, which must keep its identity between renders. A screen
 * that another screen covers is refreshed when it regains focus, not on every transaction.
 */
export function useDatabaseQuery<Result>(query: DatabaseOperation<Result>): Result {
  const store = useRecordStore();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (refresh: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', refresh);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) refresh();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => store.runQuery(query));
}

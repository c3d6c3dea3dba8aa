import { createContext, use } from 'react';

import type { RecordStore } from '../db/record-store';

export const RecordStoreContext = createContext<RecordStore | null>(null);

export function useRecordStore(): RecordStore {
  const store = use(RecordStoreContext);
  if (!store) throw new Error('useRecordStore requires a RecordStoreContext provider');
  return store;
}

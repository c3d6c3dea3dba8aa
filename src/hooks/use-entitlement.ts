import { readIsUnlocked } from '../db/entitlement';
import { useDatabaseQuery } from './use-database-query';

/** `src/domain/locks.ts` decides what `isUnlocked` opens. */
export function useEntitlement() {
  return { isUnlocked: useDatabaseQuery(readIsUnlocked) };
}

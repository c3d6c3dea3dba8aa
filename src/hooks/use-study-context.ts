import { POEMS } from '../content/poems';
import { readProgressByPoem } from '../db/poem-progress';
import type { StudyContext } from '../domain/lesson/questions';
import { useServices } from '../services/services';
import { useDatabaseQuery } from './use-database-query';
import { useEntitlement } from './use-entitlement';
import { useToday } from './use-today';

export function useStudyContext(): StudyContext {
  return {
    poems: POEMS,
    progressByPoem: useDatabaseQuery(readProgressByPoem),
    isUnlocked: useEntitlement().isUnlocked,
    today: useToday(),
    random: useServices().random,
  };
}

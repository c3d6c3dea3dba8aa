import { POEMS } from '../../content/poems';
import { readProgressByPoem } from '../../db/poem-progress';
import type { StudyContext } from '../../domain/lesson/questions';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useEntitlement } from '../../hooks/use-entitlement';
import { useToday } from '../../hooks/use-today';
import { useServices } from '../../services/services';

export function useStudyContext(): StudyContext {
  return {
    poems: POEMS,
    progressByPoem: useDatabaseQuery(readProgressByPoem),
    isUnlocked: useEntitlement().isUnlocked,
    today: useToday(),
    random: useServices().random,
  };
}

import { createProgressByPoem } from '../dev/sample-records';
import { createSeededRandom } from '../dev/seeded-random';
import { POEMS } from '../src/content/poems';
import type { StudyContext } from '../src/domain/lesson/questions';
import type { PoemProgress } from '../src/domain/study/progress';

export function createStudyContext(
  records: Partial<PoemProgress>[] = [],
  { isUnlocked = false, seed = 1 } = {},
): StudyContext {
  return {
    poems: POEMS,
    progressByPoem: createProgressByPoem(records),
    isUnlocked,
    today: '2026-11-18',
    random: createSeededRandom(seed),
  };
}

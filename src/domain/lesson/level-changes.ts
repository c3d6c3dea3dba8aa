import type { PoemProgress, ProgressByPoem } from '../study/progress';
import type { Question } from './lesson';

export interface LevelChange {
  progress: PoemProgress;
  levelDelta: number;
}

/** Returns one change for each poem of a finished lesson, the largest gain first. */
export function getLevelChanges(
  questions: readonly Question[],
  progressByPoem: ProgressByPoem,
): LevelChange[] {
  return [...progressByPoem.values()]
    .flatMap((progress) => {
      const question = questions.find(({ poemNumber }) => poemNumber === progress.poemNumber);
      return question ? { progress, levelDelta: progress.level - question.initialLevel } : [];
    })
    .sort(
      (first, second) =>
        second.levelDelta - first.levelDelta || second.progress.level - first.progress.level,
    );
}

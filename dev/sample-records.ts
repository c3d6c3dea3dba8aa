import type { PoemProgress, ProgressByPoem } from '../src/domain/study/progress';

export function createProgress(values: Partial<PoemProgress> = {}): PoemProgress {
  return {
    poemNumber: 1,
    level: 1,
    correctCount: 1,
    wrongCount: 0,
    lastSeen: '2026-11-10',
    dueDate: '2026-11-11',
    firstLearned: '2026-11-01',
    ...values,
  };
}

export function createProgressByPoem(records: Partial<PoemProgress>[]): ProgressByPoem {
  return new Map(records.map(createProgress).map((progress) => [progress.poemNumber, progress]));
}

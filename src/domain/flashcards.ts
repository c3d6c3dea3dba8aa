export interface FlashcardResult {
  startedAt: Date;
  poemNumbers: number[];
  missedPoemNumbers: number[];
  totalTimeMs: number;
}

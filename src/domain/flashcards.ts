import { getItemAt } from './arrays';
import { shuffleItems, type RandomSource } from './random';

/** A quicker answer is the second tap of a double tap. */
const MIN_RESPONSE_TIME_MS = 200;
const SLOWEST_ANSWER_COUNT = 3;

export interface FlashcardAnswer {
  poemNumber: number;
  isRecalled: boolean;
  responseTimeMs: number;
}

export interface FlashcardRun {
  startedAt: Date;
  /** In the order in which the cards are shown. */
  poemNumbers: number[];
  answers: FlashcardAnswer[];
}

export interface FlashcardResult {
  startedAt: Date;
  poemNumbers: number[];
  missedPoemNumbers: number[];
  totalTimeMs: number;
}

export function createFlashcardRun(
  poemNumbers: readonly number[],
  startedAt: Date,
  random: RandomSource,
): FlashcardRun {
  return { startedAt, poemNumbers: shuffleItems(poemNumbers, random), answers: [] };
}

export function isRunComplete(run: FlashcardRun): boolean {
  return run.answers.length === run.poemNumbers.length;
}

/** A complete run stays on its last card. */
export function getCardIndex(run: FlashcardRun): number {
  return Math.min(run.answers.length, run.poemNumbers.length - 1);
}

export function getCurrentPoemNumber(run: FlashcardRun): number {
  return getItemAt(run.poemNumbers, getCardIndex(run));
}

function calculateTotalTimeMs(run: FlashcardRun): number {
  return run.answers.reduce((totalMs, answer) => totalMs + answer.responseTimeMs, 0);
}

/** `elapsedMs` counts from the start of the run, without pauses. An ignored answer returns `run`. */
export function addFlashcardAnswer(
  run: FlashcardRun,
  isRecalled: boolean,
  elapsedMs: number,
): FlashcardRun {
  const responseTimeMs = Math.round(elapsedMs) - calculateTotalTimeMs(run);
  if (isRunComplete(run) || responseTimeMs < MIN_RESPONSE_TIME_MS) return run;
  const answer = { poemNumber: getCurrentPoemNumber(run), isRecalled, responseTimeMs };
  return { ...run, answers: [...run.answers, answer] };
}

/** Corrects the latest answer, once the user has seen the deciding syllables. */
export function toggleLastAnswer(run: FlashcardRun): FlashcardRun {
  const lastAnswer = run.answers.at(-1);
  const answers = run.answers.map((answer) =>
    answer === lastAnswer ? { ...answer, isRecalled: !answer.isRecalled } : answer,
  );
  return { ...run, answers };
}

/** The feedback form prints its poem, so it gets the last answered card, never the one in play. */
export function getReportablePoemNumber(run: FlashcardRun): number | null {
  return run.answers.at(-1)?.poemNumber ?? null;
}

export function getMissedAnswers(run: FlashcardRun): FlashcardAnswer[] {
  return run.answers.filter((answer) => !answer.isRecalled);
}

export function getSlowestAnswers(run: FlashcardRun): FlashcardAnswer[] {
  return run.answers
    .filter((answer) => answer.isRecalled)
    .sort((first, second) => second.responseTimeMs - first.responseTimeMs)
    .slice(0, SLOWEST_ANSWER_COUNT);
}

export function buildFlashcardResult(run: FlashcardRun): FlashcardResult {
  return {
    startedAt: run.startedAt,
    poemNumbers: run.poemNumbers,
    missedPoemNumbers: getMissedAnswers(run).map((answer) => answer.poemNumber),
    totalTimeMs: calculateTotalTimeMs(run),
  };
}

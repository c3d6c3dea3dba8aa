import { getItemAt } from '../arrays';
import type { CalendarDate } from '../calendar-date';
import { isPoemLocked } from '../locks';
import type { Poem } from '../poem';
import { shuffleItems, type RandomSource } from '../random';
import { getLevel, type ProgressByPoem } from '../study/progress';
import { selectChoices } from './choices';
import { QUESTION_TYPES, type Question, type QuestionType } from './lesson';

const MAX_QUESTION_COUNT = 10;
/** With two poems, a cycle can always avoid starting with the poem that ended the previous one. */
const MIN_CYCLE_LENGTH = 2;

/** Everything that lesson generation depends on. */
export interface StudyContext {
  /** All 100 poems, in number order. */
  poems: readonly Poem[];
  progressByPoem: ProgressByPoem;
  isUnlocked: boolean;
  today: CalendarDate;
  random: RandomSource;
}

/** Cycles after the first are shuffled, so that a question's index does not reveal its poem. */
function cyclePoemNumbers(
  poemNumbers: readonly number[],
  questionCount: number,
  random: RandomSource,
): number[] {
  const sequence = [...poemNumbers];
  while (sequence.length < questionCount) {
    const cycleLength = Math.max(MIN_CYCLE_LENGTH, questionCount - sequence.length);
    const cycle = shuffleItems(poemNumbers.slice(0, cycleLength), random);
    if (cycle[0] === sequence.at(-1)) cycle.reverse();
    sequence.push(...cycle);
  }
  return sequence.slice(0, questionCount);
}

/** Returns the least used type among those not yet used for `poemNumber`, with ties at random. */
function selectQuestionType(
  poemNumber: number,
  previousQuestions: readonly Question[],
  random: RandomSource,
): QuestionType {
  const filterByType = (type: QuestionType) =>
    previousQuestions.filter((question) => question.type === type);
  const types = shuffleItems(QUESTION_TYPES, random)
    .filter((type) => filterByType(type).every((question) => question.poemNumber !== poemNumber))
    .sort((first, second) => filterByType(first).length - filterByType(second).length);
  return getItemAt(types, 0);
}

export function generateQuestions(
  poemNumbers: readonly number[],
  { poems, progressByPoem, isUnlocked, random }: StudyContext,
  maxQuestionsPerPoem: number = QUESTION_TYPES.length,
): Question[] {
  const questionCount = Math.min(MAX_QUESTION_COUNT, poemNumbers.length * maxQuestionsPerPoem);
  const candidatePoems = poems.filter((poem) => !isPoemLocked(poem.number, isUnlocked));
  const seenPoemNumbers = new Set([...progressByPoem.keys(), ...poemNumbers]);

  const questions: Question[] = [];
  for (const poemNumber of cyclePoemNumbers(poemNumbers, questionCount, random)) {
    const poem = getItemAt(poems, poemNumber - 1);
    questions.push({
      poemNumber,
      type: selectQuestionType(poemNumber, questions, random),
      choices: selectChoices(poem, candidatePoems, seenPoemNumbers, random),
      initialLevel: getLevel(progressByPoem.get(poemNumber)),
      selectedPoemNumber: null,
      isCorrect: null,
      responseTimeMs: null,
    });
  }
  return questions;
}

import { POEMS } from '../../src/content/poems';
import { writeAnswer, writeNewLesson } from '../../src/db/lessons';
import { readProgressByPoem, writePoemProgress } from '../../src/db/poem-progress';
import { getItemAt } from '../../src/domain/arrays';
import type { Question, QuestionType } from '../../src/domain/lesson/lesson';
import { ALL_POEM_NUMBERS } from '../../src/domain/poem';
import { getLevel, type PoemProgress } from '../../src/domain/study/progress';
import { createProgress } from '../sample-records';
import type { Scenario } from './scenario';

/** The id of the first lesson in a database. */
const SAMPLE_LESSON_ID = 1;

/** The taking cards of poems 1 and 15 differ first in their seventh kana. */
const DISTRACTOR_NUMBERS = [9, 15, 12];

interface SampleLesson {
  type?: QuestionType;
  /** The poem of each question. */
  poemNumbers?: number[];
  distractorNumbers?: number[];
  /** The selected poem of each answered question. */
  selections?: number[];
}

export function createSampleLessonScenario({
  type = 'lowerVerse',
  poemNumbers = [2, 4, 10, 1, 5, 4, 2, 5, 10, 1],
  distractorNumbers = DISTRACTOR_NUMBERS,
  selections = [],
}: SampleLesson = {}): Scenario {
  return ({ database, services }) => {
    const answeredAt = services.clock.getCurrentTime();
    const progressByPoem = readProgressByPoem(database);
    const questions = poemNumbers.map((poemNumber): Question => ({
      poemNumber,
      type,
      choices: [getItemAt(distractorNumbers, 0), poemNumber, ...distractorNumbers.slice(1)],
      initialLevel: getLevel(progressByPoem.get(poemNumber)),
      selectedPoemNumber: null,
      isCorrect: null,
      responseTimeMs: null,
    }));
    writeNewLesson(database, { kind: 'new', courseId: 'course-1', questions }, answeredAt);
    selections.forEach((selectedPoemNumber, questionIndex) =>
      writeAnswer(database, POEMS, {
        lessonId: SAMPLE_LESSON_ID,
        questionIndex,
        selectedPoemNumber,
        responseTimeMs: 3000,
        answeredAt,
      }),
    );
  };
}

export function createSeenPoemsScenario(
  poemNumbers: number[],
  values: Partial<PoemProgress>,
): Scenario {
  return ({ database }) =>
    poemNumbers.forEach((poemNumber) =>
      writePoemProgress(database, createProgress({ poemNumber, ...values })),
    );
}

/** A lesson at its fourth question, which is about poem 1. */
function createFourthQuestionScenario(type: QuestionType): Scenario {
  return createSampleLessonScenario({ type, selections: [2, 4, 10] });
}

export const lessonScenarios = {
  lowerVerseQuestion: createFourthQuestionScenario('lowerVerse'),
  decidingQuestion: createFourthQuestionScenario('deciding'),
  listeningQuestion: createFourthQuestionScenario('listening'),
  upperVerseQuestion: createFourthQuestionScenario('upperVerse'),
  authorQuestion: createFourthQuestionScenario('author'),
  meaningQuestion: createFourthQuestionScenario('meaning'),
  longAuthorNamesQuestion: createSampleLessonScenario({
    type: 'author',
    poemNumbers: [76],
    distractorNumbers: [91, 80, 49],
  }),
  /** With `unlocked`, the next card of course 4 has the longest author name. */
  seenUpToPoem75: createSeenPoemsScenario(ALL_POEM_NUMBERS.slice(0, 75), {}),
  /** Nine of ten answers correct. */
  finishedLesson: createSampleLessonScenario({ selections: [2, 4, 10, 15, 5, 4, 2, 5, 10, 1] }),
  lowScoreLesson: createSampleLessonScenario({
    poemNumbers: [1, 2, 1, 2],
    selections: [15, 2, 15, 15],
  }),
  titleLesson(context) {
    createSeenPoemsScenario(ALL_POEM_NUMBERS.slice(10, 19), { level: 5 })(context);
    createSeenPoemsScenario([1], { level: 4 })(context);
    createSampleLessonScenario({ poemNumbers: [1, 2, 1, 2], selections: [1, 2, 1, 2] })(context);
  },
} satisfies Record<string, Scenario>;

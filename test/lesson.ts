import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Database } from '../src/db/database';
import { readUnfinishedLesson } from '../src/db/lessons';
import { getItemAt } from '../src/domain/arrays';
import { countAnsweredQuestions } from '../src/domain/lesson/lesson';
import { ANSWER_SAVE_DELAY_MS } from '../src/features/lesson/question/use-pending-choice';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/ui/controls/double-tap-guard';
import { advanceTime, pressControl } from './render-app';

/** Presses a button of a study step, after the double-tap timeout. */
export async function pressStudyControl(name: string | RegExp): Promise<void> {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl(name);
  await advanceTime(ANSWER_SAVE_DELAY_MS);
}

/** Goes through the cards of Learn and starts the lesson. */
export async function completeLearnCards(cardCount: number): Promise<void> {
  for (let cardNumber = 1; cardNumber <= cardCount; cardNumber += 1) {
    await pressStudyControl('Flip card');
    await pressStudyControl(cardNumber === cardCount ? 'Start lesson' : 'Next poem');
  }
}

export function getChoices() {
  return within(screen.getByLabelText('Choices')).getAllByRole('button');
}

export async function selectChoice(
  database: Database,
  outcome: 'correct' | 'wrong',
): Promise<void> {
  const questions = readUnfinishedLesson(database)?.questions ?? [];
  const { poemNumber, choices } = getItemAt(questions, countAnsweredQuestions(questions));
  const choiceIndex = choices.findIndex(
    (choice) => (choice === poemNumber) === (outcome === 'correct'),
  );
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await fireEvent.press(getItemAt(getChoices(), choiceIndex));
  await advanceTime(ANSWER_SAVE_DELAY_MS);
}

/** Answers `questionCount` questions correctly, and leaves the feedback of each. */
export async function answerCorrectly(database: Database, questionCount: number): Promise<void> {
  for (let answerCount = 0; answerCount < questionCount; answerCount += 1) {
    await selectChoice(database, 'correct');
    await pressStudyControl(/^(Next|See results)$/);
  }
}

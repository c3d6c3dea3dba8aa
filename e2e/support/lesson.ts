import type { Locator, Page } from '@playwright/test';

import { getButton } from './app';

export function getChoices(page: Page, groupName = 'Choices'): Locator {
  return page.getByRole('group', { name: groupName, exact: true }).getByRole('button');
}

/** A control of a study step ignores touches until the double-tap timeout has passed. */
export async function waitUntilTappable(control: Locator): Promise<void> {
  await control.evaluate(async (element) => {
    while (getComputedStyle(element).pointerEvents === 'none') {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Uses the mouse, because Playwright's tap does not check that Chromium turns it into a click. */
export async function pressStudyControl(control: Locator): Promise<void> {
  await waitUntilTappable(control);
  await control.click();
}

/** Taps whichever of the two buttons is shown, and returns true for the last one. */
async function advanceStep(page: Page, nextLabel: string, lastLabel: string): Promise<boolean> {
  const button = getButton(page, nextLabel).or(getButton(page, lastLabel));
  const label = await button.getAttribute('aria-label');
  await pressStudyControl(button);
  return label === lastLabel;
}

/** Goes through every card of Learn, in English, and starts the lesson. */
export async function completeLearnCards(page: Page): Promise<void> {
  do {
    await pressStudyControl(getButton(page, 'Flip card'));
  } while (!(await advanceStep(page, 'Next poem', 'Start lesson')));
}

/** Selects the first choice of each question, up to `maxQuestionCount` or until Results opens. */
export async function answerQuestions(page: Page, maxQuestionCount = Infinity): Promise<void> {
  for (let answerCount = 0; answerCount < maxQuestionCount; answerCount += 1) {
    await pressStudyControl(getChoices(page).first());
    if (await advanceStep(page, 'Next', 'See results')) return;
  }
}

/** Plays from the first card of Learn through the lesson and its results, and ends on Home. */
export async function completeLearnAndLesson(page: Page): Promise<void> {
  await completeLearnCards(page);
  await answerQuestions(page);
  await pressStudyControl(getButton(page, 'Go to Home'));
}

import type { Page } from '@playwright/test';

import type { jaMessages } from '../../src/i18n/ja';
import { getButton } from '../support/app';
import { getChoices, pressStudyControl, waitUntilTappable } from '../support/lesson';
import { testScreenStates } from '../support/screen-states';

type Messages = typeof jaMessages;

function createChoiceSelector(choiceIndex: number) {
  return async (page: Page, { lesson }: Messages) => {
    await pressStudyControl(getChoices(page, lesson.choices).nth(choiceIndex));
    await waitUntilTappable(getButton(page, lesson.next));
  };
}

const selectCorrectChoice = createChoiceSelector(1);
const selectWrongChoice = createChoiceSelector(2);

async function flipCard(page: Page, { learn }: Messages) {
  await pressStudyControl(getButton(page, learn.flip));
  await getButton(page, learn.next).waitFor();
}

async function listenUntilAlert(page: Page, { lesson }: Messages) {
  await getButton(page, lesson.audio.listen).tap();
  await page.getByRole('alert').waitFor();
}

async function listenToInvalidClip(page: Page, messages: Messages) {
  await page.route('**/*.m4a', (route) => route.fulfill({ body: 'not audio' }));
  await listenUntilAlert(page, messages);
}

async function dismissWriteFailure(page: Page, { common, lesson }: Messages) {
  await getButton(page, common.close).tap();
  await getButton(page, lesson.review.start).waitFor();
}

testScreenStates([
  { name: 'learn-front', path: '/learn/course-1' },
  { name: 'learn-back', path: '/learn/course-1', prepare: flipCard },
  { name: 'learn-long-name', path: '/learn/course-4', scenarios: ['unlocked', 'seenUpToPoem75'] },
  {
    name: 'learn-muted',
    path: '/learn/color-blue',
    scenarios: ['muted'],
    prepare: listenUntilAlert,
  },
  { name: 'learn-audio-failed', path: '/learn/course-1', prepare: listenToInvalidClip },
  { name: 'learn-all-seen', path: '/learn/color-blue', scenarios: ['firstCourseSeen'] },
  { name: 'learn-empty-set', path: '/learn/custom-1', scenarios: ['emptyCardSet'] },
  { name: 'learn-deleted-set', path: '/learn/custom-1', scenarios: ['deletedCardSet'] },
  { name: 'lesson-question', path: '/lesson', scenarios: ['lowerVerseQuestion'] },
  { name: 'lesson-deciding', path: '/lesson', scenarios: ['decidingQuestion'] },
  { name: 'lesson-listening', path: '/lesson', scenarios: ['listeningQuestion'] },
  { name: 'lesson-upper-verse', path: '/lesson', scenarios: ['upperVerseQuestion'] },
  { name: 'lesson-author', path: '/lesson', scenarios: ['authorQuestion'] },
  {
    name: 'lesson-long-names',
    path: '/lesson',
    scenarios: ['unlocked', 'longAuthorNamesQuestion'],
  },
  { name: 'lesson-meaning', path: '/lesson', scenarios: ['meaningQuestion'] },
  {
    name: 'lesson-correct-answer',
    path: '/lesson',
    scenarios: ['upperVerseQuestion'],
    prepare: selectCorrectChoice,
  },
  {
    name: 'lesson-wrong-answer',
    path: '/lesson',
    scenarios: ['lowerVerseQuestion'],
    prepare: selectWrongChoice,
  },
  {
    name: 'lesson-wrong-meaning',
    path: '/lesson',
    scenarios: ['meaningQuestion'],
    prepare: selectWrongChoice,
  },
  {
    name: 'lesson-wrong-author',
    path: '/lesson',
    scenarios: ['authorQuestion'],
    prepare: selectWrongChoice,
  },
  {
    name: 'lesson-muted',
    path: '/lesson',
    scenarios: ['listeningQuestion', 'muted'],
    prepare: listenUntilAlert,
  },
  { name: 'lesson-results', path: '/lesson', scenarios: ['nothingDue', 'finishedLesson'] },
  { name: 'lesson-results-low', path: '/lesson', scenarios: ['lowScoreLesson'] },
  { name: 'lesson-results-title', path: '/lesson', scenarios: ['titleLesson'] },
  { name: 'lesson-none', path: '/lesson' },
  { name: 'review-empty', path: '/review', scenarios: ['nothingDue'] },
  { name: 'review-first-use', path: '/review' },
  {
    name: 'review-not-started',
    path: '/review',
    scenarios: ['reviewsDue', 'failedWrite'],
    prepare: dismissWriteFailure,
  },
]);

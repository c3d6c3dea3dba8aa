import { screen } from '@testing-library/react-native';

import { createCustomCardSetScenario } from '../../../dev/scenarios/card-set';
import { createSampleLessonScenario } from '../../../dev/scenarios/lesson';
import {
  answerCorrectly,
  completeLearnCards,
  pressStudyControl,
  selectChoice,
} from '../../../test/lesson';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { setWindow } from '../../../test/window';
import { readDailyLog } from '../../db/daily-logs';
import { readLatestLesson } from '../../db/lessons';

function getStepBar() {
  return screen.getByRole('img', { name: /^(Poem|Question) \d+ of/ });
}

describe('Learn', () => {
  test('a tap on the card shows the lower verse and the meaning', async () => {
    await renderApp({ url: '/learn/course-1' });
    await pressStudyControl(/^あきのたの/);
    expect(screen.getByText('つゆにぬれつつ', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText(/sleeves/)).toBeOnTheScreen();
  });

  test('Listen plays the verse that faces up', async () => {
    const { services } = await renderApp({ url: '/learn/course-1' });
    await pressControl('Listen');
    await pressStudyControl('Flip card');
    await pressControl('Listen');
    await advanceTime(0);
    expect(services.audio.getStartedClips()).toEqual([
      { kind: 'upper', poemNumber: 1 },
      { kind: 'lower', poemNumber: 1 },
    ]);
  });

  test('Listen says why it is silent while muted', async () => {
    await renderApp({ url: '/learn/course-1', scenarios: ['muted'] });
    await pressControl('Listen');
    expect(screen.getByRole('alert')).toHaveTextContent(/^The sound is off/);
  });

  test('Listen plays even when the volume reads 0', async () => {
    const { services } = await renderApp({ url: '/learn/course-1', scenarios: ['muted'] });
    await pressStudyControl('Listen');
    expect(services.audio.getStartedClips()).toEqual([{ kind: 'upper', poemNumber: 1 }]);
  });

  test('a double tap on Flip card does not skip the lower verse', async () => {
    await renderApp({ url: '/learn/course-1' });
    await pressStudyControl('Flip card');
    await pressControl('Next poem');
    expect(getStepBar()).toHaveAccessibleName('Poem 1 of 5');
  });

  test('a double tap on the card flips it once', async () => {
    await renderApp({ url: '/learn/course-1' });
    await pressStudyControl(/^あきのたの/);
    await pressControl(/^わがころもでは/);
    expect(screen.getByRole('button', { name: /^わがころもでは/ })).toBeOnTheScreen();
  });

  test('rotating the phone keeps the card and its face', async () => {
    await renderApp({ url: '/learn/course-1' });
    await pressStudyControl('Flip card');
    await setWindow({ width: 844, height: 390 });
    expect(screen.getByRole('button', { name: /^わがころもでは/ })).toBeOnTheScreen();
  });

  test('a phone in landscape steps from the cards to the lesson', async () => {
    await renderApp({ url: '/learn/course-1', window: { width: 844, height: 390 } });
    await completeLearnCards(5);
    expect(getStepBar()).toHaveAccessibleName('Question 1 of 10');
  });

  test('Previous returns to the front of the preceding card', async () => {
    await renderApp({ url: '/learn/course-1' });
    await pressStudyControl('Flip card');
    await pressStudyControl('Next poem');
    await pressStudyControl('Previous');
    expect(screen.getByRole('button', { name: /^あきのたの/ })).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test.each([[['Try again']], [['Close', 'Start review']]])(
    'of a review is repeated by %j',
    async (labels) => {
      await renderApp({ scenarios: ['reviewsDue', 'failedWrite'] });
      for (const label of ['Start review', ...labels]) await pressStudyControl(label);
      expect(getStepBar()).toHaveAccessibleName('Question 1 of 10');
    },
  );

  test('of a new lesson is repeated by Try again', async () => {
    await renderApp({
      url: '/learn/custom-1',
      scenarios: [createCustomCardSetScenario([17]), 'failedWrite'],
    });
    await completeLearnCards(1);
    await pressStudyControl('Try again');
    expect(getStepBar()).toHaveAccessibleName('Question 1 of 6');
  });
});

describe('card sets', () => {
  test('a set of one poem is learned and then practiced, in six questions each', async () => {
    const { database, restartApp } = await renderApp({
      url: '/learn/custom-1',
      scenarios: [createCustomCardSetScenario([17])],
    });
    await completeLearnCards(1);
    await answerCorrectly(database, 6);
    expect(screen.getByRole('img', { name: '6 of 6 correct' })).toBeOnTheScreen();

    await restartApp('/learn/custom-1');
    await pressControl('Start practice');
    expect(getStepBar()).toHaveAccessibleName('Question 1 of 6');
  });

  test('a partly locked set is practiced with its free poems', async () => {
    const { database } = await renderApp({
      url: '/learn/custom-1',
      scenarios: ['partlyLockedCardSet', 'firstCourseSeen'],
    });
    expect(screen.getByText('Unlock 10 more poems in this set.')).toBeOnTheScreen();
    await pressControl('Start practice');
    const poemNumbers = readLatestLesson(database)?.questions.map(({ poemNumber }) => poemNumber);
    expect(new Set(poemNumbers)).toEqual(new Set([16, 17, 18, 19, 20]));
  });

  test('practice of a color group without a seen poem opens its cards', async () => {
    await renderApp({ url: '/practice/color-blue' });
    expect(getStepBar()).toHaveAccessibleName('Poem 1 of 5');
  });

  test.each([
    ['/learn/custom-1', 'emptyCardSet', 'This set has no poems'],
    ['/practice/custom-1', 'deletedCardSet', 'This set was deleted'],
    ['/learn/course-6', 'unlocked', 'This page was not found'],
    ['/lesson', 'unlocked', 'No lesson in progress'],
  ] as const)('%s with %s says "%s"', async (url, scenario, expectedTitle) => {
    await renderApp({ url, scenarios: [scenario] });
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test.each(['/learn/course-2', '/practice/theme-autumn'])(
    '%s redirects a free user to Unlock',
    async (url) => {
      await renderApp({ url, scenarios: ['firstCourseSeen'] });
      expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    },
  );
});

describe('Review', () => {
  test('with nothing due, it names the next review', async () => {
    await renderApp({ url: '/review', scenarios: ['nothingDue'] });
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow · 10 poems')).toBeOnTheScreen();
  });

  test('the empty state offers the review once it is due at midnight', async () => {
    await renderApp({ url: '/review', now: '2026-11-18T23:59:00', scenarios: ['nothingDue'] });
    await advanceTime(60_000);
    await pressControl('Start review');
    expect(getStepBar()).toHaveAccessibleName('Question 1 of 10');
  });

  test.each(['/review', '/lesson'])(
    'after a restart, %s resumes at the next question',
    async (url) => {
      const { database, restartApp } = await renderApp({
        url: '/review',
        scenarios: ['reviewsDue'],
      });
      await selectChoice(database, 'correct');
      await restartApp(url);
      expect(getStepBar()).toHaveAccessibleName('Question 2 of 10');
    },
  );
});

test('Results announces a title that the lesson earned', async () => {
  await renderApp({ url: '/lesson', scenarios: ['titleLesson'] });
  expect(screen.getByText('Budding poet')).toBeOnTheScreen();
});

test.each([
  ['skipped', 1, '/'],
  ['seen', 0, '/lesson'],
])(
  'after results that were %s, the next results announce their title %d times',
  async (_, expectedCount, url) => {
    const { database, restartApp } = await renderApp({
      url,
      scenarios: ['titleLesson', createCustomCardSetScenario([2])],
    });
    await restartApp('/practice/custom-1');
    await answerCorrectly(database, 6);
    expect(screen.queryAllByText('Budding poet')).toHaveLength(expectedCount);
  },
);

test('a goal met at 23:58 keeps the streak after another answer at 00:02', async () => {
  const poemNumbers = [1, 2, 3, 4, 5, 1, 2, 3, 4];
  const { database } = await renderApp({
    url: '/lesson',
    now: '2026-11-18T23:58:00',
    scenarios: [
      'nothingDue',
      createSampleLessonScenario({ poemNumbers, selections: poemNumbers }),
      createSampleLessonScenario({ poemNumbers: [6, 7] }),
    ],
  });
  await answerCorrectly(database, 1);
  await advanceTime(4 * 60_000);
  await answerCorrectly(database, 1);

  expect(readDailyLog(database, '2026-11-18')).toMatchObject({ answerCount: 10, goalMet: true });
  expect(screen.getByText('9 more answers to reach today’s goal')).toBeOnTheScreen();
  expect(screen.getByText('day streak').parent).toHaveTextContent(/^8/);
});

describe.each(['/learn/course-1', '/lesson'])('%s', (url) => {
  test.each(['Report an error in this card', 'Send bug/request'])(
    '"%s" opens the feedback form',
    async (name) => {
      await renderApp({ url, scenarios: [createSampleLessonScenario()] });
      await pressStudyControl(name);
      expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
    },
  );
});

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ScenarioName } from '../dev/scenarios';
import { readUnfinishedLesson } from '../src/db/lessons';
import { setAppState } from './app-state';
import { advanceTime, pressControl, renderApp } from './render-app';
import { UNFOLDED_WINDOW } from './window';

describe('Home', () => {
  test.each<[ScenarioName[], string, string]>([
    [[], 'Start course 1', '/learn/course-1'],
    [['reviewsDue'], 'Start review', '/review'],
    [['lowerVerseQuestion'], 'Continue lesson', '/lesson'],
    [['firstCourseSeen'], 'Play karuta', '/karuta'],
    [['firstCourseSeen'], 'Practice', '/practice/all'],
    [['firstCourseSeen'], 'Learn', '/courses'],
    [['firstCourseSeen', 'unlocked'], 'Learn', '/learn/course-2'],
    [[], 'Karuta', '/karuta'],
    [[], 'Group Play', '/group'],
    [[], 'Library', '/library'],
  ])('with the scenarios %j, "%s" opens %s', async (scenarios, label, expectedRoute) => {
    await renderApp({ scenarios });
    const navigate = jest.spyOn(router, 'navigate');
    // On iOS the Library tab is a button too, and it follows the tile.
    await fireEvent.press(screen.getAllByRole('button', { name: label })[0]);
    expect(navigate).toHaveBeenLastCalledWith(expectedRoute);
    expect(screen.queryByText('This page was not found')).not.toBeOnTheScreen();
  });

  test('the guide counts the unanswered questions of a lesson', async () => {
    await renderApp({ scenarios: ['lowerVerseQuestion'] });
    expect(screen.getByText('Your lesson has 7 questions left.')).toBeOnTheScreen();
  });

  test('the goal counts the remaining answers', async () => {
    await renderApp({ scenarios: ['lowerVerseQuestion'] });
    expect(screen.getByLabelText(/^Today’s goal:/)).toHaveTextContent(/Just7to go$/);
  });

  test('at midnight Home shows the new day and keeps the streak', async () => {
    await renderApp({ now: '2026-11-18T23:58:00', scenarios: ['finishedLesson'] });
    expect(screen.getByLabelText('Today’s goal: 10 of 10 answers')).toBeOnTheScreen();

    await advanceTime(4 * 60_000);
    expect(screen.getByText('Thursday, November 19')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today’s goal: 0 of 10 answers')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
  });

  test.each([
    ['2026-11-18T19:00:00', 'Good evening!'],
    ['2026-11-19T09:00:00', 'Let’s begin with a review of 10 poems.'],
  ])('on return to the foreground at %s the guide says "%s"', async (time, expectedText) => {
    await renderApp({ scenarios: ['nothingDue'] });
    await setAppState('background');
    jest.setSystemTime(new Date(time));
    await setAppState('active');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an unfolded phone marks each day of the past week whose goal was met', async () => {
    await renderApp({ scenarios: ['nothingDue'], window: UNFOLDED_WINDOW });
    expect(screen.getAllByLabelText(/: goal met$/)).toHaveLength(7);
    expect(screen.getByLabelText('Today: goal not met')).toBeOnTheScreen();
  });
});

describe('Courses', () => {
  const url = '/courses';

  test('all 23 preset courses show their memorized count', async () => {
    await renderApp({ url, scenarios: ['unlocked', 'advancedLearner'] });
    expect(screen.getAllByLabelText(/, \d+ of \d+ memorized/)).toHaveLength(23);
    expect(screen.getByLabelText('Course 2, 6 of 20 memorized')).toHaveTextContent(/6 \/ 20$/);
  });

  test('the label of the current course has all of its values', async () => {
    await renderApp({ url, scenarios: ['reviewsDue'] });
    expect(
      screen.getByLabelText('Nos. 1–20, Course 1, 3 of 20 memorized, Learning 7'),
    ).toBeOnTheScreen();
  });

  test('courses 2 to 5 and the 13 syllable and theme courses are locked before the purchase', async () => {
    await renderApp({ url });
    expect(screen.getAllByLabelText(/, Locked$/)).toHaveLength(17);
  });

  test('Review opens with its empty state when nothing is due', async () => {
    await renderApp({ url });
    await pressControl('Review, No poems are due');
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  test('a course without an unseen poem starts a practice lesson', async () => {
    const { database } = await renderApp({ url, scenarios: ['firstCourseSeen'] });
    await pressControl('Practice this course');
    expect(readUnfinishedLesson(database)).toMatchObject({
      kind: 'practice',
      courseId: 'course-1',
    });
  });

  test('a custom set states how many of its poems are locked', async () => {
    await renderApp({ url, scenarios: ['partlyLockedCardSet'] });
    expect(screen.getByText('0 of 15 memorized, 10 locked')).toBeOnTheScreen();
  });

  test('a custom set without a free poem opens Unlock', async () => {
    await renderApp({ url, scenarios: ['lockedCardSet'] });
    await pressControl('Winter homework, 0 of 20 memorized, Locked');
    expect(await screen.findByText('Unlock all 100 poems')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ScenarioName } from '../../../dev/scenarios';
import { setAppState } from '../../../test/app-state';
import { advanceTime, renderApp } from '../../../test/render-app';
import { UNFOLDED_WINDOW } from '../../../test/window';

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

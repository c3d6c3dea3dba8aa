import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { writeTitleAwards } from '../../db/title-awards';
import { TAB_ROLE } from '../../ui/controls/tab-roles';

const url = '/progress';
const MINUTE_MS = 60_000;

test('a fresh install has no streak and no study day', async () => {
  await renderApp({ url });
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/Goal met|Studied/)).toEqual([]);
});

test('a month without a study day shows a hint', async () => {
  await renderApp({ url });
  expect(screen.getByText(/^No study days this month/)).toBeOnTheScreen();
});

test('the hint of a fresh install opens Courses', async () => {
  await renderApp({ url });
  await pressControl('Choose a course');
  expect(screen.getByRole(TAB_ROLE, { name: 'Courses' })).toBeSelected();
});

test('the calendar tells met, studied and skipped days apart', async () => {
  await renderApp({ url, scenarios: ['irregularStudyDays'] });
  expect(screen.getByLabelText('Nov 9, Studied')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nov 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nov 11, Goal met')).toBeOnTheScreen();
});

test('the calendar pages between the first study month and the current one', async () => {
  await renderApp({ url, scenarios: ['irregularStudyDays'] });
  expect(screen.getByLabelText('Next month')).toBeDisabled();
  await pressControl('Previous month');
  expect(screen.getByLabelText('Oct 30, Goal met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
  await pressControl('Next month');
  expect(screen.getByText('Nov 2026')).toBeOnTheScreen();
});

test('a screen reader hears the month only after it changes', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderApp({ url, scenarios: ['irregularStudyDays'] });
  await pressControl('Previous month');
  await pressControl('Next month');
  expect(announce.mock.calls.flat()).toEqual(['Oct 2026', 'Nov 2026']);
});

test('a poem at level 0 has an outline that a new poem lacks', async () => {
  await renderApp({ url, scenarios: ['advancedLearner'] });
  expect(screen.getByLabelText('No. 25, Level 0 of 5')).toHaveStyle({ borderWidth: 1 });
  expect(screen.getByLabelText('No. 100, New')).not.toHaveStyle({ borderWidth: 1 });
});

test('midnight after a missed day shows the new month and ends the streak', async () => {
  await renderApp({ url, now: '2026-11-30T23:59:00', scenarios: ['nothingDue'] });
  expect(screen.getByLabelText('Streak: 7 days')).toBeOnTheScreen();
  await advanceTime(MINUTE_MS);
  expect(screen.getByLabelText('Dec 1, Today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

test('a poem cell opens its poem', async () => {
  await renderApp({ url, scenarios: ['nothingDue'] });
  const navigate = jest.spyOn(router, 'navigate').mockImplementationOnce(() => {});
  await pressControl('No. 4, Level 4 of 5');
  expect(navigate).toHaveBeenCalledWith('/poems/4');
});

test('the highest earned title is kept when levels have dropped', async () => {
  await renderApp({
    url,
    scenarios: [
      'nothingDue',
      ({ database }) => writeTitleAwards(database, ['memorized10', 'oneSyllable'], new Date(0)),
    ],
  });
  expect(screen.getByText('Budding poet')).toBeOnTheScreen();
  expect(screen.getByText('22 more poems to “Verse maker”')).toBeOnTheScreen();
});

test('the list of titles says what each one needs', async () => {
  await renderApp({ url, scenarios: ['advancedLearner'] });
  await pressControl('Titles: 2 of 7 earned');
  expect(screen.getByLabelText('Verse maker, Memorize 25 poems, Earned')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('One-syllable master, Memorize all 7 one-syllable poems, 5 to go'),
  ).toBeOnTheScreen();
});

test('no next title is shown once all are earned', async () => {
  await renderApp({ url, scenarios: ['everyTitleEarned'] });
  expect(screen.getByText('You have earned every title')).toBeOnTheScreen();
});

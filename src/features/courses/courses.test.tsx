import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/render-app';
import { readUnfinishedLesson } from '../../db/lessons';

const url = '/courses';

test('all 23 preset courses show their memorized count', async () => {
  await renderApp({ url, scenarios: ['unlocked', 'advancedLearner'] });
  expect(screen.getAllByLabelText(/, \d+ of \d+ memorized$/)).toHaveLength(23);
  expect(screen.getByLabelText('Course 2, 6 of 20 memorized')).toHaveTextContent(/6 \/ 20$/);
});

test('courses 2 to 5 and the 13 syllable and theme courses are locked before the purchase', async () => {
  await renderApp({ url });
  expect(screen.getAllByLabelText(/, Locked$/)).toHaveLength(17);
});

test('Review opens with its empty state when nothing is due', async () => {
  await renderApp({ url });
  await pressControl('Review');
  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

test('a course without an unseen poem starts a practice lesson', async () => {
  const { database } = await renderApp({ url, scenarios: ['firstCourseSeen'] });
  await pressControl('Practice this course');
  expect(readUnfinishedLesson(database)).toMatchObject({ kind: 'practice', courseId: 'course-1' });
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

import { screen } from '@testing-library/react-native';

import { createSeenPoemsScenario } from '../../dev/scenarios/lesson';
import { readDailyLog } from '../../src/db/daily-logs';
import { readProgressByPoem } from '../../src/db/poem-progress';
import { TAB_ROLE } from '../../src/ui/controls/tab-roles';
import { answerCorrectly, completeLearnCards, pressStudyControl, selectChoice } from '../lesson';
import { pressControl, renderApp } from '../render-app';

test('acceptance check 1: a fresh install says to start course 1, with streak 0 and an empty calendar', async () => {
  await renderApp();
  expect(screen.getByText('Start course 1 with its first 5 poems.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start course 1' })).toBeEnabled();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();

  await pressControl('Progress', TAB_ROLE);
  expect(screen.getByText(/^No study days this month/)).toBeOnTheScreen();
});

test('acceptance check 2: a syllable course opens Unlock before the purchase', async () => {
  await renderApp();
  await pressControl('Courses', TAB_ROLE);
  await pressControl('1 syllable, 0 of 7 memorized, Locked');
  expect(await screen.findByText('Unlock all 100 poems')).toBeOnTheScreen();
});

test('acceptance check 3: ten correct answers bring five new poems to level 1, due tomorrow', async () => {
  const { database } = await renderApp();
  await pressControl('Start course 1');
  await completeLearnCards(5);
  await answerCorrectly(database, 10);

  expect(screen.getByRole('img', { name: '10 of 10 correct' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/level 1, up 1\. Next review: Tomorrow$/)).toHaveLength(5);
  expect([...readProgressByPoem(database).values()]).toMatchObject(
    [1, 2, 3, 4, 5].map((poemNumber) => ({ poemNumber, level: 1, dueDate: '2026-11-19' })),
  );
  expect(readDailyLog(database, '2026-11-18').answerCount).toBe(10);

  await pressStudyControl('Go to Home');
  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});

test('acceptance check 4: a wrong answer lowers level 3 to level 1, due tomorrow', async () => {
  const { database } = await renderApp({
    scenarios: [createSeenPoemsScenario([17], { level: 3 })],
  });
  await pressControl('Start review');
  await selectChoice(database, 'wrong');
  expect(readProgressByPoem(database).get(17)).toMatchObject({ level: 1, dueDate: '2026-11-19' });

  await pressStudyControl('Next');
  await answerCorrectly(database, 1);
  expect(
    screen.getByLabelText('No. 17, chihayaburu: level 1, down 2. Next review: Tomorrow'),
  ).toBeOnTheScreen();
});

test('acceptance check 10: Home is decorated on 20 December, and plain with the toggle off', async () => {
  await renderApp({ now: '2026-12-20T09:00:00' });
  expect(screen.getByLabelText('New Year decoration')).toBeOnTheScreen();

  await pressControl('Settings');
  await pressControl('Seasonal decoration', 'switch');
  await pressControl('Back');
  expect(screen.getByText('Sunday, December 20')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New Year decoration')).not.toBeOnTheScreen();
});

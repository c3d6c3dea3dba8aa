import { screen } from '@testing-library/react-native';

import { createCustomCardSetScenario } from '../dev/scenarios/card-set';
import { createSeenPoemsScenario } from '../dev/scenarios/lesson';
import type { Database } from '../src/db/database';
import { readUnfinishedLesson } from '../src/db/lessons';
import { createPoemRange } from '../src/domain/poem-ranges';
import { TAB_ROLE } from '../src/ui/controls/tab-roles';
import {
  advanceToReading,
  DRILL_URL,
  getFieldCard,
  MATCH_URL,
  queryFieldCards,
  SOLO_URL,
} from './karuta-screens';
import { completeLearnCards } from './lesson';
import { pressControl, renderApp } from './render-app';

const BUY_LABEL = 'Buy for ¥600';
const MASTER_URL = '/karuta/play?mode=match&opponent=master';
/** Only poems 19 and 20 are free. */
const MIXED_POEM_NUMBERS = createPoemRange(19, 40);

function readLessonPoemNumbers(database: Database): Set<number> {
  return new Set(readUnfinishedLesson(database)?.questions.map(({ poemNumber }) => poemNumber));
}

test.each([
  ...['course-2', 'course-5', 'syllable-1', 'theme-autumn', 'custom-1'].flatMap((courseId) => [
    `/learn/${courseId}`,
    `/practice/${courseId}`,
  ]),
  '/karuta/setup?mode=match&opponent=master',
  MASTER_URL,
])('%s opens Unlock for a free user', async (url) => {
  const { database } = await renderApp({
    url,
    scenarios: [createCustomCardSetScenario([21, 100])],
  });
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  expect(readLessonPoemNumbers(database)).toEqual(new Set());
});

test('closing Unlock after a locked link leads to Home', async () => {
  await renderApp({ url: '/learn/course-2' });
  await pressControl('Close');
  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});

describe('study', () => {
  test('Learn uses only the free poems of a mixed set', async () => {
    const { database } = await renderApp({
      url: '/learn/custom-1',
      scenarios: [createCustomCardSetScenario(MIXED_POEM_NUMBERS)],
    });
    await completeLearnCards(2);
    expect(readLessonPoemNumbers(database)).toEqual(new Set([19, 20]));
  });

  test.each(['/practice/custom-1', '/practice/missed', '/review'])(
    '%s asks only about free poems, even when locked ones are due',
    async (url) => {
      const { database } = await renderApp({
        url,
        scenarios: [
          createCustomCardSetScenario(MIXED_POEM_NUMBERS),
          createSeenPoemsScenario(MIXED_POEM_NUMBERS, { wrongCount: 1, dueDate: '2026-11-18' }),
        ],
      });
      expect(readLessonPoemNumbers(database)).toEqual(new Set([19, 20]));
    },
  );

  test('an owner reaches the locked poems', async () => {
    const { database } = await renderApp({
      url: '/learn/custom-1',
      scenarios: ['unlocked', createCustomCardSetScenario([21, 100])],
    });
    await completeLearnCards(2);
    expect(readLessonPoemNumbers(database)).toEqual(new Set([21, 100]));
  });
});

describe('karuta', () => {
  test.each([SOLO_URL, MATCH_URL, DRILL_URL, `${DRILL_URL}&poemNumbers=19,20,57,100`])(
    '%s deals only the free poems',
    async (url) => {
      await advanceToReading(
        await renderApp({ url, scenarios: [createCustomCardSetScenario(MIXED_POEM_NUMBERS)] }),
      );
      expect(queryFieldCards()).toHaveLength(2);
      expect(getFieldCard(19)).toBeOnTheScreen();
      expect(getFieldCard(20)).toBeOnTheScreen();
    },
  );

  test.each([SOLO_URL, `${DRILL_URL}&poemNumbers=57,100`])(
    '%s starts no game when every poem is locked',
    async (url) => {
      await renderApp({ url, scenarios: [createCustomCardSetScenario([21, 100])] });
      expect(screen.getByRole('switch', { name: 'No voicing marks on cards' })).toBeOnTheScreen();
      expect(screen.queryByLabelText('Field')).toBeNull();
    },
  );

  test('flashcards use only the free poems of a mixed set', async () => {
    await renderApp({
      url: '/flashcards',
      scenarios: [createCustomCardSetScenario(MIXED_POEM_NUMBERS)],
    });
    await pressControl('Start flashcards');
    expect(screen.getByText('/ 2')).toBeOnTheScreen();
  });

  test('an owner reaches the master and the locked poems', async () => {
    await advanceToReading(
      await renderApp({
        url: MASTER_URL,
        scenarios: ['unlocked', createCustomCardSetScenario([21, 100])],
      }),
    );
    expect(getFieldCard(100)).toBeOnTheScreen();
  });
});

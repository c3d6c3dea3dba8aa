import { POEMS } from '../../src/content/poems';
import { writeDailyLog } from '../../src/db/daily-logs';
import { readProgressByPoem, writePoemProgress } from '../../src/db/poem-progress';
import { writeTitleAwards } from '../../src/db/title-awards';
import { createRange } from '../../src/domain/arrays';
import { addCalendarDays } from '../../src/domain/calendar-date';
import { getQualifiedTitleIds } from '../../src/domain/study/titles';
import type { Scenario } from './scenario';

interface StudyHistory {
  /** The level of poem 1, poem 2 and so on. */
  levels: number[];
  /** The last `dueCount` of those poems are due today, and the others tomorrow. */
  dueCount: number;
  /** The number of days before today on which the goal was met. */
  streakDayCount: number;
}

export function createStudyHistoryScenario({
  levels,
  dueCount,
  streakDayCount,
}: StudyHistory): Scenario {
  return ({ database, services, today }) => {
    levels.forEach((level, index) => {
      writePoemProgress(database, {
        poemNumber: index + 1,
        level,
        correctCount: level + 1,
        wrongCount: index % 3 === 0 ? 1 : 0,
        lastSeen: addCalendarDays(today, -1),
        dueDate: index >= levels.length - dueCount ? today : addCalendarDays(today, 1),
        firstLearned: addCalendarDays(today, -streakDayCount),
      });
    });
    for (const index of createRange(streakDayCount)) {
      const date = addCalendarDays(today, -1 - index);
      writeDailyLog(database, { date, answerCount: 10, correctCount: 9, goalMet: true });
    }
    const titleIds = getQualifiedTitleIds(POEMS, readProgressByPoem(database));
    writeTitleAwards(database, titleIds, services.clock.getCurrentTime());
  };
}

const BEGINNER_LEVELS = [5, 5, 5, 4, 3, 3, 2, 2, 1, 1];
const ALL_POEM_LEVELS = createRange(100).map((index) => index % 6);

export const recordScenarios = {
  /** Ten poems seen, five of them due, and a streak of seven days. */
  reviewsDue: createStudyHistoryScenario({
    levels: BEGINNER_LEVELS,
    dueCount: 5,
    streakDayCount: 7,
  }),
  nothingDue: createStudyHistoryScenario({
    levels: BEGINNER_LEVELS,
    dueCount: 0,
    streakDayCount: 7,
  }),
  /** Every free poem seen, and none due. */
  firstCourseSeen: createStudyHistoryScenario({
    levels: [...BEGINNER_LEVELS, ...BEGINNER_LEVELS],
    dueCount: 0,
    streakDayCount: 12,
  }),
  /** Sixty poems seen. Combine it with `unlocked`. */
  advancedLearner: createStudyHistoryScenario({
    levels: createRange(60).map((index) => (index < 24 ? 5 : (index * 7) % 6)),
    dueCount: 12,
    streakDayCount: 21,
  }),
  oneYearOfRecords: createStudyHistoryScenario({
    levels: ALL_POEM_LEVELS,
    dueCount: 10,
    streakDayCount: 365,
  }),
  tenYearsOfRecords: createStudyHistoryScenario({
    levels: ALL_POEM_LEVELS,
    dueCount: 10,
    streakDayCount: 3650,
  }),
} satisfies Record<string, Scenario>;

import { readFileSync } from 'node:fs';

import { readCustomCardSets } from '../src/db/card-sets';
import { readDailyLog, readStreakDayCount } from '../src/db/daily-logs';
import type { Database } from '../src/db/database';
import { readIsUnlocked } from '../src/db/entitlement';
import { readBestFlashcardTimeMs } from '../src/db/flashcard-results';
import { readKarutaResult } from '../src/db/karuta-results';
import { readUnfinishedLesson } from '../src/db/lessons';
import { readMonkFlipGame } from '../src/db/monk-flip-games';
import { openDatabase } from '../src/db/open-database';
import { readProgressByPoem } from '../src/db/poem-progress';
import { readReciterSession } from '../src/db/reciter-sessions';
import { readSettings } from '../src/db/settings';
import { readTitleAwards } from '../src/db/title-awards';
import { CARD_SET_SELECTION } from '../src/domain/card-sets';
import { ALL_POEM_NUMBERS } from '../src/domain/poem';
import { GENERAL_SETTINGS } from '../src/domain/settings';
import { createTestDatabase } from './test-database';

describe('the records of release 1.0.0', () => {
  let database: Database;

  beforeAll(async () => {
    const { databaseFile } = await createTestDatabase();
    databaseFile.replaceBytes(readFileSync('test/fixtures/records-1.0.0.db'));
    const result = await openDatabase(databaseFile);
    if (result.status !== 'open') throw new Error(`status must be open, received ${result.status}`);
    database = result.database;
  });

  test('keep the purchase', () => {
    expect(readIsUnlocked(database)).toBe(true);
  });

  test('keep the settings', () => {
    expect(readSettings(database, GENERAL_SETTINGS)).toMatchObject({
      reminderTime: '19:30',
      textScale: 1.3,
    });
  });

  test('keep the progress of 60 poems', () => {
    const progressByPoem = readProgressByPoem(database);
    expect(progressByPoem.size).toBe(60);
    expect(progressByPoem.get(1)).toEqual({
      poemNumber: 1,
      level: 5,
      correctCount: 6,
      wrongCount: 1,
      lastSeen: '2026-11-17',
      dueDate: '2026-11-19',
      firstLearned: '2026-10-28',
    });
  });

  test('keep the daily logs', () => {
    expect(readDailyLog(database, '2026-11-17')).toMatchObject({
      answerCount: 10,
      correctCount: 9,
    });
    expect(readStreakDayCount(database, '2026-11-18')).toBe(21);
  });

  test('keep the titles', () => {
    expect(readTitleAwards(database).map(({ titleId }) => titleId)).toEqual([
      'memorized10',
      'memorized25',
    ]);
  });

  test('keep the unfinished lesson', () => {
    expect(readUnfinishedLesson(database)?.questions[0]).toEqual({
      poemNumber: 2,
      type: 'listening',
      choices: [9, 2, 15, 12],
      initialLevel: 5,
      selectedPoemNumber: 2,
      isCorrect: true,
      responseTimeMs: 3000,
    });
  });

  test('keep the selected custom card set', () => {
    expect(readCustomCardSets(database)).toEqual([
      { id: 1, name: 'Test range', poemNumbers: ALL_POEM_NUMBERS.slice(0, 15) },
    ]);
    expect(readSettings(database, CARD_SET_SELECTION).karuta).toBe('custom-1');
  });

  test('keep the karuta results', () => {
    expect(readKarutaResult(database, 1)).toMatchObject({
      mode: 'solo',
      score: 2050,
      takes: { length: 25 },
    });
  });

  test('keep the best flashcard time', () => {
    expect(readBestFlashcardTimeMs(database, ALL_POEM_NUMBERS.slice(0, 20))).toBe(28_400);
  });

  test('keep the unfinished monk-flip game', () => {
    expect(readMonkFlipGame(database)?.players[1]).toEqual({
      name: 'さくら',
      isComputer: false,
      handCount: 9,
    });
  });

  test('keep the unfinished reading', () => {
    expect(readReciterSession(database)).toMatchObject({ cardIndex: 22, readCount: 23 });
  });
});

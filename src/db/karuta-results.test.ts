import { createRules, createTakes } from '../../dev/sample-karuta';
import { createTestDatabase } from '../../test/test-database';
import { expectAtomicWrites } from '../../test/write-failures';
import { findBestScore, sumMatchRecords } from '../domain/karuta/records';
import { createResult } from '../domain/karuta/result';
import type { GameRules } from '../domain/karuta/rules';
import type { Take } from '../domain/karuta/takes';
import type { Database } from './database';
import { readKarutaRecords, readKarutaResult, writeKarutaResult } from './karuta-results';

const STARTED_AT = new Date('2026-11-18T09:00:00Z');

function writeGame(database: Database, rules: GameRules, ...items: Partial<Take>[]): number {
  return writeKarutaResult(database, createResult(rules, createTakes(items), STARTED_AT));
}

function readBestScore(database: Database, rules: GameRules, beforeResultId?: number) {
  return findBestScore(readKarutaRecords(database, beforeResultId), rules);
}

test('reads a stored game back', async () => {
  const { database } = await createTestDatabase();
  const resultId = writeGame(database, createRules({ opponent: 'cat' }), { poemNumber: 17 });

  expect(readKarutaResult(database, resultId)).toMatchObject({
    mode: 'match',
    opponent: 'cat',
    startedAt: STARTED_AT,
    score: 1,
    takes: [{ poemNumber: 17, responseTimeMs: 1000, fault: false, byOpponent: false }],
  });
});

test('a failure at each write of a game changes nothing', async () => {
  const writeCount = expectAtomicWrites(await createTestDatabase(), (database) =>
    writeGame(database, createRules(), {}),
  );
  expect(writeCount).toBe(1);
});

test.each([
  ['solo', 90],
  ['drill', 1200],
] as const)('the best %s score is that of the fastest game', async (mode, expectedScore) => {
  const { database } = await createTestDatabase();
  const rules = createRules({ mode });
  for (const responseTimeMs of [2500, 1200, 3100]) writeGame(database, rules, { responseTimeMs });

  expect(readBestScore(database, rules)).toBe(expectedScore);
});

test.each([
  ['another mode', createRules({ mode: 'drill' })],
  ['another field size', createRules({ fieldSize: 8 })],
  ['a set of 4 poems, whose field never changes', createRules({}, 4)],
  ['competition rules', { ...createRules(), isCompetition: true }],
  ['another number of cards', { ...createRules(), cardCount: 10 }],
  ['hints', createRules({ hasHints: true })],
])('the best score ignores a game with %s', async (_, rules) => {
  const { database } = await createTestDatabase();
  writeGame(database, rules, {});

  expect(readBestScore(database, createRules())).toBeNull();
});

test('the best score before a game ignores that game', async () => {
  const { database } = await createTestDatabase();
  writeGame(database, createRules(), { responseTimeMs: 3000 });
  const resultId = writeGame(database, createRules(), { responseTimeMs: 0 });

  expect(readBestScore(database, createRules(), resultId)).toBe(70);
});

test('counts wins, losses and draws for each opponent', async () => {
  const { database } = await createTestDatabase();
  const rules = createRules({ opponent: 'cat' });
  writeGame(database, rules, {});
  writeGame(database, { ...rules, fieldSize: 8, hasHints: true }, {});
  writeGame(database, rules, { byOpponent: true });
  writeGame(database, rules, {}, { byOpponent: true });
  writeGame(database, createRules({ opponent: 'fawn' }), {});

  expect(sumMatchRecords(readKarutaRecords(database), 'cat')).toEqual({
    winCount: 2,
    lossCount: 1,
    drawCount: 1,
  });
});

test('does not count a match with 15 poems', async () => {
  const { database } = await createTestDatabase();
  writeGame(database, createRules({ opponent: 'cat' }, 15), {});

  expect(sumMatchRecords(readKarutaRecords(database), 'cat').winCount).toBe(0);
});

import { writeCustomCardSet } from '../../src/db/card-sets';
import type { Database } from '../../src/db/database';
import { writeKarutaResult } from '../../src/db/karuta-results';
import { writeSettings } from '../../src/db/settings';
import { createRange } from '../../src/domain/arrays';
import { createResult } from '../../src/domain/karuta/result';
import { KARUTA_SETTINGS, type GameOptions } from '../../src/domain/karuta/rules';
import { createRules, createTakes } from '../sample-karuta';
import { createSeededRandom } from '../seeded-random';
import type { Scenario } from './scenario';

const FAULT_INDEX = 9;

/** Stores a game with one fault, in which the opponent takes `opponentTakeCount` other cards. */
function writeSampleGame(database: Database, options: Partial<GameOptions>, opponentTakeCount = 0) {
  const rules = createRules(options);
  const random = createSeededRandom(1);
  const takes = createTakes(
    createRange(rules.cardCount).map((index) => ({
      responseTimeMs: Math.round(700 + 3400 * random() ** 2),
      fault: index === FAULT_INDEX,
      // A stride that is coprime to the 20 cards scatters them, starting with the fault.
      byOpponent:
        rules.mode === 'match' && ((index + 20 - FAULT_INDEX) * 7) % 20 <= opponentTakeCount,
    })),
  );
  writeKarutaResult(database, createResult(rules, takes, new Date('2026-11-17T09:00:00')));
}

function selectPoems(poemNumbers: number[]): Scenario {
  return ({ database }) =>
    writeCustomCardSet(database, { name: 'My cards', poemNumbers }, ['karuta']);
}

export const karutaScenarios = {
  /** Results 1 to 5: a solo game, a drill, and a won, a lost and a drawn match. */
  karutaResults({ database }) {
    writeSampleGame(database, { mode: 'solo' });
    writeSampleGame(database, { mode: 'drill' });
    writeSampleGame(database, { opponent: 'cat' }, 6);
    writeSampleGame(database, { opponent: 'cat' }, 11);
    writeKarutaResult(
      database,
      createResult(
        createRules({ opponent: 'fawn' }, 2),
        createTakes([{}, { byOpponent: true }]),
        new Date('2026-11-17T10:00:00'),
      ),
    );
  },
  eightCardField: ({ database }) => writeSettings(database, KARUTA_SETTINGS, { fieldSize: 8 }),
  fourCardField: ({ database }) => writeSettings(database, KARUTA_SETTINGS, { fieldSize: 4 }),
  karutaHints: ({ database }) => writeSettings(database, KARUTA_SETTINGS, { hasHints: true }),
  competitionRules: ({ database }) =>
    writeSettings(database, KARUTA_SETTINGS, { isCompetition: true }),
  onePoemCardSet: selectPoems([17]),
  threePoemCardSet: selectPoems([1, 8, 17]),
  /** うらみわび and うかりける, the two poems that start with う. Both need the purchase. */
  similarPoemsCardSet: selectPoems([65, 74]),
} satisfies Record<string, Scenario>;

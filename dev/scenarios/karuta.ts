import type { Database } from '../../src/db/database';
import { writeKarutaResult } from '../../src/db/karuta-results';
import { writeSettings } from '../../src/db/settings';
import { createRange } from '../../src/domain/arrays';
import { createResult } from '../../src/domain/karuta/result';
import { KARUTA_SETTINGS, type GameOptions } from '../../src/domain/karuta/rules';
import { createRules, createTakes } from '../sample-karuta';
import { createSeededRandom } from '../seeded-random';
import { createCustomCardSetScenario } from './card-set';
import type { Scenario } from './scenario';

const FAULT_INDEX = 9;
/** The cards that the opponent gets. */
const WON_MATCH_OPPONENT_INDEXES = [1, 4, 7, FAULT_INDEX, 12, 15, 18];
const LOST_MATCH_OPPONENT_INDEXES = [1, 2, 4, 7, FAULT_INDEX, 10, 12, 13, 15, 16, 18, 19];

/** Stores a game with one fault, in which the opponent gets the cards at `opponentIndexes`. */
function writeSampleGame(
  database: Database,
  options: Partial<GameOptions>,
  opponentIndexes: number[] = [],
) {
  const rules = createRules(options);
  const random = createSeededRandom(1);
  const takes = createTakes(
    createRange(rules.cardCount).map((index) => ({
      responseTimeMs: Math.round(700 + 3400 * random() ** 2),
      fault: index === FAULT_INDEX,
      byOpponent: opponentIndexes.includes(index),
    })),
  );
  writeKarutaResult(database, createResult(rules, takes, new Date('2026-11-17T09:00:00')));
}

export const karutaScenarios = {
  /** Results 1 to 5: a solo game, a drill, and a won, a lost and a drawn match. */
  karutaResults({ database }) {
    writeSampleGame(database, { mode: 'solo' });
    writeSampleGame(database, { mode: 'drill' });
    writeSampleGame(database, { opponent: 'cat' }, WON_MATCH_OPPONENT_INDEXES);
    writeSampleGame(database, { opponent: 'cat' }, LOST_MATCH_OPPONENT_INDEXES);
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
  onePoemCardSet: createCustomCardSetScenario([17], 'My cards'),
  threePoemCardSet: createCustomCardSetScenario([1, 8, 17], 'My cards'),
  /** うらみわび and うかりける, the two poems that start with う. Both need the purchase. */
  similarPoemsCardSet: createCustomCardSetScenario([65, 74], 'My cards'),
} satisfies Record<string, Scenario>;

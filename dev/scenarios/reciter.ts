import { replaceReciterSession } from '../../src/db/reciter-sessions';
import { ALL_POEM_NUMBERS } from '../../src/domain/poem';
import { RECITER_OPTIONS } from '../../src/domain/reciter/options';
import type { NewReciterSession } from '../../src/domain/reciter/session';
import { createCardSetSelectionScenario } from './card-set';
import type { Scenario } from './scenario';

/** Starts with poems 43, 80 and 17. Card 23 is poem 57, and card 24 is poem 94. */
const SAMPLE_ORDER = ALL_POEM_NUMBERS.map((cardNumber) => ((cardNumber * 37 + 5) % 100) + 1);
const DEFAULT_OPTIONS = RECITER_OPTIONS.schema.parse({});

/** Stores a session that started today and is paused at `cardNumber`. */
export function createReciterScenario(
  cardNumber: number,
  fields: Partial<NewReciterSession> = {},
): Scenario {
  return ({ database, today }) =>
    replaceReciterSession(database, {
      startDate: today,
      poemNumbers: SAMPLE_ORDER,
      cardIndex: cardNumber - 1,
      readCount: cardNumber,
      options: DEFAULT_OPTIONS,
      state: 'paused',
      ...fields,
    });
}

export const reciterScenarios = {
  reciterAtCard4: createReciterScenario(4),
  reciterAtCard23: createReciterScenario(23),
  /** Poem 76 has the longest author name. */
  reciterCompetition: createReciterScenario(10, {
    options: { ...DEFAULT_OPTIONS, readingOrder: 'competition', autoAdvanceSeconds: 0 },
    cardIndex: 10,
  }),
  reciterFinished: createReciterScenario(100, { state: 'finished' }),
  reciterDeletedSet: createCardSetSelectionScenario('custom-999'),
} satisfies Record<string, Scenario>;

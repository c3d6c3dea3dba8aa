import { dealCards, removeCard, type Deal } from './deal';
import { chooseReading, isDeadReading } from './reading';
import type { GameEnvironment, Outcome, Reading } from './reading';
import { MIN_POEM_COUNT, type GameRules } from './rules';
import { countPlayedCards, type Take } from './takes';

export interface Game {
  rules: GameRules;
  deal: Deal;
  reading: Reading;
  readPoemNumbers: readonly number[];
  takes: readonly Take[];
  /** The outcome of the latest reading that has ended. */
  lastOutcome: Outcome | null;
}

export function createGame(
  rules: GameRules,
  poemNumbers: readonly number[],
  environment: GameEnvironment,
): Game {
  if (poemNumbers.length < MIN_POEM_COUNT) {
    throw new RangeError(
      `poemNumbers must hold at least ${MIN_POEM_COUNT} poems, received ${poemNumbers.length}`,
    );
  }
  const deal = dealCards(rules, poemNumbers, environment.random);
  const reading = chooseReading(rules, deal, [], environment);
  return { rules, deal, reading, readPoemNumbers: [], takes: [], lastOutcome: null };
}

/** Scores the current reading. Its card stays on the field until `advanceGame`. */
export function recordOutcome(game: Game, outcome: Outcome): Game {
  const { kind, reading, responseTimeMs } = outcome;
  const isDeadCard = isDeadReading(reading);
  const take: Take = {
    poemNumber: reading.poemNumber,
    responseTimeMs,
    fault: kind === 'fault',
    byOpponent: game.rules.mode === 'match' && kind !== 'take' && !isDeadCard,
    isDeadCard,
  };
  return {
    ...game,
    readPoemNumbers: [...game.readPoemNumbers, reading.poemNumber],
    takes: kind === 'pass' ? game.takes : [...game.takes, take],
    lastOutcome: outcome,
  };
}

export function isGameOver({ rules, takes }: Game): boolean {
  return countPlayedCards(takes) === rules.cardCount;
}

/** Replaces the card that was read, and chooses the next reading. */
export function advanceGame(game: Game, environment: GameEnvironment): Game {
  const deal = removeCard(game.deal, game.reading.poemNumber, environment.random);
  const reading = chooseReading(game.rules, deal, game.readPoemNumbers, environment);
  return { ...game, deal, reading };
}

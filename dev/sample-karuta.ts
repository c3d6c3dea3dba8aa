import { FREE_POEM_COUNT } from '../src/domain/locks';
import { resolveRules, type GameOptions, type GameRules } from '../src/domain/karuta/rules';
import type { Take } from '../src/domain/karuta/takes';

export function createRules(
  options: Partial<GameOptions> = {},
  poemCount = FREE_POEM_COUNT,
): GameRules {
  const mode = options.opponent ? 'match' : 'solo';
  return resolveRules(
    { mode, opponent: null, fieldSize: 4, isCompetition: false, hasHints: false, ...options },
    poemCount,
  );
}

/** Unless an item says otherwise, it is the player's take of the next free poem after 1 s. */
export function createTakes(items: Partial<Take>[]): Take[] {
  return items.map((values, index) => ({
    poemNumber: (index % FREE_POEM_COUNT) + 1,
    responseTimeMs: 1000,
    fault: false,
    byOpponent: false,
    isDeadCard: false,
    ...values,
  }));
}

import type { MonkFlipGame } from '../domain/monk-flip/game';
import type { Database } from './database';
import { monkFlipGamesTable } from './schema/monk-flip-games';

export function readMonkFlipGame(database: Database): (MonkFlipGame & { id: number }) | null {
  return database.select().from(monkFlipGamesTable).get() ?? null;
}

export function readUnfinishedMonkFlipGame(database: Database): MonkFlipGame | null {
  const game = readMonkFlipGame(database);
  return game?.state === 'playing' ? game : null;
}

export function replaceMonkFlipGame(database: Database, game: MonkFlipGame): void {
  database.delete(monkFlipGamesTable).run();
  database.insert(monkFlipGamesTable).values(game).run();
}

/** Stores the fields that a flip changes. */
export function updateMonkFlipGame(database: Database, game: MonkFlipGame): void {
  const { players, pileCount, deck, currentPlayerIndex, state, lastFlip } = game;
  database
    .update(monkFlipGamesTable)
    .set({ players, pileCount, deck, currentPlayerIndex, state, lastFlip })
    .run();
}

import type { Player } from './game';

export interface Rank {
  rank: number;
  isTied: boolean;
}

/** Sorts by `handCount`. Tied players share a rank (1, 1, 3) and keep their turn order. */
export function rankPlayers<Entry extends Pick<Player, 'handCount'>>(
  players: readonly Entry[],
): (Entry & Rank)[] {
  return players
    .map((player) => ({
      ...player,
      rank: 1 + players.filter(({ handCount }) => handCount > player.handCount).length,
      isTied: players.filter(({ handCount }) => handCount === player.handCount).length > 1,
    }))
    .sort((first, second) => first.rank - second.rank);
}

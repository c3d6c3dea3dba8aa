import type { TFunction } from 'i18next';

import { getItemAt } from '../../domain/arrays';
import type { Player } from '../../domain/monk-flip/game';

/** In turn order, which starts after the one person. */
export const COMPUTER_IDS = ['fawn', 'cat', 'rabbit', 'sarumaru', 'akahito'] as const;

export type ComputerId = (typeof COMPUTER_IDS)[number];

/** How a player is presented, which no flip changes. */
export interface PlayerProfile {
  playerIndex: number;
  name: string;
  computerId: ComputerId | null;
}

export function createPlayerProfile(
  player: Player,
  playerIndex: number,
  t: TFunction<'monkFlip'>,
): PlayerProfile {
  if (player.isComputer) {
    const computerId = getItemAt(COMPUTER_IDS, playerIndex - 1);
    return { playerIndex, computerId, name: t(`computerNames.${computerId}`) };
  }
  const name = player.name || t('defaultName', { playerNumber: playerIndex + 1 });
  return { playerIndex, computerId: null, name };
}

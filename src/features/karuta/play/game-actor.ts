import { createActorContext } from '@xstate/react';
import type { SnapshotFrom } from 'xstate';

import { gameMachine } from '../../../domain/karuta/game-machine';
import type { Outcome } from '../../../domain/karuta/reading';

export type GameSnapshot = SnapshotFrom<typeof gameMachine>;

export const {
  Provider: GameProvider,
  useActorRef: useGameActor,
  useSelector: useGameSelector,
} = createActorContext(gameMachine);

export function useGameRules() {
  return useGameSelector(({ context }) => context.game.rules);
}

/** False while the game is paused, and once it is over. */
export function useIsGameActive(): boolean {
  return useGameSelector((snapshot) => snapshot.hasTag('active'));
}

export function useTakes() {
  return useGameSelector(({ context }) => context.game.takes);
}

/** Returns the outcome of the current reading, from when it is scored until the next is dealt. */
export function useScoredOutcome(): Outcome | null {
  return useGameSelector(({ context: { game } }) =>
    game.lastOutcome?.reading === game.reading ? game.lastOutcome : null,
  );
}

/** The feedback form names its poem, so it gets the last one that ended, never the one in play. */
export function useReportablePoemNumber(): number | null {
  return useGameSelector(({ context }) => context.game.lastOutcome?.reading.poemNumber ?? null);
}

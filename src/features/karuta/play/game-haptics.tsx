import { useEffect } from 'react';

import { useServices } from '../../../services/services';
import { useGameSelector } from './game-actor';

const HAPTIC_EFFECTS = { take: 'medium', fault: 'warning', opponentTake: 'light' } as const;

export function GameHaptics() {
  const { haptics } = useServices();
  const outcome = useGameSelector(({ context }) => context.outcome);
  useEffect(() => {
    if (outcome && outcome.kind !== 'pass') haptics.playEffect(HAPTIC_EFFECTS[outcome.kind]);
  }, [haptics, outcome]);
  return null;
}

import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { isOpponentLocked } from '../../domain/locks';
import { useEntitlement } from '../../hooks/use-entitlement';
import { NotFoundScreen } from '../../ui/screen/not-found-screen';
import { useGameRequest, type GameRequest } from './routes';

/** Renders `children` only when the route's parameters name a game that the user may play. */
export function GameRequestGuard({ children }: { children: (request: GameRequest) => ReactNode }) {
  const request = useGameRequest();
  const { isUnlocked } = useEntitlement();

  if (!request) return <NotFoundScreen />;
  if (request.opponent && isOpponentLocked(request.opponent, isUnlocked)) {
    return <Redirect href="/unlock" />;
  }
  return children(request);
}

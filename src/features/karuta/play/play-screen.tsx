import { Redirect, Stack } from 'expo-router';
import { useState } from 'react';

import { getClipDurationMs, getDecidingTimeMs } from '../../../content/clip-timing';
import { POEMS } from '../../../content/poems';
import { createGame } from '../../../domain/karuta/game';
import type { GameInput } from '../../../domain/karuta/game-machine';
import { createReadingPlayer } from '../../../domain/karuta/reading-player';
import { MIN_POEM_COUNT, resolveRules } from '../../../domain/karuta/rules';
import { removeLockedPoems } from '../../../domain/locks';
import { useSelectedCardSet } from '../../../hooks/use-card-sets';
import { useEntitlement } from '../../../hooks/use-entitlement';
import { useSettings } from '../../../hooks/use-settings';
import { useServices } from '../../../services/services';
import { DeferredContent } from '../../../ui/layout/deferred-content';
import { GameRequestGuard } from '../game-request-guard';
import { getGamePath, type GameRequest } from '../routes';
import { useGameOptions } from '../use-game-options';
import { Board } from './board';
import { GameProvider } from './game-actor';
import { GameAnnouncer } from './game-announcer';
import { GameHaptics } from './game-haptics';
import { GameSheet } from './game-sheet';
import { GameWakeLock } from './game-wake-lock';

/** A sweep across the cards would otherwise start the back gesture of iOS. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface GameSessionProps {
  request: GameRequest;
  poemNumbers: readonly number[];
}

/** Deals once, so that neither a resize nor a changed setting affects a running game. */
function GameSession({ request, poemNumbers }: GameSessionProps) {
  const { audio, clock, random } = useServices();
  const [{ isVoiceEnabled }] = useSettings();
  const options = useGameOptions();

  const [input] = useState((): GameInput => {
    const environment = { poems: POEMS, random, getDecidingTimeMs, getClipDurationMs };
    const rules = resolveRules({ ...request, ...options }, poemNumbers.length);
    return {
      environment,
      game: createGame(rules, poemNumbers, environment),
      player: createReadingPlayer({ audio, getMonotonicMs: clock.getMonotonicMs, isVoiceEnabled }),
      startedAt: clock.getCurrentTime(),
    };
  });

  return (
    <GameProvider options={{ input }}>
      <Board />
      {/* The screen options and the sheet's removal guard each render the navigator again. */}
      <DeferredContent>
        <Stack.Screen options={SCREEN_OPTIONS} />
        <GameAnnouncer />
        <GameHaptics />
        <GameWakeLock />
        <GameSheet request={request} />
      </DeferredContent>
    </GameProvider>
  );
}

function RequestedGame({ request }: { request: GameRequest }) {
  const { isUnlocked } = useEntitlement();
  const { cardSet } = useSelectedCardSet('karuta');

  const poemNumbers = removeLockedPoems(request.poemNumbers ?? cardSet.poemNumbers, isUnlocked);
  if (poemNumbers.length < MIN_POEM_COUNT) return <Redirect href={getGamePath('setup', request)} />;
  return <GameSession request={request} poemNumbers={poemNumbers} />;
}

export function KarutaPlayScreen() {
  return <GameRequestGuard>{(request) => <RequestedGame request={request} />}</GameRequestGuard>;
}

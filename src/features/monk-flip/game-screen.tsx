import { useActorRef, useSelector } from '@xstate/react';
import { Redirect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { getPoem } from '../../content/poems';
import { readMonkFlipGame, updateMonkFlipGame } from '../../db/monk-flip-games';
import { getPileCountChange } from '../../domain/monk-flip/flip';
import type { MonkFlipGame } from '../../domain/monk-flip/game';
import { isDeckEnabled, turnMachine } from '../../domain/monk-flip/turn-machine';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIsScreenActive } from '../../hooks/use-is-screen-active';
import { ScreenAwake } from '../../hooks/use-screen-awake';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';
import { durationsMs } from '../../ui/theme';
import { PauseSheet } from './play/pause-sheet';
import { PlayScreen } from './play/play-screen';
import { RankingScreen } from './ranking/ranking-screen';

function GameSession({ storedGame }: { storedGame: MonkFlipGame }) {
  const { haptics } = useServices();
  const runTransaction = useTransaction();

  function saveGame(game: MonkFlipGame, onCommit: () => void) {
    runTransaction(
      (database) => updateMonkFlipGame(database, game),
      () => {
        const isLoss = game.lastFlip !== null && getPileCountChange(game.lastFlip) > 0;
        haptics.playEffect(isLoss ? 'heavy' : 'light');
        onCommit();
      },
    );
  }

  const actor = useActorRef(turnMachine, {
    input: { game: storedGame, flipDurationMs: durationsMs.flip, getPoem, saveGame },
  });
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const isRunning = useIsScreenActive() && !isPauseSheetOpen;

  useEffect(() => {
    actor.send(isRunning ? { type: 'resume', game: storedGame } : { type: 'pause' });
  }, [actor, isRunning, storedGame]);

  // A tap renders only the turning card. The rest of the screen changes once that is face up.
  const game = useSelector(actor, ({ context }) => context.revealedGame);
  const canPressDeck = useSelector(actor, isDeckEnabled);
  const isRanking = useSelector(actor, (snapshot) => snapshot.matches('ranking'));
  const deckEventType = game.state === 'finished' ? 'showRanking' : 'flip';
  const sendDeckEvent = useCallback(
    () => actor.send({ type: deckEventType }),
    [actor, deckEventType],
  );
  const openPauseSheet = useCallback(() => setIsPauseSheetOpen(true), []);

  if (isRanking) return <RankingScreen game={game} />;
  return (
    <>
      <PlayScreen
        actor={actor}
        game={game}
        isDeckEnabled={canPressDeck}
        onDeckPress={sendDeckEvent}
        onPause={openPauseSheet}
      />
      {isRunning && <ScreenAwake />}
      {isPauseSheetOpen && (
        <PauseSheet
          poemNumber={game.lastFlip?.poemNumber ?? null}
          onResume={() => setIsPauseSheetOpen(false)}
        />
      )}
    </>
  );
}

export function MonkFlipGameScreen() {
  const storedGame = useDatabaseQuery(readMonkFlipGame);
  if (!storedGame) return <Redirect href="/monk-flip" />;
  return <GameSession key={storedGame.id} storedGame={storedGame} />;
}

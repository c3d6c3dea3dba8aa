import { useMachine } from '@xstate/react';
import { Redirect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { getPoem } from '../../content/poems';
import { readMonkFlipGame, updateMonkFlipGame } from '../../db/monk-flip-games';
import { getPileCountChange } from '../../domain/monk-flip/flip';
import { isComputerTurn, type MonkFlipGame } from '../../domain/monk-flip/game';
import { turnMachine } from '../../domain/monk-flip/turn-machine';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIsScreenActive } from '../../hooks/use-is-screen-active';
import { ScreenAwake } from '../../hooks/use-screen-awake';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';
import { durationsMs } from '../../ui/theme';
import { PauseSheet } from './play/pause-sheet';
import { PlayScreen } from './play/play-screen';
import { useDelayedValue } from './play/use-delayed-value';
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

  const [snapshot, send, actor] = useMachine(turnMachine, {
    input: { game: storedGame, getPoem, saveGame },
  });
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const isRunning = useIsScreenActive() && !isPauseSheetOpen;

  useEffect(() => {
    send(isRunning ? { type: 'resume', game: storedGame } : { type: 'pause' });
  }, [isRunning, send, storedGame]);

  const { game } = snapshot.context;
  // A tap renders only the turning card. The rest of the screen changes once that is face up.
  const revealedGame = useDelayedValue(game, durationsMs.flip);
  const deckEventType = revealedGame.state === 'finished' ? 'showRanking' : 'flip';
  const sendDeckEvent = useCallback(() => send({ type: deckEventType }), [deckEventType, send]);
  const openPauseSheet = useCallback(() => setIsPauseSheetOpen(true), []);

  if (snapshot.matches('ranking')) return <RankingScreen game={game} />;
  return (
    <>
      <PlayScreen
        actor={actor}
        game={revealedGame}
        isDeckEnabled={!isComputerTurn(revealedGame) || snapshot.matches({ playing: 'saving' })}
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

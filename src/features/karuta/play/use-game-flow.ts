import { router, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { writeKarutaResult } from '../../../db/karuta-results';
import { writeSettings } from '../../../db/settings';
import { createResult } from '../../../domain/karuta/result';
import { KARUTA_SETTINGS } from '../../../domain/karuta/rules';
import { useIsScreenActive } from '../../../hooks/use-is-screen-active';
import { useSettingsSection } from '../../../hooks/use-settings';
import { useTransaction } from '../../../hooks/use-transaction';
import { getResultsPath, type GameRequest } from '../routes';
import { useGameActor, useGameRules, useIsGameActive } from './game-actor';

/** Every step but `playing` holds the game paused. */
type FlowStep = 'deadCardGuide' | 'playing' | 'confirmingQuit' | 'unsaved' | 'leaving';

/** Connects the game to what surrounds it: interruptions, leaving the screen, and saving. */
export function useGameFlow(request: GameRequest) {
  const actor = useGameActor();
  const runTransaction = useTransaction();
  const { isCompetition } = useGameRules();
  const [{ hasSeenDeadCardGuide }] = useSettingsSection(KARUTA_SETTINGS);
  const [step, setStep] = useState<FlowStep>(
    isCompetition && !hasSeenDeadCardGuide ? 'deadCardGuide' : 'playing',
  );
  const isActive = useIsGameActive();
  const mustPause = !useIsScreenActive() || step !== 'playing';
  const allowRemoval = usePreventRemove(step !== 'leaving', () => setStep('confirmingQuit'));

  function disableRemovalGuard(): void {
    setStep('leaving');
    allowRemoval();
  }

  function saveResult(): void {
    const { game, startedAt } = actor.getSnapshot().context;
    setStep('unsaved');
    runTransaction(
      (database) => writeKarutaResult(database, createResult(game.rules, game.takes, startedAt)),
      (resultId) => {
        disableRemovalGuard();
        router.replace(getResultsPath(resultId, request.poemNumbers));
      },
    );
  }

  function resumeGame(): void {
    actor.send({ type: 'resume' });
  }

  function cancelQuit(): void {
    setStep(actor.getSnapshot().matches('finished') ? 'unsaved' : 'playing');
  }

  function closeGuide(): void {
    setStep('playing');
    runTransaction(
      (database) => writeSettings(database, KARUTA_SETTINGS, { hasSeenDeadCardGuide: true }),
      resumeGame,
    );
  }

  function quitGame(): void {
    disableRemovalGuard();
    router.dismissTo('/karuta');
  }

  useEffect(() => {
    if (isActive && mustPause) actor.send({ type: 'pause' });
  }, [actor, isActive, mustPause]);

  const handleFinish = useEffectEvent(saveResult);
  useEffect(() => {
    const subscription = actor.subscribe((snapshot) => {
      if (snapshot.matches('finished')) handleFinish();
    });
    return subscription.unsubscribe;
  }, [actor]);

  return {
    step,
    resumeGame,
    closeGuide,
    saveResult,
    quitGame,
    cancelQuit,
    requestQuit: () => setStep('confirmingQuit'),
  };
}

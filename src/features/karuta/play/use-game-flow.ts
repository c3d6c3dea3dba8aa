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
import { useGameActor, useGameRules, useGameSelector } from './game-actor';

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
  const isRunning = useGameSelector((snapshot) => snapshot.matches('running'));
  const mustPause = !useIsScreenActive() || step !== 'playing';
  const allowRemoval = usePreventRemove(step !== 'leaving', () => setStep('confirmingQuit'));

  function prepareToLeave(): void {
    setStep('leaving');
    allowRemoval();
  }

  function saveResult(): void {
    const { game, startedAt } = actor.getSnapshot().context;
    setStep('unsaved');
    runTransaction(
      (database) => writeKarutaResult(database, createResult(game.rules, game.takes, startedAt)),
      (resultId) => {
        prepareToLeave();
        router.replace(getResultsPath(resultId, request.poemNumbers));
      },
    );
  }

  function resumeGame(): void {
    if (actor.getSnapshot().matches('finished')) return setStep('unsaved');
    setStep('playing');
    actor.send({ type: 'resume' });
  }

  function closeGuide(): void {
    setStep('playing');
    runTransaction(
      (database) => writeSettings(database, KARUTA_SETTINGS, { hasSeenDeadCardGuide: true }),
      resumeGame,
    );
  }

  function quitGame(): void {
    prepareToLeave();
    router.dismissTo('/karuta');
  }

  useEffect(() => {
    if (isRunning && mustPause) actor.send({ type: 'pause' });
  }, [actor, isRunning, mustPause]);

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
    requestQuit: () => setStep('confirmingQuit'),
  };
}

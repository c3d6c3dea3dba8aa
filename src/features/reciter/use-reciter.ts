import { shallowEqual, useActorRef } from '@xstate/react';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { updateReciterSession } from '../../db/reciter-sessions';
import { toCalendarDate } from '../../domain/calendar-date';
import {
  reciterMachine,
  toStoredSession,
  type ReciterActor,
} from '../../domain/reciter/reciter-machine';
import type { ReciterSession } from '../../domain/reciter/session';
import { subscribeToAppState } from '../../hooks/subscribe-to-app-state';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';

/** Each write, a retried one included, stores the whole current session. */
function useSessionStorage(actor: ReciterActor): void {
  const runTransaction = useTransaction();
  useEffect(() => {
    let session = toStoredSession(actor.getSnapshot());
    const subscription = actor.subscribe((snapshot) => {
      const nextSession = toStoredSession(snapshot);
      if (shallowEqual(session, nextSession)) return;
      session = nextSession;
      runTransaction((database) => updateReciterSession(database, session));
    });
    return () => subscription.unsubscribe();
  }, [actor, runTransaction]);
}

/** Pauses while another route covers the screen, and plays once for each `autoplay` parameter. */
function useRoutePlayback(actor: ReciterActor): void {
  const isFocused = useIsFocused();
  const { autoplay } = useLocalSearchParams();
  useEffect(() => {
    if (!isFocused) {
      actor.send({ type: 'pause' });
    } else if (autoplay === 'true') {
      actor.send({ type: 'play' });
      router.setParams({ autoplay: undefined });
    }
  }, [actor, autoplay, isFocused]);
}

/** Runs `session` until the calling screen unmounts. */
export function useReciter(session: ReciterSession): ReciterActor {
  const { t } = useTranslation('reciter');
  const { audio, clock } = useServices();
  const actor = useActorRef(reciterMachine, {
    input: {
      session,
      audio,
      getToday: () => toCalendarDate(clock.getCurrentTime()),
      lockScreenTitle: t('play.lockScreenTitle'),
    },
  });
  useSessionStorage(actor);
  useRoutePlayback(actor);

  // With the screen off, timers stop and track events can be lost.
  useEffect(() => subscribeToAppState(() => actor.send({ type: 'synchronize' })), [actor]);

  return actor;
}

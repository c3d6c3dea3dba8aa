import { useSelector } from '@xstate/react';
import { Redirect } from 'expo-router';

import { readReciterSession } from '../../db/reciter-sessions';
import type { ReciterSession } from '../../domain/reciter/session';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { FinishedView } from './finished-view';
import { ReadingView } from './reading-view';
import { useReciter } from './use-reciter';

function SessionPlayer({ session }: { session: ReciterSession }) {
  const actor = useReciter(session);
  // The stored session is still unfinished when the final write has failed.
  const isFinished = useSelector(actor, (snapshot) => snapshot.matches('finished'));
  return isFinished ? <FinishedView session={session} /> : <ReadingView actor={actor} />;
}

/** Only plays the stored session, so that no link to it can bypass the daily limit. */
export function ReciterPlayScreen() {
  const session = useDatabaseQuery(readReciterSession);
  if (!session) return <Redirect href="/reciter" />;
  if (session.state === 'finished') return <FinishedView session={session} />;
  return <SessionPlayer key={session.id} session={session} />;
}

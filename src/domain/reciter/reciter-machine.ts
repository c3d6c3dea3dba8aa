import { and, assign, forwardTo, setup, type ActorRefFrom, type SnapshotFrom } from 'xstate';

import type { CalendarDate } from '../calendar-date';
import type { Clip } from '../clip';
import type { AudioService, Playback, PlaybackStatus } from '../playback';
import { buildPlaylist, toCuePosition } from './cues';
import type { ReciterOptions } from './options';
import { playlistActor, type PlaybackReport } from './playlist-actor';
import {
  applyOptions,
  canLeaveCard,
  isLastCard,
  moveToCard,
  moveToPosition,
  moveToResumePosition,
  openReading,
  type ReciterProgress,
} from './reading';
import type { ReciterSession } from './session';

interface ReciterDependencies {
  audio: AudioService;
  getToday: () => CalendarDate;
  lockScreenTitle: string;
}

interface ReciterContext extends ReciterDependencies, ReciterProgress {
  /** The latest playlist, which starts at `firstCueIndex`. */
  clips: readonly Clip[];
  firstCueIndex: number;
  /** Null until the playback of `clips` has sent a report. */
  playback: Playback | null;
}

type ReciterEvent =
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'repeat' }
  | { type: 'next' }
  | { type: 'previous' }
  | { type: 'synchronize' }
  | { type: 'changeOptions'; changes: Partial<ReciterOptions> }
  | PlaybackReport;

function applyReport(context: ReciterContext, { playback, status, position }: PlaybackReport) {
  const clipIndex = status === 'finished' ? context.clips.length : position.clipIndex;
  const reading = moveToPosition(context, toCuePosition(context.firstCueIndex, clipIndex));
  const hasPlayed = status === 'playing' || clipIndex > 0 || position.timeMs > 0;
  const startDate = reading.session.startDate ?? (hasPlayed ? context.getToday() : null);
  return { ...reading, session: { ...reading.session, startDate }, playback };
}

function createStatusGuard(status: PlaybackStatus) {
  return { type: 'hasStatus', params: { status } } as const;
}

export const reciterMachine = setup({
  types: {
    input: {} as ReciterDependencies & { session: ReciterSession },
    context: {} as ReciterContext,
    events: {} as ReciterEvent,
  },
  actors: { playlistActor },
  guards: {
    hasStatus: ({ event }, { status }: { status: PlaybackStatus }) =>
      event.type === 'playbackChanged' && event.status === status,
    hasPreviousCard: ({ context }) => context.session.cardIndex > 0,
    canLeaveCard: ({ context }) => canLeaveCard(context),
    isLastCard: ({ context }) => isLastCard(context),
  },
  actions: {
    moveByCards: assign(({ context }, { offset }: { offset: number }) =>
      moveToCard(context, context.session.cardIndex + offset),
    ),
    preparePlaylist: assign(({ context }) => {
      const reading = moveToResumePosition(context);
      const firstCueIndex = reading.position.cueIndex;
      const clips = buildPlaylist(reading.cues, firstCueIndex);
      return { ...reading, clips, firstCueIndex, playback: null };
    }),
    applyReport: assign(({ context, event }) =>
      event.type === 'playbackChanged' ? applyReport(context, event) : {},
    ),
  },
}).createMachine({
  context: ({ input }) => ({
    ...input,
    ...openReading(input.session),
    clips: [],
    firstCueIndex: 0,
    playback: null,
  }),
  initial: 'open',
  states: {
    open: {
      initial: 'stopped',
      on: {
        play: '.starting',
        repeat: { target: '.starting', actions: { type: 'moveByCards', params: { offset: 0 } } },
        previous: {
          guard: 'hasPreviousCard',
          target: '.starting',
          actions: { type: 'moveByCards', params: { offset: -1 } },
        },
        next: [
          { guard: and(['canLeaveCard', 'isLastCard']), target: 'finished' },
          {
            guard: 'canLeaveCard',
            target: '.starting',
            actions: { type: 'moveByCards', params: { offset: 1 } },
          },
        ],
        changeOptions: {
          target: '.stopped',
          actions: assign(({ context, event }) => applyOptions(context, event.changes)),
        },
      },
      states: {
        stopped: {},
        waiting: { always: { guard: 'isLastCard', target: '#finished' } },
        failed: {},
        // A playlist has up to 606 tracks and is built synchronously, so the screen updates first.
        starting: { entry: 'preparePlaylist', after: { 0: 'loaded' }, on: { pause: 'stopped' } },
        // A paused playlist stays loaded, so that the lock screen can resume it.
        loaded: {
          invoke: { id: 'playlist', src: 'playlistActor', input: ({ context }) => context },
          initial: 'reading',
          states: { reading: { on: { play: {} } }, paused: {} },
          on: {
            pause: { actions: forwardTo('playlist') },
            synchronize: { actions: forwardTo('playlist') },
            playbackChanged: [
              { guard: createStatusGuard('finished'), target: 'waiting', actions: 'applyReport' },
              { guard: createStatusGuard('stopped'), target: 'stopped', actions: 'applyReport' },
              { guard: createStatusGuard('failed'), target: 'failed', actions: 'applyReport' },
              { guard: createStatusGuard('paused'), target: '.paused', actions: 'applyReport' },
              { target: '.reading', actions: 'applyReport' },
            ],
          },
        },
      },
    },
    finished: { id: 'finished' },
  },
});

export type ReciterActor = ActorRefFrom<typeof reciterMachine>;
type ReciterSnapshot = SnapshotFrom<typeof reciterMachine>;

/** `waiting` is the stop after a card while auto-advance is off. */
export function getReciterStatus(snapshot: ReciterSnapshot) {
  if (snapshot.matches('finished')) return 'finished';
  if (snapshot.matches({ open: 'starting' })) return 'reading';
  if (snapshot.matches({ open: { loaded: 'reading' } })) return 'reading';
  if (snapshot.matches({ open: 'waiting' })) return 'waiting';
  return snapshot.matches({ open: 'failed' }) ? 'failed' : 'paused';
}

export type ReciterStatus = ReturnType<typeof getReciterStatus>;

export function toStoredSession(snapshot: ReciterSnapshot): ReciterSession {
  const { session } = snapshot.context;
  if (session.startDate === null) return session;
  const status = getReciterStatus(snapshot);
  return { ...session, state: status === 'reading' || status === 'finished' ? status : 'paused' };
}

import { assign, enqueueActions, fromCallback, setup, type EventObject } from 'xstate';

import { advanceGame, isGameOver, recordOutcome, type Game } from './game';
import { resolveOutcome, type GameEnvironment, type Outcome } from './reading';
import type { ReadingPlayer } from './reading-player';

const COUNTDOWN_SECONDS = 3;
const BRIEF_FEEDBACK_MS = 700;
/** Long enough to read which card was right, or that the deciding syllables have shortened. */
const DETAILED_FEEDBACK_MS = 1700;

export interface GameInput {
  game: Game;
  environment: GameEnvironment;
  player: ReadingPlayer;
  startedAt: Date;
}

interface GameContext extends GameInput {
  countdownSeconds: number;
  /** Null until the current reading ends. */
  outcome: Outcome | null;
  wasReadingPaused: boolean;
}

type GameEvent =
  /** `deliveryDelayMs` is the time from touch-down until this event is sent. */
  | { type: 'touch'; slotIndex: number; deliveryDelayMs: number }
  | { type: 'endReading'; outcome: Outcome }
  | { type: 'pause' }
  | { type: 'resume' };

/** Reports an audio interruption, and the deadline as measured in the audio that has played. */
const readingMonitor = fromCallback<EventObject, GameInput>(({ input, sendBack }) => {
  const { player } = input;
  const { reading } = input.game;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function checkReading(): void {
    clearTimeout(deadlineTimer);
    if (player.isAudioPaused()) return sendBack({ type: 'pause' });
    if (reading.deadlineMs === null) return;
    const elapsedMs = player.getElapsedMs();
    const outcome = resolveOutcome(reading, elapsedMs, null);
    if (outcome) return sendBack({ type: 'endReading', outcome });
    deadlineTimer = setTimeout(checkReading, Math.ceil(reading.deadlineMs - elapsedMs));
  }

  const unsubscribe = player.subscribe(checkReading);
  checkReading();
  return () => {
    clearTimeout(deadlineTimer);
    unsubscribe();
  };
});

/** Stopping a machine runs no exit action, but it does dispose of invoked actors. */
const audioDisposer = fromCallback<EventObject, ReadingPlayer>(({ input: player }) => player.stop);

/** The reading flow of every mode. */
export const gameMachine = setup({
  types: { input: {} as GameInput, context: {} as GameContext, events: {} as GameEvent },
  actors: { readingMonitor, audioDisposer },
  delays: {
    countdownStep: 1000,
    marking: 50,
    feedback: ({ context: { outcome, game } }) =>
      outcome?.kind === 'take' && !game.rules.isCompetition
        ? BRIEF_FEEDBACK_MS
        : DETAILED_FEEDBACK_MS,
    collecting: 250,
    dealing: 900,
  },
  actions: {
    preloadReading: ({ context }) => context.player.preload(context.game.reading.clips),
    playReading: ({ context }) => context.player.play(context.game.reading.clips),
    pauseReading: ({ context }) => context.player.pause(),
    resumeReading: ({ context }) => context.player.resume(),
    stopReading: ({ context }) => context.player.stop(),
    scoreReading: assign({
      game: ({ context: { game, outcome } }) => (outcome ? recordOutcome(game, outcome) : game),
    }),
    dealNextReading: assign(({ context }) => ({
      game: advanceGame(context.game, context.environment),
      outcome: null,
      wasReadingPaused: false,
    })),
  },
}).createMachine({
  id: 'game',
  context: ({ input }) => ({
    ...input,
    countdownSeconds: COUNTDOWN_SECONDS,
    outcome: null,
    wasReadingPaused: false,
  }),
  invoke: { src: 'audioDisposer', input: ({ context }) => context.player },
  initial: 'running',
  states: {
    running: {
      initial: 'countdown',
      on: { pause: 'paused' },
      states: {
        countdown: {
          entry: 'preloadReading',
          after: {
            countdownStep: [
              {
                guard: ({ context }) => context.countdownSeconds > 1,
                actions: assign({
                  countdownSeconds: ({ context }) => context.countdownSeconds - 1,
                }),
                target: 'countdown',
                reenter: true,
              },
              { actions: 'playReading', target: 'reading' },
            ],
          },
        },
        reading: {
          tags: 'audible',
          entry: 'resumeReading',
          invoke: { src: 'readingMonitor', input: ({ context }) => context },
          on: {
            touch: {
              actions: enqueueActions(({ context: { game, player }, event, enqueue }) => {
                const touchTimeMs = player.getElapsedMs() - event.deliveryDelayMs;
                const outcome = resolveOutcome(game.reading, touchTimeMs, event.slotIndex);
                if (outcome) enqueue.raise({ type: 'endReading', outcome });
              }),
            },
            endReading: {
              actions: assign({ outcome: ({ event }) => event.outcome }),
              target: 'marking',
            },
            pause: { actions: assign({ wasReadingPaused: true }), target: '#game.paused' },
          },
        },
        // Scoring and releasing the audio wait, so that the frame after a touch only marks cards.
        marking: {
          tags: 'audible',
          after: { marking: { actions: ['stopReading', 'scoreReading'], target: 'feedback' } },
        },
        feedback: { after: { feedback: 'collecting' } },
        collecting: {
          after: {
            collecting: [
              { guard: ({ context }) => isGameOver(context.game), target: '#game.finished' },
              { actions: 'dealNextReading', target: 'dealing' },
            ],
          },
        },
        dealing: {
          entry: 'preloadReading',
          after: { dealing: { actions: 'playReading', target: 'reading' } },
        },
        history: { type: 'history' },
      },
    },
    paused: { entry: 'pauseReading', on: { resume: 'running.history' } },
    finished: { type: 'final' },
  },
});

import { assign, enqueueActions, fromCallback, setup, type EventObject } from 'xstate';

import { getItemAt } from '../arrays';
import { advanceGame, isGameOver, recordOutcome, type Game } from './game';
import { resolveOutcome, type GameEnvironment, type Outcome } from './reading';
import type { ReadingPlayer } from './reading-player';

const COUNTDOWN_SECONDS = 3;
const COUNTDOWN_STEP_MS = 1000;
const MARKING_MS = 50;
const BRIEF_FEEDBACK_MS = 700;
/** Long enough to read which card was right, or that the deciding syllables have shortened. */
const DETAILED_FEEDBACK_MS = 1700;
/** Must be at least `durationsMs.take` of the theme, or the card's slide is cut short. */
const COLLECTING_MS = 250;
const DEALING_MS = 900;
/** Outlasts a double tap on the resume button, and shows the field before the audio continues. */
export const RESUMING_MS = 1000;
/** A touch made before a deadline can reach JavaScript this long after it. */
const TOUCH_DELIVERY_ALLOWANCE_MS = 50;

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
    const elapsedMs = player.getElapsedMs() - TOUCH_DELIVERY_ALLOWANCE_MS;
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

function getFeedbackDelayMs({ outcome, game: { reading }, environment }: GameContext): number {
  const poem = getItemAt(environment.poems, reading.poemNumber - 1);
  const isShortened = reading.decidingLength < poem.decidingLength;
  return outcome?.kind === 'take' && !isShortened ? BRIEF_FEEDBACK_MS : DETAILED_FEEDBACK_MS;
}

/** The reading flow of every mode. */
export const gameMachine = setup({
  types: { input: {} as GameInput, context: {} as GameContext, events: {} as GameEvent },
  actors: { readingMonitor, audioDisposer },
  delays: {
    countdownStep: COUNTDOWN_STEP_MS,
    marking: MARKING_MS,
    feedback: ({ context }) => getFeedbackDelayMs(context),
    collecting: COLLECTING_MS,
    dealing: DEALING_MS,
    resuming: RESUMING_MS,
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
      tags: 'active',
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
    paused: { entry: 'pauseReading', on: { resume: 'resuming' } },
    resuming: { tags: 'active', on: { pause: 'paused' }, after: { resuming: 'running.history' } },
    finished: { type: 'final' },
  },
});

import { assertEvent, assign, raise, setup, type ActorRefFrom, type SnapshotFrom } from 'xstate';

import { flipCard, type PoemLookup } from './flip';
import { isComputerTurn, type MonkFlipGame } from './game';

export const COMPUTER_DELAY_MS = 1000;
/** Input is ignored for this long after a tap, so that a double tap flips one card. */
export const FLIP_COOLDOWN_MS = 500;
/** Two frames at 60 Hz, so that a tapped card starts to turn without waiting for the write. */
export const FLIP_SAVE_DELAY_MS = 32;

interface TurnInput {
  game: MonkFlipGame;
  /** The time that a card takes to turn over. */
  flipDurationMs: number;
  getPoem: PoemLookup;
  /** Calls `onCommit` once `game` is stored: at once, after a retry, or never. */
  saveGame: (game: MonkFlipGame, onCommit: () => void) => void;
}

interface TurnContext extends TurnInput {
  /** `game` as of the last card that has finished turning over. */
  revealedGame: MonkFlipGame;
}

type TurnEvent =
  | { type: 'flip' }
  | { type: 'flipSaved'; game: MonkFlipGame }
  | { type: 'reveal' }
  | { type: 'pause' }
  | { type: 'resume'; game: MonkFlipGame }
  | { type: 'showRanking' };

export const turnMachine = setup({
  types: { context: {} as TurnContext, input: {} as TurnInput, events: {} as TurnEvent },
  guards: {
    isFinished: ({ context }) => context.game.state === 'finished',
    isComputerTurn: ({ context }) => isComputerTurn(context.game),
  },
  actions: {
    assignGame: assign(({ event }) => {
      assertEvent(event, ['flipSaved', 'resume']);
      return { game: event.game };
    }),
    revealGame: assign({ revealedGame: ({ context }) => context.game }),
    scheduleReveal: raise({ type: 'reveal' }, { delay: ({ context }) => context.flipDurationMs }),
    saveFlip({ context, self }) {
      const game = flipCard(context.game, context.getPoem);
      context.saveGame(game, () => self.send({ type: 'flipSaved', game }));
    },
  },
}).createMachine({
  id: 'monkFlip',
  context: ({ input }) => ({ ...input, revealedGame: input.game }),
  initial: 'starting',
  on: { reveal: { actions: 'revealGame' } },
  states: {
    starting: { always: [{ guard: 'isFinished', target: 'ranking' }, { target: 'playing' }] },
    playing: {
      initial: 'selectingTurn',
      on: {
        pause: 'paused',
        // Another actor on the same stored game has flipped cards in the meantime.
        resume: {
          guard: ({ context, event }) => event.game.deck.length < context.game.deck.length,
          target: '.selectingTurn',
          actions: ['assignGame', 'revealGame'],
        },
      },
      states: {
        selectingTurn: {
          always: [
            { guard: 'isFinished', target: 'showingLastCard' },
            { guard: 'isComputerTurn', target: 'computerTurn' },
            { target: 'humanTurn' },
          ],
        },
        humanTurn: { on: { flip: 'startingFlip' } },
        startingFlip: { after: { [FLIP_SAVE_DELAY_MS]: 'saving' } },
        computerTurn: { after: { [COMPUTER_DELAY_MS]: 'saving' } },
        // A failed write stays here until the user retries. It ignores `pause`, because resuming
        // would restart a computer's timer while that retry is pending.
        saving: {
          entry: 'saveFlip',
          on: {
            flipSaved: {
              target: 'cooldown',
              actions: ['assignGame', 'scheduleReveal'],
            },
            flip: { actions: 'saveFlip' },
            pause: {},
          },
        },
        cooldown: {
          always: { guard: 'isComputerTurn', target: 'computerTurn' },
          after: { [FLIP_COOLDOWN_MS - FLIP_SAVE_DELAY_MS]: 'selectingTurn' },
        },
        showingLastCard: { on: { showRanking: '#monkFlip.ranking' } },
      },
    },
    paused: {
      on: { resume: { target: 'playing', actions: ['assignGame', 'revealGame'] } },
    },
    ranking: {},
  },
});

export type TurnActor = ActorRefFrom<typeof turnMachine>;
type TurnSnapshot = SnapshotFrom<typeof turnMachine>;

/** Returns the top face-up card, which may still be turning over, or null before the first flip. */
export function getFaceUpPoemNumber(snapshot: TurnSnapshot): number | null {
  const { deck, lastFlip } = snapshot.context.game;
  return (snapshot.matches({ playing: 'startingFlip' }) ? deck[0] : lastFlip?.poemNumber) ?? null;
}

/** During a computer's turn, a tap only repeats a failed write. */
export function isDeckEnabled(snapshot: TurnSnapshot): boolean {
  return !isComputerTurn(snapshot.context.revealedGame) || snapshot.matches({ playing: 'saving' });
}

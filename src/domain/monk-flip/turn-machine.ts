import { assertEvent, assign, setup, type ActorRefFrom } from 'xstate';

import { flipCard, type PoemLookup } from './flip';
import { isComputerTurn, type MonkFlipGame } from './game';

export const COMPUTER_DELAY_MS = 1000;
/** Input is ignored for this long after a flip, so that a double tap flips one card. */
export const FLIP_COOLDOWN_MS = 500;

interface TurnContext {
  game: MonkFlipGame;
  getPoem: PoemLookup;
  /** Calls `onCommit` once `game` is stored: at once, after a retry, or never. */
  saveGame: (game: MonkFlipGame, onCommit: () => void) => void;
}

type TurnEvent =
  | { type: 'flip' }
  | { type: 'flipSaved'; game: MonkFlipGame }
  | { type: 'pause' }
  | { type: 'resume'; game: MonkFlipGame }
  | { type: 'showRanking' };

export const turnMachine = setup({
  types: { context: {} as TurnContext, input: {} as TurnContext, events: {} as TurnEvent },
  guards: {
    isFinished: ({ context }) => context.game.state === 'finished',
    isComputerTurn: ({ context }) => isComputerTurn(context.game),
  },
  actions: {
    assignGame: assign(({ event }) => {
      assertEvent(event, ['flipSaved', 'resume']);
      return { game: event.game };
    }),
    saveFlip({ context, self }) {
      const game = flipCard(context.game, context.getPoem);
      context.saveGame(game, () => self.send({ type: 'flipSaved', game }));
    },
  },
}).createMachine({
  id: 'monkFlip',
  context: ({ input }) => input,
  initial: 'starting',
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
          actions: 'assignGame',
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
        humanTurn: { on: { flip: 'saving' } },
        computerTurn: { after: { [COMPUTER_DELAY_MS]: 'saving' } },
        // A failed write stays here until the user retries. It ignores `pause`, because resuming
        // would restart a computer's timer while that retry is pending.
        saving: {
          entry: 'saveFlip',
          on: {
            flipSaved: {
              target: 'cooldown',
              actions: 'assignGame',
            },
            flip: { actions: 'saveFlip' },
            pause: {},
          },
        },
        cooldown: {
          always: { guard: 'isComputerTurn', target: 'computerTurn' },
          after: { [FLIP_COOLDOWN_MS]: 'selectingTurn' },
        },
        showingLastCard: { on: { showRanking: '#monkFlip.ranking' } },
      },
    },
    paused: {
      on: { resume: { target: 'playing', actions: 'assignGame' } },
    },
    ranking: {},
  },
});

export type TurnActor = ActorRefFrom<typeof turnMachine>;

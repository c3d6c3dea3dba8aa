import { assertEvent, assign, setup } from 'xstate';

import { flipCard, type PoemLookup } from './flip';
import { isComputerTurn, type MonkFlipGame } from './game';

const COMPUTER_DELAY_MS = 1000;
/** Input is ignored for this long after a flip, so that a double tap flips one card. */
export const FLIP_COOLDOWN_MS = 500;

interface TurnContext {
  game: MonkFlipGame;
  getPoem: PoemLookup;
  /** Calls `onCommit` once `game` is stored: at once, after a retry, or never. */
  saveGame: (game: MonkFlipGame, onCommit: () => void) => void;
}

type TurnEvent =
  | { type: 'FLIP' }
  | { type: 'FLIP_SAVED'; game: MonkFlipGame }
  | { type: 'PAUSE' }
  | { type: 'RESUME'; game: MonkFlipGame }
  | { type: 'SHOW_RANKING' };

export const turnMachine = setup({
  types: { context: {} as TurnContext, input: {} as TurnContext, events: {} as TurnEvent },
  guards: {
    isFinished: ({ context }) => context.game.state === 'finished',
    isComputerTurn: ({ context }) => isComputerTurn(context.game),
  },
  actions: {
    assignGame: assign(({ event }) => {
      assertEvent(event, ['FLIP_SAVED', 'RESUME']);
      return { game: event.game };
    }),
    saveFlip({ context, self }) {
      const game = flipCard(context.game, context.getPoem);
      context.saveGame(game, () => self.send({ type: 'FLIP_SAVED', game }));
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
        PAUSE: 'paused',
        // Another actor on the same stored game has flipped cards in the meantime.
        RESUME: {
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
        humanTurn: { on: { FLIP: 'saving' } },
        computerTurn: { after: { [COMPUTER_DELAY_MS]: 'saving' } },
        // A failed write stays here until the user retries. It ignores PAUSE, because resuming
        // would restart a computer's timer while that retry is pending.
        saving: {
          entry: 'saveFlip',
          on: {
            FLIP_SAVED: {
              target: 'cooldown',
              actions: 'assignGame',
            },
            FLIP: { actions: 'saveFlip' },
            PAUSE: {},
          },
        },
        cooldown: {
          always: { guard: 'isComputerTurn', target: 'computerTurn' },
          after: { [FLIP_COOLDOWN_MS]: 'selectingTurn' },
        },
        showingLastCard: { on: { SHOW_RANKING: '#monkFlip.ranking' } },
      },
    },
    paused: {
      on: { RESUME: { target: 'playing', actions: 'assignGame' } },
    },
    ranking: {},
  },
});

import { createActor, SimulatedClock } from 'xstate';

import {
  createSampleGame,
  SAMPLE_CARDS,
  type SampleGameOptions,
} from '../../../dev/scenarios/monk-flip';
import { getPoem } from '../../content/poems';
import type { MonkFlipGame } from './game';
import { FLIP_SAVE_DELAY_MS, getFaceUpPoemNumber, turnMachine } from './turn-machine';

/** Starts a game and taps its deck. */
function startWithTap(options: SampleGameOptions = {}) {
  const clock = new SimulatedClock();
  const saveGame = jest.fn((_: MonkFlipGame, onCommit: () => void) => onCommit());
  const actor = createActor(turnMachine, {
    clock,
    input: { game: createSampleGame(options), flipDurationMs: 320, getPoem, saveGame },
  }).start();
  actor.send({ type: 'flip' });
  return {
    actor,
    clock,
    getGame: () => actor.getSnapshot().context.game,
    failNextSave: () => saveGame.mockImplementationOnce(() => {}),
  };
}

/** Starts a game and saves its first flip. */
function startWithFlip(options: SampleGameOptions = {}) {
  const session = startWithTap(options);
  session.clock.increment(FLIP_SAVE_DELAY_MS);
  return session;
}

test('a tapped card is face up before its flip is saved', () => {
  const { actor, getGame } = startWithTap({ topCards: [SAMPLE_CARDS.semimaru] });
  expect(getFaceUpPoemNumber(actor.getSnapshot())).toBe(10);
  expect(getGame().deck).toHaveLength(100);
});

test('a failed write turns the tapped card face down again', () => {
  const { actor, clock, failNextSave } = startWithTap();
  failNextSave();
  clock.increment(32);
  expect(getFaceUpPoemNumber(actor.getSnapshot())).toBeNull();
});

test('the effect of a flip is revealed once its card has turned over', () => {
  const { actor, clock } = startWithFlip();
  clock.increment(319);
  expect(actor.getSnapshot().context.revealedGame.deck).toHaveLength(100);
  clock.increment(1);
  expect(actor.getSnapshot().context.revealedGame.deck).toHaveLength(99);
});

test('ignores a second tap within 500 ms', () => {
  const { actor, clock, getGame } = startWithTap();
  clock.increment(32);
  clock.increment(467);
  actor.send({ type: 'flip' });
  clock.increment(32);
  expect(getGame().deck).toHaveLength(99);
});

test('accepts the next tap after 500 ms', () => {
  const { actor, clock, getGame } = startWithTap();
  clock.increment(32);
  clock.increment(468);
  actor.send({ type: 'flip' });
  clock.increment(32);
  expect(getGame().deck).toHaveLength(98);
});

test('a computer flips after exactly 1 s', () => {
  const { clock, getGame } = startWithFlip({ hasComputers: true });
  clock.increment(999);
  expect(getGame().deck).toHaveLength(99);
  clock.increment(1);
  expect(getGame().deck).toHaveLength(98);
});

test("ignores a tap during a computer's turn", () => {
  const { actor, clock, getGame } = startWithFlip({ hasComputers: true });
  clock.increment(700);
  actor.send({ type: 'flip' });
  clock.increment(32);
  expect(getGame().deck).toHaveLength(99);
});

test('a computer that flips an emperor flips again', () => {
  const { clock, getGame } = startWithFlip({
    hasComputers: true,
    emperorRule: true,
    topCards: [SAMPLE_CARDS.nobleman, SAMPLE_CARDS.emperor, SAMPLE_CARDS.princess],
  });
  clock.increment(1000);
  clock.increment(1000);
  expect(getGame().players.map(({ handCount }) => handCount)).toEqual([1, 2, 0]);
});

test('a computer waits a full second after a pause', () => {
  const { actor, clock, getGame } = startWithFlip({ hasComputers: true });
  clock.increment(900);
  actor.send({ type: 'pause' });
  clock.increment(30_000);
  actor.send({ type: 'resume', game: getGame() });
  clock.increment(999);
  expect(getGame().deck).toHaveLength(99);
});

test("a computer's failed flip is repeated only by a tap", () => {
  const { actor, clock, getGame, failNextSave } = startWithFlip({ hasComputers: true });
  failNextSave();
  clock.increment(1000);
  actor.send({ type: 'pause' });
  actor.send({ type: 'resume', game: getGame() });
  clock.increment(30_000);
  expect(getGame().deck).toHaveLength(99);
  actor.send({ type: 'flip' });
  expect(getGame().deck).toHaveLength(98);
});

test('a double tap on the last card does not skip to the ranking', () => {
  const { actor, clock } = startWithFlip({ handCounts: [50, 49] });
  actor.send({ type: 'showRanking' });
  clock.increment(30_000);
  expect(actor.getSnapshot().value).toEqual({ playing: 'showingLastCard' });
});

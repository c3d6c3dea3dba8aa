import { createActor, SimulatedClock } from 'xstate';

import {
  createSampleGame,
  SAMPLE_CARDS,
  type SampleGameOptions,
} from '../../../dev/scenarios/monk-flip';
import { getPoem } from '../../content/poems';
import type { MonkFlipGame } from './game';
import { turnMachine } from './turn-machine';

/** Starts a game and flips its first card. */
function startWithFlip(options: SampleGameOptions = {}) {
  const clock = new SimulatedClock();
  const saveGame = jest.fn((_: MonkFlipGame, onCommit: () => void) => onCommit());
  const actor = createActor(turnMachine, {
    clock,
    input: { game: createSampleGame(options), getPoem, saveGame },
  }).start();
  actor.send({ type: 'flip' });
  return {
    actor,
    clock,
    getGame: () => actor.getSnapshot().context.game,
    failNextSave: () => saveGame.mockImplementationOnce(() => {}),
  };
}

test('ignores a second tap within 500 ms', () => {
  const { actor, clock, getGame } = startWithFlip();
  clock.increment(499);
  actor.send({ type: 'flip' });
  expect(getGame().deck).toHaveLength(99);
});

test('accepts the next tap after 500 ms', () => {
  const { actor, clock, getGame } = startWithFlip();
  clock.increment(500);
  actor.send({ type: 'flip' });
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

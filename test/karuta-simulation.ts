import { createActor } from 'xstate';

import { createFakeAudioService } from '../dev/fakes/fake-audio-service';
import { createRules } from '../dev/sample-karuta';
import { createSeededRandom } from '../dev/seeded-random';
import { getClipDurationMs, getDecidingTimeMs } from '../src/content/clip-timing';
import { POEMS } from '../src/content/poems';
import { advanceGame, createGame, isGameOver, recordOutcome } from '../src/domain/karuta/game';
import type { Game } from '../src/domain/karuta/game';
import { gameMachine } from '../src/domain/karuta/game-machine';
import { resolveOutcome } from '../src/domain/karuta/reading';
import { createReadingPlayer } from '../src/domain/karuta/reading-player';
import type { GameOptions } from '../src/domain/karuta/rules';
import { ALL_POEM_NUMBERS } from '../src/domain/poem';
import { pickRandomItem, type RandomSource } from '../src/domain/random';

export interface TestGameOptions extends Partial<GameOptions> {
  poemNumbers?: readonly number[];
  seed?: number;
}

/** Returns the slot to touch as soon as the reading starts, or null to touch none. */
type Strategy = (game: Game, random: RandomSource) => number | null;

const chooseCorrectSlot: Strategy = (game) => game.reading.slotIndex;

export const chooseRandomSlot: Strategy = ({ deal: { field } }, random) =>
  field.indexOf(pickRandomItem(field.filter(Boolean), random));

export function getFirstPoemNumbers(poemCount: number): number[] {
  return ALL_POEM_NUMBERS.slice(0, poemCount);
}

export function createTestGame({
  poemNumbers = getFirstPoemNumbers(20),
  seed = 1,
  ...options
}: TestGameOptions) {
  const random = createSeededRandom(seed);
  const environment = { poems: POEMS, random, getDecidingTimeMs, getClipDurationMs };
  const game = createGame(createRules(options, poemNumbers.length), poemNumbers, environment);
  return { game, environment };
}

/** Plays a whole game without the machine. `states` holds the game at the start of each reading. */
export function simulateGame(options: TestGameOptions, chooseSlot = chooseCorrectSlot) {
  const { game: initialGame, environment } = createTestGame(options);
  const states: Game[] = [];
  for (let game = initialGame; ; game = advanceGame(game, environment)) {
    states.push(game);
    const slotIndex = chooseSlot(game, environment.random);
    const outcome = resolveOutcome(game.reading, slotIndex === null ? Infinity : 1, slotIndex);
    if (!outcome) throw new Error('chooseSlot returned null for a reading without a deadline');
    game = recordOutcome(game, outcome);
    if (isGameOver(game)) return { states, finalGame: game };
  }
}

/** Starts the machine on Jest's fake timers. The first reading begins after 3 s. */
export function startTestMachine({
  isVoiceEnabled = true,
  ...options
}: TestGameOptions & { isVoiceEnabled?: boolean } = {}) {
  jest.useFakeTimers();
  const audio = createFakeAudioService();
  const player = createReadingPlayer({ audio, getMonotonicMs: () => Date.now(), isVoiceEnabled });
  const input = { ...createTestGame(options), player, startedAt: new Date() };
  const actor = createActor(gameMachine, { input }).start();
  const getGame = () => actor.getSnapshot().context.game;

  return {
    actor,
    audio,
    player,
    getGame,
    getOutcome: () => actor.getSnapshot().context.outcome,
    /** Touches the slot that lies `slotOffset` after that of the card being read. */
    touchCard(slotOffset = 0, deliveryDelayMs = 0) {
      const { reading, rules } = getGame();
      const slotIndex = ((reading.slotIndex ?? 0) + slotOffset) % rules.fieldSize;
      actor.send({ type: 'touch', slotIndex, deliveryDelayMs });
    },
    /** Advances to `elapsedMs` in the first reading. */
    advanceReadingTo(elapsedMs: number) {
      while (player.getElapsedMs() === 0) jest.advanceTimersByTime(1);
      jest.advanceTimersByTime(elapsedMs - player.getElapsedMs());
    },
  };
}

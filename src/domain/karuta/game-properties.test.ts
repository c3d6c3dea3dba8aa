import * as fc from 'fast-check';

import { startTestMachine } from '../../../test/karuta-simulation';
import { removeLockedPoems } from '../locks';
import { ALL_POEM_NUMBERS } from '../poem';
import { OPPONENT_IDS } from './opponent';
import { FIELD_SIZES, MIN_POEM_COUNT, type GameType } from './rules';

const MAX_STEP_COUNT = 200;

const sessions = fc
  .record({
    gameType: fc.constantFrom<GameType>(
      { mode: 'solo', opponent: null },
      { mode: 'drill', opponent: null },
      ...OPPONENT_IDS.map((opponent): GameType => ({ mode: 'match', opponent })),
    ),
    options: fc.record({
      seed: fc.nat(),
      fieldSize: fc.constantFrom(...FIELD_SIZES),
      isCompetition: fc.boolean(),
      isVoiceEnabled: fc.boolean(),
    }),
    selectedNumbers: fc.shuffledSubarray(ALL_POEM_NUMBERS),
    isUnlocked: fc.boolean(),
    inputs: fc.array(
      fc.record({
        kind: fc.constantFrom(
          'touch',
          'touch',
          'touch',
          'pause',
          'resume',
          'resume',
          'interrupt',
          'failAudio',
        ),
        slotOffset: fc.nat(7),
        delayMs: fc.nat(6000),
      }),
      { maxLength: 120, size: 'max' },
    ),
  })
  .map((session) => ({
    ...session,
    poemNumbers: removeLockedPoems(session.selectedNumbers, session.isUnlocked),
  }))
  .filter(({ poemNumbers }) => poemNumbers.length >= MIN_POEM_COUNT);

type Session = typeof sessions extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies the random inputs, and then touches a card once a second. */
function playSession({ gameType, options, poemNumbers, inputs }: Session) {
  const { actor, audio, getGame, touchCard } = startTestMachine({
    ...gameType,
    ...options,
    poemNumbers,
  });
  const fields = new Set([getGame().deal.field]);
  actor.subscribe(({ context }) => fields.add(context.game.deal.field));
  const isActive = () => actor.getSnapshot().status === 'active';

  for (const { kind, slotOffset, delayMs } of inputs) {
    jest.advanceTimersByTime(delayMs);
    if (!isActive()) break;
    if (kind === 'touch') touchCard(slotOffset);
    else if (kind === 'interrupt') audio.interruptPlayback();
    else if (kind === 'failAudio') audio.setLoadFailure(slotOffset === 0);
    else actor.send({ type: kind });
  }
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT && isActive(); stepCount += 1) {
    actor.send({ type: 'resume' });
    touchCard();
    jest.advanceTimersByTime(1000);
  }
  return { state: actor.getSnapshot().value, game: getGame(), fields: [...fields] };
}

function assertForSessions(
  arbitrary: fc.Arbitrary<Session>,
  assertResult: (result: ReturnType<typeof playSession>) => void,
): void {
  const property = fc.property(arbitrary, (session) => assertResult(playSession(session)));
  fc.assert(property, { seed: 1, numRuns: 100 });
}

test('every game can end', () => {
  assertForSessions(sessions, ({ state }) => expect(state).toBe('finished'));
});

test('no poem is read or taken twice, unless solo reshuffles a small set', () => {
  const sessionsWithoutReshuffle = sessions.filter(
    ({ gameType, options, poemNumbers }) =>
      gameType.mode !== 'solo' || options.isCompetition || poemNumbers.length >= 25,
  );
  assertForSessions(sessionsWithoutReshuffle, ({ game: { takes, readPoemNumbers } }) => {
    expect(new Set(readPoemNumbers).size).toBe(readPoemNumbers.length);
    expect(new Set(takes.map((take) => take.poemNumber)).size).toBe(takes.length);
  });
});

test('no poem is on the field twice', () => {
  assertForSessions(sessions, ({ fields }) => {
    const cardLists = fields.map((field) => field.filter(Boolean));
    expect(cardLists.filter((cards) => new Set(cards).size < cards.length)).toEqual([]);
  });
});

test('a free user never meets a poem above 20', () => {
  const freeSessions = sessions.filter(({ isUnlocked }) => !isUnlocked);
  assertForSessions(freeSessions, ({ game, fields }) => {
    expect(Math.max(...game.readPoemNumbers, ...fields.flat().map(Number))).toBeLessThanOrEqual(20);
  });
});

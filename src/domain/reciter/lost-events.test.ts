import * as fc from 'fast-check';

import { startReciter } from '../../../test/reciter-actor';
import { AUTO_ADVANCE_SECONDS, READING_ORDERS } from './options';

const optionsArbitrary = fc.record({
  readingOrder: fc.constantFrom(...READING_ORDERS),
  readsPreface: fc.boolean(),
  readsLowerTwice: fc.boolean(),
  autoAdvanceSeconds: fc.constantFrom(...AUTO_ADVANCE_SECONDS),
});

const stepArbitrary = fc.record({
  event: fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({
        type: fc.constantFrom('play', 'pause', 'repeat', 'next', 'previous'),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({ type: fc.constant('changeOptions'), changes: optionsArbitrary }),
    },
  ),
  backgroundMs: fc.oneof(fc.nat(1000), fc.nat(90_000)),
});

test('the read cards equal the cards that sounded, for any commands and no track event', () => {
  fc.assert(
    fc.property(optionsArbitrary, fc.array(stepArbitrary, { minLength: 10 }), (options, steps) => {
      const { actor, audio, ...reciter } = startReciter(options, [17, 5, 99, 1, 42, 60, 8, 73]);
      audio.setEventsSuppressed(true);
      for (const { event, backgroundMs } of steps) {
        actor.send(event);
        jest.advanceTimersByTime(backgroundMs);
        actor.send({ type: 'synchronize' });
        const soundedPoemNumbers = reciter.getStartedPoemNumbers('upper');
        expect(reciter.getReadPoemNumbers()).toEqual([...new Set(soundedPoemNumbers)]);
      }
      actor.stop();
    }),
    { seed: 1 },
  );
});

test('finishes on synchronize when the playlist ended with timers stopped', () => {
  const reciter = startReciter({ autoAdvanceSeconds: 5 });
  reciter.playUntilClip('017-upper');
  jest.setSystemTime(Date.now() + 600_000);
  reciter.actor.send({ type: 'synchronize' });
  expect(reciter.getSession()).toMatchObject({ readCount: 3, state: 'finished' });
});

test('catches up on one late event', () => {
  const reciter = startReciter({ autoAdvanceSeconds: 5 });
  reciter.audio.setEventsSuppressed(true);
  reciter.playUntilClip('099-upper');
  reciter.audio.setEventsSuppressed(false);
  expect(reciter.getSession()).toMatchObject({ cardIndex: 2, readCount: 3, state: 'reading' });
});

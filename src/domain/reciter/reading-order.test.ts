import { createSeededRandom } from '../../../dev/seeded-random';
import { MANUAL_OPTIONS, startReciter } from '../../../test/reciter-actor';
import { ALL_POEM_NUMBERS } from '../poem';
import { AUTO_ADVANCE_SECONDS, READING_ORDERS } from './options';
import { createReciterSession } from './session';

const sortNumbers = (numbers: number[]) => [...numbers].sort((first, second) => first - second);

describe('the standard order', () => {
  test('reads both verses of each card, and then stops', () => {
    expect(startReciter({ readsPreface: true }, [17, 5]).playUntilFinished()).toEqual([
      ['silence-500', '000-upper', 'silence-850', '000-lower'],
      ['silence-500', '017-upper', 'silence-850', '017-lower'],
      ['silence-500', '005-upper', 'silence-850', '005-lower'],
    ]);
  });

  test('counts auto-advance from the end of the second lower verse', () => {
    const reciter = startReciter({ readsLowerTwice: true, autoAdvanceSeconds: 10 }, [17, 5]);
    expect(reciter.playUntilStop()).toEqual([
      ...['silence-500', '017-upper', 'silence-850', '017-lower', 'silence-850', '017-lower'],
      ...['silence-10000', '005-upper', 'silence-850', '005-lower', 'silence-850', '005-lower'],
    ]);
  });
});

describe('the competition order', () => {
  test.each([false, true])('has a fixed sequence with readsLowerTwice %s', (readsLowerTwice) => {
    const reciter = startReciter({
      readingOrder: 'competition',
      readsPreface: true,
      readsLowerTwice,
    });
    expect(reciter.playUntilFinished()).toEqual([
      [
        ...['silence-500', '000-upper', 'silence-850', '000-lower'],
        ...['silence-850', '000-lower', 'silence-850', '017-upper'],
      ],
      ['silence-500', '017-lower', 'silence-850', '005-upper'],
      ['silence-500', '005-lower', 'silence-850', '099-upper'],
      ['silence-500', '099-lower'],
    ]);
  });

  test('replaces each stop with the auto-advance gap', () => {
    const reciter = startReciter({ readingOrder: 'competition', autoAdvanceSeconds: 5 }, [17, 5]);
    expect(reciter.playUntilStop()).toEqual([
      ...['silence-500', '017-upper', 'silence-5000', '017-lower'],
      ...['silence-850', '005-upper', 'silence-5000', '005-lower'],
    ]);
  });
});

const OPTION_COMBINATIONS = READING_ORDERS.flatMap((readingOrder) =>
  AUTO_ADVANCE_SECONDS.flatMap((autoAdvanceSeconds) =>
    [false, true].flatMap((readsPreface) =>
      [false, true].map((readsLowerTwice) => ({
        readingOrder,
        autoAdvanceSeconds,
        readsPreface,
        readsLowerTwice,
      })),
    ),
  ),
);

test.each(OPTION_COMBINATIONS)('reads each of the 100 poems exactly once with %j', (options) => {
  const reciter = startReciter(options, ALL_POEM_NUMBERS, createSeededRandom(7));
  reciter.playUntilFinished();
  const readPoemNumbers = reciter.getReadPoemNumbers();
  const repeatsLower = options.readsLowerTwice && options.readingOrder === 'standard';

  expect(reciter.getStatus()).toBe('finished');
  expect(sortNumbers(readPoemNumbers)).toEqual(ALL_POEM_NUMBERS);
  expect(reciter.getStartedPoemNumbers('upper')).toEqual(readPoemNumbers);
  expect(reciter.getStartedPoemNumbers('lower')).toEqual(
    readPoemNumbers.flatMap((poemNumber) => (repeatsLower ? [poemNumber, poemNumber] : poemNumber)),
  );
});

test('shuffles a set of 96 cards, each once', () => {
  const selection = ALL_POEM_NUMBERS.slice(0, 96);
  const { poemNumbers } = createReciterSession(selection, MANUAL_OPTIONS, createSeededRandom(1));
  expect(poemNumbers).not.toEqual(selection);
  expect(sortNumbers(poemNumbers)).toEqual(selection);
});

test('rejects an empty set', () => {
  expect(() => createReciterSession([], MANUAL_OPTIONS, () => 0)).toThrow(
    'poemNumbers must hold at least 1 poem, received 0',
  );
});

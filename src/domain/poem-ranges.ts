import { ALL_POEM_NUMBERS, poemNumberSchema } from './poem';
import { parseNumeral } from './poem-text/kanji-numerals';

const NUMBER_AFFIXES = /\bnos?\.?(?= ?\d)|#|第|番目?|ばん(?:め|目)?|まで/g;
const RANGE_SIGN = / ?(?:[-\u2010-\u2015\u2212\u30FC\u301C~]|から|\bto\b) ?/g;
const SEPARATOR = /[ ,、。・;/&と]|\band\b|\.(?!\d)/;

export interface InvalidPart {
  text: string;
  reason: 'notNumber' | 'outOfRange' | 'descending';
}

/** Returns the numbers from `first` to `last`, both included. */
export function createPoemRange(first: number, last: number): number[] {
  return ALL_POEM_NUMBERS.slice(first - 1, last);
}

function parseRange(text: string): number[] | InvalidPart['reason'] {
  const bounds = text.split('-').map(parseNumeral);
  const first = bounds.at(0);
  const last = bounds.at(-1);
  if (bounds.length > 2 || first === undefined || last === undefined) return 'notNumber';
  if (bounds.some((bound) => !poemNumberSchema.safeParse(bound).success)) return 'outOfRange';
  return first <= last ? createPoemRange(first, last) : 'descending';
}

/** Parses text such as `1-15, 20` or `１〜１５、20番`. `poemNumbers` ascend and are distinct. */
export function parsePoemRanges(text: string) {
  const parts = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(NUMBER_AFFIXES, ' ')
    .replace(/\s+/g, ' ')
    .replace(RANGE_SIGN, '-')
    .split(SEPARATOR)
    .filter((part) => part !== '');

  const poemNumbers = new Set<number>();
  const invalidParts: InvalidPart[] = [];
  for (const part of new Set(parts)) {
    const result = parseRange(part);
    if (typeof result === 'string') invalidParts.push({ text: part, reason: result });
    else result.forEach((poemNumber) => poemNumbers.add(poemNumber));
  }
  return {
    poemNumbers: ALL_POEM_NUMBERS.filter((poemNumber) => poemNumbers.has(poemNumber)),
    invalidParts,
  };
}

/** Formats `[20, 1, 2, 3]` as `['1-3', '20']`. */
export function formatPoemRanges(poemNumbers: readonly number[]): string[] {
  const members = new Set(poemNumbers);
  const sortedNumbers = ALL_POEM_NUMBERS.filter((poemNumber) => members.has(poemNumber));
  const rangeEnds = sortedNumbers.filter((poemNumber) => !members.has(poemNumber + 1));
  return sortedNumbers
    .filter((poemNumber) => !members.has(poemNumber - 1))
    .map((first, index) =>
      first === rangeEnds[index] ? `${first}` : `${first}-${rangeEnds[index]}`,
    );
}

/**
 * Gives the poems from `anchorNumber` to `targetNumber` the opposite of the former's membership
 * in `text`. Invalid parts stay in the returned text, so that the user can still correct them.
 */
export function togglePoemRange(text: string, anchorNumber: number, targetNumber: number): string {
  const { poemNumbers, invalidParts } = parsePoemRanges(text);
  const range = createPoemRange(
    Math.min(anchorNumber, targetNumber),
    Math.max(anchorNumber, targetNumber),
  );
  const toggledNumbers = poemNumbers.includes(anchorNumber)
    ? poemNumbers.filter((poemNumber) => !range.includes(poemNumber))
    : [...poemNumbers, ...range];
  return [...formatPoemRanges(toggledNumbers), ...invalidParts.map((part) => part.text)].join(', ');
}

import type { Poem } from '../poem';
import { getPhrases } from './phrases';
import { countDecidingCharacters, getRubyPhrases } from './ruby';
import type { DecidingLengths } from './ruby';

/** `deciding + rest` is the whole verse, with a space between phrases. */
export interface DecidingSplit {
  deciding: string;
  rest: string;
}

/**
 * Returns the length of the shortest prefix, by sound, that tells `poem` from every other poem of
 * `candidatePoems`. The minimum is 1, and `candidatePoems` may include `poem`.
 */
export function calculateDecidingLength(poem: Poem, candidatePoems: readonly Poem[]): number {
  const sounds = getSounds(poem);
  const commonPrefixLengths = candidatePoems
    .filter((candidate) => candidate.number !== poem.number)
    .map((candidate) =>
      [...getSounds(candidate)].findIndex((kana, index) => kana !== sounds[index]),
    );
  return Math.max(0, ...commonPrefixLengths) + 1;
}

function getSounds(poem: Poem): string {
  return poem.spokenReading.replaceAll(' ', '');
}

/** Returns the lengths of both verses' deciding syllables among all hundred poems. */
export function getDecidingLengths(poem: Poem): DecidingLengths {
  return {
    upperDecidingLength: poem.decidingLength,
    lowerDecidingLength: poem.decidingLower.length,
  };
}

/** Returns the players' conventional spelling of deciding syllables shortened to `decidingLength`. */
export function spellDecidingSyllables(poem: Poem, decidingLength: number): string {
  return poem.decidingUpper.slice(0, decidingLength);
}

/** Splits the modern reading of the upper verse after its deciding syllables. */
export function splitUpperKana(poem: Poem, decidingLength = poem.decidingLength): DecidingSplit {
  return splitVerse(getPhrases(poem, 'modern', 'upper').join(' '), decidingLength);
}

/** Splits the lower verse, as written with kanji, after the last character that is deciding. */
export function splitLowerText(poem: Poem): DecidingSplit {
  const segments = getRubyPhrases(poem, 'lower', getDecidingLengths(poem)).flat();
  return splitVerse(poem.lower, countDecidingCharacters(segments));
}

/** Deciding syllables end in the first or the second phrase, so they span at most one space. */
function splitVerse(verseText: string, characterCount: number): DecidingSplit {
  const splitIndex = characterCount > verseText.indexOf(' ') ? characterCount + 1 : characterCount;
  return { deciding: verseText.slice(0, splitIndex), rest: verseText.slice(splitIndex) };
}

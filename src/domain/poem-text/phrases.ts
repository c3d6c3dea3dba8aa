import { getItemAt } from '../arrays';
import type { PoemText } from '../poem';

export const VERSES = ['upper', 'lower'] as const;
export type Verse = (typeof VERSES)[number];
export type VerseSelection = Verse | 'both';

export const PHRASE_INDEXES = {
  upper: [0, 1, 2],
  lower: [3, 4],
  both: [0, 1, 2, 3, 4],
} as const satisfies Record<VerseSelection, readonly number[]>;

const PHRASE_SPLITTERS = {
  kanji: (poem) => `${poem.upper} ${poem.lower}`.split(' '),
  historical: (poem) => `${poem.upperKana} ${poem.lowerKana}`.split(' '),
  modern: (poem) => poem.modernReading.split(' '),
  spoken: (poem) => poem.spokenReading.split(' '),
  romanized: (poem) => poem.romanization.split(' / '),
  rubyNotation: (poem) => poem.ruby.split(' '),
} satisfies Record<string, (poem: PoemText) => string[]>;

export function getPhrases(
  poem: PoemText,
  spelling: keyof typeof PHRASE_SPLITTERS,
  verse: VerseSelection = 'both',
): string[] {
  const phrases = PHRASE_SPLITTERS[spelling](poem);
  return PHRASE_INDEXES[verse].map((phraseIndex) => getItemAt(phrases, phraseIndex));
}

export function getVerseOfPhrase(phraseIndex: number): Verse {
  return phraseIndex < PHRASE_INDEXES.upper.length ? 'upper' : 'lower';
}

/** Returns the text that a screen reader pronounces correctly, with a space between phrases. */
export function getModernReading(poem: PoemText, verse: VerseSelection): string {
  return getPhrases(poem, 'modern', verse).join(' ');
}

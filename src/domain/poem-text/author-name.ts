import type { Language } from '../language';
import type { PoemText } from '../poem';
import { parseRuby, type RubySegment } from './ruby';

/** Matches a name up to the boundary between its titles, or between a title and the given name. */
const FIRST_PART_PATTERN =
  /^.+?(?=前|朝臣|[左右]大臣)|^.+(?:納言|大夫|大将|僧正|院|王家)(?=.)|^.+?(?=内親王|内侍)/;
const SURNAME_PATTERN = /^(?:凡河内|..)/;
const CHANCELLOR_TITLE_PATTERN = /前?太政大臣/;
/** The longest names that fit one line of a small phone at the largest text size. */
const MAX_UNSPACED_LENGTHS = { kanji: 8, kana: 12 };

/** Returns the index at which a name that is too long for one column continues in a second. */
export function findNameBreakIndex(author: string): number {
  const match = FIRST_PART_PATTERN.exec(author) ?? SURNAME_PATTERN.exec(author);
  return match?.[0].length ?? author.length;
}

/** Returns the ruby segments of each part. `breakIndexes` are indexes into `poem.author`. */
export function splitAuthorName(
  poem: PoemText,
  breakIndexes = [findNameBreakIndex(poem.author)],
): RubySegment[][] {
  const parts: RubySegment[][] = [];
  let characterIndex = 0;
  for (const segment of parseRuby(poem.authorRuby)) {
    if (characterIndex === 0 || breakIndexes.includes(characterIndex)) parts.push([]);
    parts.at(-1)?.push(segment);
    characterIndex += segment.text.length;
  }
  return parts;
}

/** Returns the Japanese name, with a space between the words of one that may need two lines. */
export function getSpacedAuthorName(poem: PoemText, script: 'kanji' | 'kana'): string {
  const name = script === 'kanji' ? poem.author : poem.authorKana;
  if (name.length <= MAX_UNSPACED_LENGTHS[script]) return name;

  const breakIndexes = [
    findNameBreakIndex(poem.author),
    poem.author.search(CHANCELLOR_TITLE_PATTERN),
  ];
  const spellSegment = ({ text, ruby }: RubySegment) => (script === 'kanji' ? text : ruby || text);
  return splitAuthorName(poem, breakIndexes)
    .map((segments) => segments.map(spellSegment).join(''))
    .join(' ');
}

export function getAuthorName(poem: PoemText, language: Language): string {
  return language === 'ja' ? poem.author : poem.authorEnglish;
}

/** Returns the spelling that a screen reader pronounces correctly. */
export function getSpokenAuthorName(poem: PoemText, language: Language): string {
  return language === 'ja' ? poem.authorKana : poem.authorEnglish;
}

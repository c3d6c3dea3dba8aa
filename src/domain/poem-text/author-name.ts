import type { Language } from '../language';
import type { PoemText } from '../poem';
import { parseRuby } from './ruby';

/** Matches a name up to the boundary between its titles, or between a title and the given name. */
const FIRST_PART_PATTERN =
  /^.+?(?=前|朝臣|[左右]大臣)|^.+(?:納言|大夫|大将|僧正|院|王家)(?=.)|^.+?(?=内親王|内侍)/;
const SURNAME_LENGTH = 2;
const CHANCELLOR_TITLE_PATTERN = /前?太政大臣/;
/** The longest names that fit one line of a small phone at the largest text size. */
const MAX_UNSPACED_LENGTHS = { kanji: 8, kana: 12 };

/** Returns the index at which a name that is too long for one column continues in a second. */
export function findNameBreakIndex(author: string): number {
  return FIRST_PART_PATTERN.exec(author)?.[0].length ?? SURNAME_LENGTH;
}

/** Returns the Japanese name, with a space between the words of one that may need two lines. */
export function getSpacedAuthorName(poem: PoemText, script: 'kanji' | 'kana'): string {
  const name = script === 'kanji' ? poem.author : poem.authorKana;
  if (name.length <= MAX_UNSPACED_LENGTHS[script]) return name;

  const wordIndexes = [
    findNameBreakIndex(poem.author),
    poem.author.search(CHANCELLOR_TITLE_PATTERN),
  ];
  let spacedName = '';
  let characterIndex = 0;
  for (const { text, ruby } of parseRuby(poem.authorRuby)) {
    if (wordIndexes.includes(characterIndex)) spacedName += ' ';
    spacedName += script === 'kanji' ? text : ruby || text;
    characterIndex += text.length;
  }
  return spacedName;
}

export function getAuthorName(poem: PoemText, language: Language): string {
  return language === 'ja' ? poem.author : poem.authorEnglish;
}

/** Returns the spelling that a screen reader pronounces correctly. */
export function getSpokenAuthorName(poem: PoemText, language: Language): string {
  return language === 'ja' ? poem.authorKana : poem.authorEnglish;
}

import type { Language } from '../language';
import type { PoemText } from '../poem';

/** Matches a name up to the boundary between its titles, or between a title and the given name. */
const FIRST_PART_PATTERN =
  /^.+?(?=前|朝臣|[左右]大臣)|^.+(?:納言|大夫|大将|僧正|院|王家)(?=.)|^.+?(?=内親王|内侍)/;
const SURNAME_LENGTH = 2;

/** Returns the index at which a name that is too long for one column continues in a second. */
export function findNameBreakIndex(author: string): number {
  return FIRST_PART_PATTERN.exec(author)?.[0].length ?? SURNAME_LENGTH;
}

export function getAuthorName(poem: PoemText, language: Language): string {
  return language === 'ja' ? poem.author : poem.authorEnglish;
}

/** Returns the spelling that a screen reader pronounces correctly. */
export function getSpokenAuthorName(poem: PoemText, language: Language): string {
  return language === 'ja' ? poem.authorKana : poem.authorEnglish;
}

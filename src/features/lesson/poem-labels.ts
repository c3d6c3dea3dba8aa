import type { Language } from '../../domain/language';
import type { Poem } from '../../domain/poem';
import { findNameBreakIndex } from '../../domain/poem-text/author-name';
import { romanizeSounds } from '../../domain/poem-text/romanized-sounds';

const MAX_SINGLE_LINE_NAME_LENGTH = 7;

/** English romanizes the sound, since the conventional spelling keeps は where わ is heard. */
export function formatDecidingSyllables(poem: Poem, language: Language): string {
  if (language === 'ja') return poem.decidingUpper;
  return romanizeSounds(poem, 0, poem.decidingLength);
}

export function breakLongName({ author }: Poem): string {
  if (author.length <= MAX_SINGLE_LINE_NAME_LENGTH) return author;
  const breakIndex = findNameBreakIndex(author);
  return `${author.slice(0, breakIndex)}\n${author.slice(breakIndex)}`;
}

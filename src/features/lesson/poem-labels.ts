import type { Language } from '../../domain/language';
import type { Poem } from '../../domain/poem';
import { findNameBreakIndex } from '../../domain/poem-text/author-name';
import { romanizeSounds } from '../../domain/poem-text/romanized-sounds';
import { parseRuby } from '../../domain/poem-text/ruby';

const MAX_SINGLE_LINE_NAME_LENGTH = 7;
const MAX_UNSPACED_READING_LENGTH = 11;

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

/** A long reading gets a space between the parts of the name, at which it can wrap. */
export function formatAuthorReading({ author, authorKana, authorRuby }: Poem): string {
  if (authorKana.length <= MAX_UNSPACED_READING_LENGTH) return authorKana;
  const readings = parseRuby(authorRuby).map(({ ruby }) => ruby);
  const breakIndex = findNameBreakIndex(author);
  return `${readings.slice(0, breakIndex).join('')} ${readings.slice(breakIndex).join('')}`;
}

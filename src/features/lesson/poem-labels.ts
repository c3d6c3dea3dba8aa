import type { Language } from '../../domain/language';
import type { Poem } from '../../domain/poem';
import { romanizeSounds } from '../../domain/poem-text/romanized-sounds';

/** English romanizes the sound, since the conventional spelling keeps は where わ is heard. */
export function formatDecidingSyllables(poem: Poem, language: Language): string {
  if (language === 'ja') return poem.decidingUpper;
  return romanizeSounds(poem, 0, poem.decidingLength);
}

import { toRomaji } from 'wanakana';

import type { Language } from '../../domain/language';
import type { Poem } from '../../domain/poem';

/** English romanizes the sound, since the conventional spelling keeps は where わ is heard. */
export function formatDecidingSyllables(poem: Poem, language: Language): string {
  if (language === 'ja') return poem.decidingUpper;
  return toRomaji(poem.spokenReading.replaceAll(' ', '').slice(0, poem.decidingLength));
}

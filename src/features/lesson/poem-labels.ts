import { toRomaji } from 'wanakana';

import type { Language } from '../../domain/language';
import type { Poem } from '../../domain/poem';

export function getAuthorName(poem: Poem, language: Language): string {
  return language === 'ja' ? poem.author : poem.authorEnglish;
}

export function formatDecidingSyllables(poem: Poem, language: Language): string {
  return language === 'ja' ? poem.decidingUpper : toRomaji(poem.decidingUpper);
}

import type { Language } from '../domain/language';

export const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Lets Japanese `text` wrap only at a space or after punctuation, instead of at any character. */
export function preventMidPhraseBreaks(text: string, language: Language): string {
  return language === 'ja' ? text.replace(/[^\s、。・！？](?=\S)/gu, `$&${WORD_JOINER}`) : text;
}

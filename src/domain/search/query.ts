import { parseNumeral } from '../poem-text/kanji-numerals';
import { normalizeText, splitWords, toSearchKey } from './search-key';

/** Longer than any poem or translation together with its number and author. */
export const MAX_QUERY_LENGTH = 250;

/** As in `No. 17` and 第十七. */
const NUMBER_PREFIX = /(?:\b(?:no|number|poem)\W*|第\s*)([\d一二三四五六七八九十百])/g;
/** As in 17番, 十七首目, 17番の歌 and 17ばんめ. Normalization has turned ばん into はん. */
const NUMBER_SUFFIX = /([\d一二三四五六七八九十百])\s*(?:[番首]|はん)[目め]?の?(?:歌|うた)?/g;
/** Kana and the Latin letters after them (ちはy), or full-width Latin letters (ｙ). */
const COMPOSITION_ENDING = /(?:[ぁ-ん][a-z]*|[\uff41-\uff5a])$/;

export interface SearchTerm {
  /** Normalized words, separated by a space. */
  text: string;
  key: string;
  poemNumber: number | undefined;
}

/** Ignores the characters of `query` after `MAX_QUERY_LENGTH`. */
export function parseQuery(query: string): SearchTerm[] {
  const text = normalizeText(query.slice(0, MAX_QUERY_LENGTH))
    .replace(NUMBER_PREFIX, ' $1')
    .replace(NUMBER_SUFFIX, '$1 ');
  return splitWords(text)
    .map((word) => ({ text: word, key: toSearchKey(word), poemNumber: parseNumeral(word) }))
    .filter(({ key }) => key !== '');
}

/** Returns the term that matches where `terms` follow one another. */
export function joinTerms(terms: readonly SearchTerm[]): SearchTerm {
  const text = terms.map((term) => term.text).join(' ');
  return { text, key: terms.map(({ key }) => key).join(''), poemNumber: parseNumeral(text) };
}

/** React Native does not report IME composition, so this judges by the end of `query`. */
export function isPossiblyComposing(query: string): boolean {
  return COMPOSITION_ENDING.test(query);
}

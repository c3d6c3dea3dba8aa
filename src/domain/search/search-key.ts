import { toRomaji } from 'wanakana';

/** Latin diacritics, the two voicing marks and the long vowel mark. */
const IGNORED_MARKS = /[\u0300-\u036f\u3099\u309a\u30fc]/g;
const ITERATION_MARK = /(.)[\u309d\u30fd]/g;
/** A run of digits, or of Latin letters, kana and kanji. Any other character separates words. */
const WORD_PATTERN = /\d+|[a-z\u3005\u3007\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]+/g;

/** Applied in order to Hepburn or Kunrei text. */
const KEY_REPLACEMENTS: [RegExp, string][] = [
  [/'/g, ''], // shun'e to shune
  [/(?:sh|j)(?=[aueo])/g, 'sy'], // sha and ja to sya
  [/ch(?=[aueo])/g, 'ty'], // cho to tyo
  [/sh|[jz]/g, 's'], // shi, ji and zi to si
  [/ch|c$|[td]s|d/g, 't'], // chi to ti, tsu to tu, da to ta, and a half-typed c to t
  [/[fbp]/g, 'h'], // fu, bu and pu to hu
  [/g/g, 'k'], // ga to ka
  [/([ksthmr])y/g, '$1iy'], // kyo to kiyo, so that きょ equals きよ
];

/** Removes the differences of character width, letter case, voicing marks and macrons. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(ITERATION_MARK, '$1$1');
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/**
 * Spells kana and lowercase Latin letters in unvoiced Kunrei romanization with full-size kana, and
 * keeps kanji: ちょう, ヂヨウ, `chou` and `tyou` all give `tiyou`.
 */
export function toSearchKey(word: string): string {
  return KEY_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    toRomaji(word),
  );
}

const MORA_PATTERN = /\S[ゃゅょ]?/g;

/** Splits hiragana into moras and drops the spaces: `'きょう の'` gives `['きょ', 'う', 'の']`. */
export function splitMoras(kana: string): string[] {
  return kana.match(MORA_PATTERN) ?? [];
}

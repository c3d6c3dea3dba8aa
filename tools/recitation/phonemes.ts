import { getItemAt } from '../../src/domain/arrays';
import { splitMoras } from '../../src/domain/moras';

export const ORAL_VOWELS = ['a', 'i', 'u', 'e', 'o'] as const;

// prettier-ignore
export const CONSONANT_DURATIONS_MS = {
  k: 80, ky: 110, t: 70, s: 110, sh: 120, ch: 110, ts: 110, h: 90, f: 90,
  n: 70, m: 75, y: 80, w: 80, r: 40, g: 60, z: 75, j: 85, d: 50, b: 60,
};

/** `N` is the moraic nasal ん. */
export type Vowel = (typeof ORAL_VOWELS)[number] | 'N';
type Consonant = keyof typeof CONSONANT_DURATIONS_MS;
export type Phoneme = Consonant | Vowel | 'sil';

export interface MoraPhonemes {
  consonant: Consonant | null;
  vowel: Vowel;
}

const UNVOICED_PHONEMES: Phoneme[] = ['k', 'ky', 't', 's', 'sh', 'ch', 'ts', 'h', 'f', 'sil'];

/** Each row is in the order of `ORAL_VOWELS`, with `・` for an unused column. */
const KANA_ROWS: [Consonant | null, string][] = [
  [null, 'あいうえお'],
  ['k', 'かきくけこ'],
  ['ky', '・・・・きょ'],
  ['s', 'さ・すせそ'],
  ['sh', '・し'],
  ['t', 'た・・てと'],
  ['ch', '・ち・・ちょ'],
  ['ts', '・・つ'],
  ['n', 'なにぬねの'],
  ['h', 'はひ・へほ'],
  ['f', '・・ふ'],
  ['m', 'まみむめも'],
  ['y', 'や・ゆ・よ'],
  ['r', 'らりるれろ'],
  ['w', 'わ'],
  ['g', 'がぎぐげご'],
  ['z', 'ざ・ずぜぞ'],
  ['j', '・じ'],
  ['d', 'だ・・でど'],
  ['b', 'ばびぶべぼ'],
];

/**
 * Matches the う that lengthens an o, in words whose historical spelling is au or eu: けふ, てふ,
 * まがふ, 逢坂 and 逢ふこと. Other sequences of o and う (思ふ, なほ恨めしき) are two vowels.
 */
const LONG_O_PATTERN = /(?<=ょ|まご)う|(?<=お)う(?=さか|こと)/g;

export function isVoiced(phoneme: Phoneme): boolean {
  return !UNVOICED_PHONEMES.includes(phoneme);
}

function convertMora(mora: string): MoraPhonemes {
  if (mora === 'ん') return { consonant: null, vowel: 'N' };
  for (const [consonant, row] of KANA_ROWS) {
    const columnIndex = splitMoras(row).indexOf(mora);
    if (columnIndex !== -1) return { consonant, vowel: getItemAt(ORAL_VOWELS, columnIndex) };
  }
  throw new RangeError(`mora must be listed in KANA_ROWS, received ${mora}`);
}

/** Returns one item for each item of `splitMoras(phrase)`. */
export function convertToPhonemes(phrase: string): MoraPhonemes[] {
  return splitMoras(phrase.replace(LONG_O_PATTERN, 'お')).map(convertMora);
}

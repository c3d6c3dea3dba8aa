import type { Language } from '../language';
import { ALL_POEM_NUMBERS } from '../poem';

const DIGITS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];

/** Formats an integer from 1 to 100: 17 becomes 十七. */
export function formatKanjiNumeral(value: number): string {
  if (!Number.isInteger(value) || value < 1 || value > 100) {
    throw new RangeError(`value must be an integer between 1 and 100, received ${value}`);
  }
  if (value === 100) {
    return '百';
  }
  const tensDigit = Math.floor(value / 10);
  const multiplier = tensDigit > 1 ? DIGITS[tensDigit] : '';
  return `${multiplier}${tensDigit > 0 ? '十' : ''}${DIGITS[value % 10]}`;
}

const NUMBERS_BY_KANJI_NUMERAL = new Map(
  ALL_POEM_NUMBERS.map((poemNumber) => [formatKanjiNumeral(poemNumber), poemNumber]),
);

/** Parses ASCII digits, or a kanji numeral from 1 to 100. */
export function parseNumeral(text: string): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : NUMBERS_BY_KANJI_NUMERAL.get(text);
}

export function formatPoemNumeral(poemNumber: number, language: Language): string {
  return language === 'ja' ? formatKanjiNumeral(poemNumber) : String(poemNumber);
}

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

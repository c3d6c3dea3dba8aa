import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { clamp } from '../../domain/numbers';

/** Upper estimates for the bold system fonts. The first matching pattern applies. */
const GLYPH_WIDTHS = [
  { pattern: /^[ .,'fijlrtI]/, widthEm: 0.44 },
  { pattern: /^[mwMW@]/, widthEm: 1.1 },
  { pattern: /^[A-Z]/, widthEm: 0.8 },
  { pattern: /^[!-\u024F]$/, widthEm: 0.68 },
  { pattern: /^[\u3000-\u9FFF]/, widthEm: 1.02 },
];
const EMOJI_WIDTH_EM = 1.3;

function estimateNameWidthEm(name: string): number {
  return [...splitGraphemes(name)]
    .map((grapheme) => GLYPH_WIDTHS.find(({ pattern }) => pattern.test(grapheme)))
    .reduce((totalEm, glyph) => totalEm + (glyph?.widthEm ?? EMOJI_WIDTH_EM), 0);
}

/** Returns the font size at which `name` fits one line of `width`. At `minSize` it may wrap. */
export function fitNameSize(
  name: string,
  width: number,
  { minSize, maxSize }: { minSize: number; maxSize: number },
): number {
  return clamp(Math.floor(width / estimateNameWidthEm(name)), minSize, maxSize);
}

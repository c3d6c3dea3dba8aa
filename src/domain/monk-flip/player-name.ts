import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so that a flag or an emoji sequence counts as one. */
export const MAX_NAME_LENGTH = 12;

const LINE_BREAKS_AND_TABS = /[\t-\r\u2028\u2029]+/g;
const ZERO_WIDTH_SPACES = /\u200B/g;

function trimName(text: string): string {
  return text.replace(ZERO_WIDTH_SPACES, '').replace(LINE_BREAKS_AND_TABS, ' ').trim();
}

/** Returns `text` as one trimmed line of at most `MAX_NAME_LENGTH` grapheme clusters. */
export function normalizePlayerName(text: string): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(trimName(text))) {
    if (graphemes.length === MAX_NAME_LENGTH) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('').trimEnd();
}

export function isNameTooLong(text: string): boolean {
  return normalizePlayerName(text) !== trimName(text);
}

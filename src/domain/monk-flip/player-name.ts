import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { trimName } from '../user-text';

/** In grapheme clusters, so that a flag or an emoji sequence counts as one. */
export const MAX_NAME_LENGTH = 12;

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

import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { StoredCardSet } from './card-sets';
import { formatPoemRanges, parsePoemRanges } from './poem-ranges';
import { trimName } from './user-text';

/** In grapheme clusters. */
export const MAX_CARD_SET_NAME_LENGTH = 20;

/** The fields of the custom set editor, as typed. */
export interface CardSetDraft {
  name: string;
  rangesText: string;
}

export function createCardSetDraft(cardSet: StoredCardSet | undefined): CardSetDraft {
  return {
    name: cardSet?.name ?? '',
    rangesText: formatPoemRanges(cardSet?.poemNumbers ?? []).join(', '),
  };
}

export function parseCardSetDraft(draft: CardSetDraft, defaultName: string) {
  const name = trimName(draft.name) || defaultName;
  const isNameTooLong = countGraphemes(name) > MAX_CARD_SET_NAME_LENGTH;
  const { poemNumbers, invalidParts } = parsePoemRanges(draft.rangesText);
  return {
    name,
    poemNumbers,
    isNameTooLong,
    invalidPart: invalidParts.at(0),
    isValid: !isNameTooLong && invalidParts.length === 0 && poemNumbers.length > 0,
  };
}

export type ParsedCardSetDraft = ReturnType<typeof parseCardSetDraft>;

/** Returns the first of `formatName(1)`, `formatName(2)` and so on that no set has. */
export function findUnusedName(
  cardSets: readonly StoredCardSet[],
  formatName: (setNumber: number) => string,
): string {
  const usedNames = new Set(cardSets.map(({ name }) => name));
  let setNumber = 1;
  while (usedNames.has(formatName(setNumber))) setNumber += 1;
  return formatName(setNumber);
}

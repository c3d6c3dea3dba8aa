import type { TFunction } from 'i18next';

import type { CardSet } from '../domain/card-sets';

export function getCardSetName(cardSet: CardSet, t: TFunction<'poem'>): string {
  switch (cardSet.kind) {
    case 'all':
    case 'missed':
      return t(`cardSets.${cardSet.kind}`);
    case 'numbered':
      return t('cardSets.numbered', { courseNumber: cardSet.courseNumber });
    case 'syllable':
      return t(`decidingLengths.length${cardSet.decidingLength}`);
    case 'theme':
      return t(`themes.${cardSet.theme}`);
    case 'color':
      return t(`colorGroups.${cardSet.colorGroup}`);
    case 'custom':
      return cardSet.name;
  }
}

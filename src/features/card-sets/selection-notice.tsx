import { useTranslation } from 'react-i18next';

import type { CardSet } from '../../domain/card-sets';
import { MIN_POEM_COUNT } from '../../domain/karuta/rules';
import { FREE_POEM_COUNT } from '../../domain/locks';
import { LockNotice, Notice } from '../../ui/surfaces/notice';

interface SelectionNoticeProps {
  cardSet: CardSet;
  availableCount: number;
  isUsable: boolean;
}

/** Says why `cardSet` cannot be used, or why only a part of it can. */
export function SelectionNotice({ cardSet, availableCount, isUsable }: SelectionNoticeProps) {
  const { t } = useTranslation('cardSets');
  const limits = { freeCount: FREE_POEM_COUNT, minCount: MIN_POEM_COUNT };

  if (availableCount < cardSet.poemNumbers.length) {
    return (
      <LockNotice message={t(isUsable ? 'picker.partlyLocked' : 'picker.tooFewFree', limits)} />
    );
  }
  if (isUsable) return null;
  if (availableCount > 0) return <Notice isAlert message={t('picker.tooFew', limits)} />;
  return (
    <Notice isAlert message={t(cardSet.kind === 'missed' ? 'picker.noneMissed' : 'picker.empty')} />
  );
}

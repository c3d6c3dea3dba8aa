import type { CardSet, CardSetActivity } from '../../domain/card-sets';
import { MIN_POEM_COUNT } from '../../domain/karuta/rules';
import { getActivityPoemNumbers } from '../../domain/locks';

const MIN_POEM_COUNTS = { karuta: MIN_POEM_COUNT, reciter: 1 };

export function isCardSetUsable(
  cardSet: CardSet,
  activity: CardSetActivity,
  isUnlocked: boolean,
): boolean {
  return getActivityPoemNumbers(cardSet, activity, isUnlocked).length >= MIN_POEM_COUNTS[activity];
}

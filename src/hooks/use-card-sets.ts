import { useMemo } from 'react';

import { getPresetCardSet, PRESET_CARD_SETS } from '../content/card-sets';
import { readCustomCardSets } from '../db/card-sets';
import type { Database } from '../db/database';
import { readProgressByPoem } from '../db/poem-progress';
import {
  buildCustomCardSet,
  buildMissedCardSet,
  CARD_SET_SELECTION,
  DEFAULT_CARD_SET_ID,
} from '../domain/card-sets';
import type { CardSet, CardSetActivity } from '../domain/card-sets';
import { getActivityPoemNumbers } from '../domain/locks';
import { useDatabaseQuery } from './use-database-query';
import { useEntitlement } from './use-entitlement';
import { useSettingsSection } from './use-settings';

function readCardSets(database: Database): CardSet[] {
  return [
    ...PRESET_CARD_SETS,
    buildMissedCardSet(readProgressByPoem(database)),
    ...readCustomCardSets(database).map(buildCustomCardSet),
  ];
}

export function useCardSets(): CardSet[] {
  return useDatabaseQuery(readCardSets);
}

export function useSelectedCardSet(activity: CardSetActivity) {
  const [selection] = useSettingsSection(CARD_SET_SELECTION);
  const { isUnlocked } = useEntitlement();
  const selectedCardSet = useCardSets().find(({ id }) => id === selection[activity]);
  const cardSet = selectedCardSet ?? getPresetCardSet(DEFAULT_CARD_SET_ID);
  const availablePoemNumbers = useMemo(
    () => getActivityPoemNumbers(cardSet, activity, isUnlocked),
    [cardSet, activity, isUnlocked],
  );

  return {
    cardSet,
    /** True when the default set replaces a selected set that no longer exists. */
    isSelectionDeleted: selectedCardSet === undefined,
    availablePoemNumbers,
  };
}

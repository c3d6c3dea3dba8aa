import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { readCustomCardSets } from '../../db/card-sets';
import { findUnusedName } from '../../domain/card-set-draft';
import { cardSetActivitySchema } from '../../domain/card-sets';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { NotFoundScreen } from '../../ui/screen/not-found-screen';
import { CardSetEditor } from './card-set-editor';

const parametersSchema = z.object({
  customId: z.coerce.number().optional(),
  activity: cardSetActivitySchema.optional(),
});

export function CardSetEditorScreen() {
  const { t } = useTranslation('cardSets');
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  // The sets as of opening, so that a deleted set stays on screen during the exit transition.
  const [cardSets] = useState(useDatabaseQuery(readCustomCardSets));
  if (!parameters.success) return <NotFoundScreen />;

  const { customId, activity } = parameters.data;
  const cardSet = cardSets.find(({ id }) => id === customId);
  if (customId !== undefined && !cardSet) return <NotFoundScreen />;

  const defaultName = findUnusedName(
    cardSets.filter(({ id }) => id !== customId),
    (setNumber) => t('editor.defaultName', { setNumber }),
  );
  return (
    <CardSetEditor key={customId} cardSet={cardSet} defaultName={defaultName} activity={activity} />
  );
}

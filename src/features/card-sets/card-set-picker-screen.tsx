import { useLocalSearchParams } from 'expo-router';

import { cardSetActivitySchema, type CardSetActivity } from '../../domain/card-sets';
import { useSelectedCardSet } from '../../hooks/use-card-sets';
import { NotFoundScreen } from '../../ui/screen/not-found-screen';
import { CardSetPicker } from './card-set-picker';
import { useCloseScreen } from './use-close-screen';

function ActivityPicker({ activity }: { activity: CardSetActivity }) {
  const { cardSet, isSelectionDeleted } = useSelectedCardSet(activity);
  const { closeScreen } = useCloseScreen();
  // The key resets the picker when the editor selects the set that it created.
  return (
    <CardSetPicker
      key={cardSet.id}
      activity={activity}
      storedCardSet={cardSet}
      isSelectionDeleted={isSelectionDeleted}
      onSaved={closeScreen}
    />
  );
}

export function CardSetPickerScreen() {
  const activity = cardSetActivitySchema.safeParse(useLocalSearchParams().activity);
  return activity.success ? <ActivityPicker activity={activity.data} /> : <NotFoundScreen />;
}

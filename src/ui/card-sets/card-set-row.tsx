import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSet, CardSetActivity } from '../../domain/card-sets';
import { getCardSetName } from '../../i18n/card-set-name';
import { Icon } from '../controls/icon';
import { Touchable } from '../controls/touchable';
import { useLayout } from '../layout/use-layout';
import { Notice } from '../surfaces/notice';
import { Text } from '../text/text';
import { spacing, textScaleLimits } from '../theme';
import { CardSetIcon } from './card-set-icon';

interface CardSetRowProps {
  activity: CardSetActivity;
  cardSet: CardSet;
  availablePoemNumbers: readonly number[];
  isSelectionDeleted: boolean;
}

/** Shows the selected card set in a `ListPanel`, and opens the picker. */
export function CardSetRow({
  activity,
  cardSet,
  availablePoemNumbers,
  isSelectionDeleted,
}: CardSetRowProps) {
  const { t } = useTranslation('poem');
  const { isNarrowForText } = useLayout();
  const name = getCardSetName(cardSet, t);
  const poemCount = t('poemCount', { count: availablePoemNumbers.length });
  const countText = (
    <Text variant="caption" size={14} maxScale={textScaleLimits.regular} color="textSecondary">
      {poemCount}
    </Text>
  );
  return (
    <View style={isSelectionDeleted && styles.withNotice}>
      <Touchable
        label={`${t('cardSets.label')}: ${name}, ${poemCount}`}
        onPress={() => router.navigate(`/card-sets?activity=${activity}`)}
        style={styles.row}
      >
        <CardSetIcon cardSet={cardSet} size={40} />
        <View style={styles.texts}>
          <Text variant="bodyBold">{t('cardSets.label')}</Text>
          <Text variant="caption" color="textSecondary" isUserText={cardSet.kind === 'custom'}>
            {name}
          </Text>
          {isNarrowForText && countText}
        </View>
        {!isNarrowForText && countText}
        <Icon glyph={CaretRightIcon} color="textSecondary" size={18} />
      </Touchable>
      {isSelectionDeleted && <Notice message={t('cardSets.deleted')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  withNotice: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});

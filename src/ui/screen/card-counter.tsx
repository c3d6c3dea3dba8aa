import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text/text';
import { spacing } from '../theme';

/** The `center` of a `Header` on an indigo background. */
export function CardCounter({ cardNumber, cardCount }: { cardNumber: number; cardCount: number }) {
  const { t } = useTranslation('poem');
  return (
    <View
      accessible
      role="heading"
      aria-label={t('cardPosition', { cardNumber, cardCount })}
      style={styles.counter}
    >
      <Text variant="score" size={32} maxScale={1} color="onInverse">
        {cardNumber}
      </Text>
      <Text variant="bodyBold" maxScale={1} color="onInverseMuted">
        {t('cardTotal', { cardCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
});

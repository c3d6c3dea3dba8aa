import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../../i18n/use-language';
import { Quantity } from '../../../ui/text/quantity';
import { Text } from '../../../ui/text/text';
import { textScaleLimits, type ColorName } from '../../../ui/theme';

interface PileTotalProps {
  label: string;
  cardCount: number;
  size: number;
  color?: ColorName;
}

export function PileTotal({ label, cardCount, size, color }: PileTotalProps) {
  const { t } = useTranslation('karuta');
  const counterWord = useLanguage() === 'ja' ? t('units.cards') : undefined;
  return (
    <View accessible aria-label={`${label}: ${cardCount}`} role="group" style={styles.total}>
      <Text variant="label" maxScale={textScaleLimits.tight}>
        {label}
      </Text>
      <Quantity
        value={cardCount}
        unit={counterWord}
        size={size}
        maxScale={1}
        color={color}
        accessible={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center' },
});

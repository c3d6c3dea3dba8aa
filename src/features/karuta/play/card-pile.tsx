import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/arrays';
import { useLanguage } from '../../../i18n/use-language';
import { CardBack } from '../../../ui/cards/card-back';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { Quantity } from '../../../ui/text/quantity';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { colors, textScaleLimits, type ColorName } from '../../../ui/theme';

const MIN_CARD_OFFSET = 5;
const MAX_CARD_OFFSET = 17;
const SPREAD_DEGREES = 16;

interface CardPileProps {
  cardCount: number;
  cardWidth: number;
  width: number;
}

/** Taken cards, spread face down. It shows as many as fit in `width`. */
export function CardPile({ cardCount, cardWidth, width }: CardPileProps) {
  const height = getCardHeight(cardWidth);
  const spreadWidth = width - cardWidth;
  const shownCount = Math.min(cardCount, Math.floor(spreadWidth / MIN_CARD_OFFSET) + 1);
  const gapCount = Math.max(1, shownCount - 1);
  const offset = Math.min(MAX_CARD_OFFSET, spreadWidth / gapCount);
  const middleIndex = (shownCount - 1) / 2;

  return (
    <View style={{ width, height }}>
      {cardCount === 0 && <View style={styles.outline} />}
      {createRange(shownCount).map((index) => {
        const left = spreadWidth / 2 + (index - middleIndex) * offset;
        const rotate = `${(SPREAD_DEGREES * (index - middleIndex)) / gapCount}deg`;
        return (
          <View key={index} style={[styles.card, { left, transform: [{ rotate }] }]}>
            <CardBack width={cardWidth} />
          </View>
        );
      })}
    </View>
  );
}

interface CardCountProps {
  label: string;
  cardCount: number;
  size: number;
  color?: ColorName;
}

export function CardCount({ label, cardCount, size, color }: CardCountProps) {
  const { t } = useTranslation('karuta');
  const counterWord = useLanguage() === 'ja' ? t('units.cards') : undefined;
  return (
    <View accessible aria-label={`${label}: ${cardCount}`} role="group" style={styles.count}>
      <Text variant="label" maxScale={textScaleLimits.tight}>
        {label}
      </Text>
      <Quantity
        value={cardCount}
        unit={counterWord}
        size={size / useTextScale()}
        color={color}
        accessible={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute' },
  outline: {
    flex: 1,
    borderRadius: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${colors.cardBorder}55`,
  },
  count: { alignItems: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/arrays';
import { CardBack } from '../../../ui/cards/card-back';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { colors } from '../../../ui/theme';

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

const styles = StyleSheet.create({
  card: { position: 'absolute' },
  outline: {
    flex: 1,
    borderRadius: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${colors.cardBorder}77`,
    backgroundColor: `${colors.cardBorder}14`,
  },
});

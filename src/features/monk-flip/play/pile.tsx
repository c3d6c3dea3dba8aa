import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardBack } from '../../../ui/cards/card-back';
import { Text } from '../../../ui/text/text';
import { colors, radii, textScaleLimits } from '../../../ui/theme';
import { CardAnchor } from './card-anchors';

export const PILE_WIDTH = 60;
const LARGE_PILE_WIDTH = 124;
const CARD_WIDTH_RATIO = 0.42;
/** Each drawn card appears once the pile has `minCount` cards. */
const DRAWN_CARDS = [
  { minCount: 10, rotate: '-44deg' },
  { minCount: 5, rotate: '44deg' },
  { minCount: 3, rotate: '-22deg' },
  { minCount: 2, rotate: '22deg' },
  { minCount: 1, rotate: '0deg' },
];

export function Pile({ cardCount, isLarge }: { cardCount: number; isLarge: boolean }) {
  const { t } = useTranslation(['monkFlip', 'poem']);
  const width = isLarge ? LARGE_PILE_WIDTH : PILE_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('play.pile')}: ${t('poem:cardCount', { count: cardCount })}`}
      style={[styles.pile, { width }]}
    >
      <CardAnchor name="pile" style={[styles.disc, { width, height: width }]}>
        {DRAWN_CARDS.filter(({ minCount }) => cardCount >= minCount).map(({ rotate }) => (
          <View key={rotate} style={[styles.card, { transform: [{ rotate }] }]}>
            <CardBack width={width * CARD_WIDTH_RATIO} />
          </View>
        ))}
        <View style={cardCount > 0 && [styles.countBadge, { minWidth: width * CARD_WIDTH_RATIO }]}>
          <Text variant="score" size={isLarge ? 32 : 17} maxScale={1} align="center">
            {cardCount}
          </Text>
        </View>
      </CardAnchor>
      <Text variant="label" size={isLarge ? 16 : 13} maxScale={textScaleLimits.regular}>
        {t('play.pile')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pile: { alignItems: 'center', gap: 2 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  card: { position: 'absolute', top: '12%', transformOrigin: '50% 90%' },
  countBadge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    paddingHorizontal: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
});

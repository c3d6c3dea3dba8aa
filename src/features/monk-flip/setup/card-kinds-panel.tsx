import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { BASIC_CARD_KINDS, EXAMPLE_POEM_NUMBERS } from '../../../domain/monk-flip/example-cards';
import { Tatami } from '../../../ui/art/tatami';
import { ReadingCard } from '../../../ui/cards/reading-card';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { PhraseText } from '../../../ui/text/phrase-text';
import { radii, spacing, textScaleLimits } from '../../../ui/theme';

/** Relative to the width of the panel. */
const CARD_WIDTH_RATIO = 0.27;

/** Shows the effect of each kind of card. */
export function CardKindsPanel() {
  const { t } = useTranslation('rules');
  const cardWidth = Math.round(useContentSize().endColumnWidth * CARD_WIDTH_RATIO);
  return (
    <Tatami style={styles.panel}>
      {BASIC_CARD_KINDS.map((cardKind) => (
        <View key={cardKind} style={styles.cardKind}>
          <ReadingCard poem={getPoem(EXAMPLE_POEM_NUMBERS[cardKind])} width={cardWidth} />
          <PhraseText variant="label" maxScale={textScaleLimits.regular} align="center">
            {t(`monkFlip.${cardKind}.title`)}
          </PhraseText>
        </View>
      ))}
    </Tatami>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
  },
  cardKind: { flex: 1, alignItems: 'center', gap: spacing.xs },
});

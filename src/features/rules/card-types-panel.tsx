import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { ReadingCard } from '../../ui/cards/reading-card';
import { TakingCard } from '../../ui/cards/taking-card';
import { Panel } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { spacing, textScaleLimits } from '../../ui/theme';

const EXAMPLE_POEM_NUMBER = 17;
const CARD_WIDTH = 116;

function CardType({ type, children }: { type: 'readingCard' | 'takingCard'; children: ReactNode }) {
  const { t } = useTranslation('rules');
  return (
    <View style={styles.cardType}>
      <View style={styles.card}>{children}</View>
      <Text variant="bodyBold" maxScale={textScaleLimits.regular} align="center">
        {t(`cards.${type}.title`)}
      </Text>
      <PhraseText variant="caption" color="textSecondary" align="center">
        {t(`cards.${type}.body`)}
      </PhraseText>
    </View>
  );
}

/** Introduces the two cards of a poem to someone who has never seen a set. */
export function CardTypesPanel() {
  const { t } = useTranslation('rules');
  const poem = getPoem(EXAMPLE_POEM_NUMBER);
  return (
    <Panel>
      <Text role="heading" variant="heading">
        {t('cards.title')}
      </Text>
      <View style={styles.row}>
        <CardType type="readingCard">
          <ReadingCard poem={poem} width={CARD_WIDTH} />
        </CardType>
        <CardType type="takingCard">
          <TakingCard poem={poem} width={CARD_WIDTH} noVoicingMarks />
        </CardType>
      </View>
      <PhraseText size={15} color="textSecondary">
        {t('cards.body')}
      </PhraseText>
      <PhraseText size={15} color="textSecondary">
        {t('cards.spelling')}
      </PhraseText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  cardType: { flex: 1 },
  card: { alignSelf: 'center', marginBottom: spacing.xs },
});

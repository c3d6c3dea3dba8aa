import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FlashcardResult } from '../../domain/flashcards';
import { formatSeconds } from '../../i18n/format-seconds';
import { Character } from '../../ui/art/character';
import { useLayout } from '../../ui/layout/use-layout';
import { FlowerCircle } from '../../ui/results/flower-circle';
import { Text } from '../../ui/text/text';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { spacing } from '../../ui/theme';

const TIME_SIZE_RATIO = 0.21;

function getIllustrationSize(layout: ReturnType<typeof useLayout>): number {
  if (layout.isShort || layout.isNarrowForText) return 140;
  return layout.isTablet ? 230 : 156;
}

export function ResultsSummary({ heading, result }: { heading: string; result: FlashcardResult }) {
  const { t } = useTranslation('flashcards');
  const size = getIllustrationSize(useLayout());
  const cardCount = result.poemNumbers.length;
  const recalledCount = cardCount - result.missedPoemNumbers.length;
  const seconds = formatSeconds(result.totalTimeMs);
  const summary = t('results.summary', { recalledCount, cardCount, seconds });
  useAnnouncement(`${heading}, ${summary}`);

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title" align="center" maxScale={1.15}>
        {heading}
      </Text>
      <View style={styles.illustrations}>
        <Character
          name={recalledCount === cardCount ? 'rabbit-cheering' : 'rabbit-greeting'}
          height={size}
        />
        <FlowerCircle size={size} label={summary}>
          <Text variant="label" size={12} color="textSecondary" maxScale={1}>
            {t('results.recalledCount', { recalledCount, cardCount })}
          </Text>
          <Text variant="score" size={size * TIME_SIZE_RATIO} color="primary" maxScale={1}>
            {seconds}
          </Text>
          <Text variant="label" color="textSecondary" maxScale={1}>
            {t('results.totalUnit')}
          </Text>
        </FlowerCircle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  illustrations: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});

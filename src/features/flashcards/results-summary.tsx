import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FlashcardResult } from '../../domain/flashcards';
import { formatSeconds } from '../../i18n/format-seconds';
import { ScoreSummary } from '../../ui/results/score-summary';
import { Text } from '../../ui/text/text';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { spacing, textScaleLimits } from '../../ui/theme';

export function ResultsSummary({ heading, result }: { heading: string; result: FlashcardResult }) {
  const { t } = useTranslation('flashcards');
  const cardCount = result.poemNumbers.length;
  const recalledCount = cardCount - result.missedPoemNumbers.length;
  const seconds = formatSeconds(result.totalTimeMs);
  const summary = t('results.summary', { recalledCount, cardCount, seconds });
  useAnnouncement(`${heading}, ${summary}`);

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title" align="center" maxScale={textScaleLimits.tight}>
        {heading}
      </Text>
      <ScoreSummary
        pose={recalledCount === cardCount ? 'cheering' : 'greeting'}
        label={summary}
        caption={t('results.recalledCount', { recalledCount, cardCount })}
        score={seconds}
        unit={t('results.totalUnit')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});

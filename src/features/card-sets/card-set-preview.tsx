import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { ReadingCard } from '../../ui/cards/reading-card';
import { useContentSize } from '../../ui/layout/use-content-size';
import { SectionHeader } from '../../ui/text/section-header';
import { spacing } from '../../ui/theme';

const COLUMN_COUNT = 3;
const MAX_CARD_COUNT = 2 * COLUMN_COUNT;
const CARD_GAP = spacing.sm;

/** The first reading cards of a set, in the second of `Columns`. */
export function CardSetPreview({ poemNumbers }: { poemNumbers: readonly number[] }) {
  const { t } = useTranslation('cardSets');
  const { endColumnWidth } = useContentSize();
  const cardWidth = Math.floor((endColumnWidth - (COLUMN_COUNT - 1) * CARD_GAP) / COLUMN_COUNT);
  const remainingCount = poemNumbers.length - MAX_CARD_COUNT;

  return (
    <>
      <SectionHeader
        title={t('picker.preview')}
        note={remainingCount > 0 ? t('picker.remainingCount', { remainingCount }) : undefined}
      />
      <View style={styles.grid}>
        {poemNumbers.slice(0, MAX_CARD_COUNT).map((poemNumber) => (
          <ReadingCard key={poemNumber} poem={getPoem(poemNumber)} width={cardWidth} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});

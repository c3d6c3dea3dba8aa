import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POEMS } from '../../content/poems';
import type { MasterySummary } from '../../db/progress-summary';
import { countRemainingPoems, getTitleKind, TITLES, type Title } from '../../domain/study/titles';
import { Button } from '../../ui/controls/button';
import { Tag } from '../../ui/indicators/tag';
import { useLayout } from '../../ui/layout/use-layout';
import { TitleSeal } from '../../ui/results/seal';
import { Sheet } from '../../ui/screen/sheet';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

function TitleRow({ title, summary }: { title: Title; summary: MasterySummary }) {
  const { t } = useTranslation(['progress', 'poem']);
  const { isNarrowForText } = useLayout();
  const isEarned = summary.earnedTitleIds.includes(title.id);
  const name = t(`poem:titles.${title.id}`);
  const requirement = t(`titles.requirements.${getTitleKind(title)}`, {
    poemCount: title.requiredCount,
  });
  const status = isEarned
    ? t('titles.earned')
    : t('titles.remaining', {
        poemCount: countRemainingPoems(title, POEMS, summary.progressByPoem),
      });
  const statusTag = <Tag label={status} tone={isEarned ? 'accent' : 'secondary'} />;

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}, ${requirement}, ${status}`}
      style={styles.row}
    >
      <TitleSeal titleId={title.id} isEarned={isEarned} size={44} />
      <View style={styles.texts}>
        <View style={styles.wrappingRow}>
          <Text variant="heading" size={17}>
            {name}
          </Text>
          {!isNarrowForText && statusTag}
        </View>
        <PhraseText variant="caption" color="textSecondary">
          {requirement}
        </PhraseText>
        {isNarrowForText && <View style={styles.wrappingRow}>{statusTag}</View>}
      </View>
    </View>
  );
}

export function TitlesSheet({
  summary,
  onClose,
}: {
  summary: MasterySummary;
  onClose: () => void;
}) {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <Sheet title={t('titles.heading')} onClose={onClose}>
      <View role="list" style={styles.list}>
        {TITLES.map((title) => (
          <TitleRow key={title.id} title={title} summary={summary} />
        ))}
      </View>
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.xxs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});

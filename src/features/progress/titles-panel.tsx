import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POEMS } from '../../content/poems';
import type { MasterySummary } from '../../db/progress-summary';
import {
  countRemainingPoems,
  findHighestTitle,
  findNextTitle,
  getTitleKind,
  TITLES,
} from '../../domain/study/titles';
import { Touchable } from '../../ui/controls/touchable';
import { TitleSeal } from '../../ui/results/seal';
import { Panel } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { PanelHeader } from './panel-header';
import { TitlesSheet } from './titles-sheet';
import { useGridMetrics } from './use-grid-metrics';

export const TitlesPanel = memo(function TitlesPanel({ summary }: { summary: MasterySummary }) {
  const { t } = useTranslation(['progress', 'poem']);
  const { sealSize, maxTextScale } = useGridMetrics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { earnedTitleIds, progressByPoem } = summary;
  const highestTitle = findHighestTitle(earnedTitleIds);
  const nextTitle = findNextTitle(earnedTitleIds);
  const nextTitleMessage = nextTitle
    ? t('titles.next', {
        title: t(`poem:titles.${nextTitle.id}`),
        count: countRemainingPoems(nextTitle, POEMS, progressByPoem),
      })
    : t('titles.allEarned');

  return (
    <Panel style={styles.panel}>
      <PanelHeader
        label={t('titles.label')}
        value={
          <Text variant="heading" size={19}>
            {highestTitle ? t(`poem:titles.${highestTitle.id}`) : t('titles.none')}
          </Text>
        }
        trailing={
          <PhraseText variant="caption" color="textSecondary">
            {nextTitleMessage}
          </PhraseText>
        }
      />
      <Touchable
        label={t('titles.showAll', {
          earnedCount: earnedTitleIds.length,
          titleCount: TITLES.length,
        })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.seals}
      >
        {TITLES.map((title) => (
          <View key={title.id} style={styles.seal}>
            <TitleSeal
              titleId={title.id}
              isEarned={earnedTitleIds.includes(title.id)}
              size={sealSize}
            />
            <Text variant="micro" color="textSecondary" maxScale={maxTextScale}>
              {t(`titles.captions.${getTitleKind(title)}`, { poemCount: title.requiredCount })}
            </Text>
          </View>
        ))}
      </Touchable>
      {isSheetOpen && <TitlesSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: 10 },
  seals: { flexDirection: 'row', justifyContent: 'space-between' },
  seal: { alignItems: 'center', gap: spacing.xxs },
});

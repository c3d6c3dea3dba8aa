import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../domain/poem';
import { getAuthorName } from '../../domain/poem-text/author-name';
import { useSettings } from '../../hooks/use-settings';
import { useLanguage } from '../../i18n/use-language';
import { ReadingCard } from '../../ui/cards/reading-card';
import { TakingCard } from '../../ui/cards/taking-card';
import { useLayout } from '../../ui/layout/use-layout';
import { PoemLines } from '../../ui/poem/poem-lines';
import { Romanization } from '../../ui/poem/romanization';
import { Panel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

const THUMBNAIL_WIDTH = 58;
const CARD_WIDTH = 136;

export const CardPreview = memo(function CardPreview({ poem }: { poem: Poem }) {
  const { t } = useTranslation('poem');
  const [{ noVoicingMarks }] = useSettings();
  const { isTablet, isShort, isNarrowForText } = useLayout();
  const language = useLanguage();

  const author = getAuthorName(poem, language);
  const showsBothCards = isTablet && !isShort;

  return (
    <Panel style={!showsBothCards && styles.row}>
      {showsBothCards && (
        <View style={styles.cards}>
          <ReadingCard poem={poem} width={CARD_WIDTH} />
          <TakingCard poem={poem} width={CARD_WIDTH} noVoicingMarks={noVoicingMarks} />
        </View>
      )}
      {!showsBothCards && !isNarrowForText && (
        <TakingCard poem={poem} width={THUMBNAIL_WIDTH} noVoicingMarks={noVoicingMarks} />
      )}
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {`${t('number', { poemNumber: poem.number })}  ${author}`}
        </Text>
        <PoemLines poem={poem} fontSize={16} />
        <Romanization poem={poem} verse="both" variant="micro" />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 2 },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../domain/poem';
import { useSettings } from '../../hooks/use-settings';
import { useLanguage } from '../../i18n/use-language';
import { TakingCard } from '../../ui/cards/taking-card';
import { useLayout } from '../../ui/layout/use-layout';
import { PoemLines } from '../../ui/poem/poem-lines';
import { Panel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';

const CARD_WIDTH = 58;

export const CardPreview = memo(function CardPreview({ poem }: { poem: Poem }) {
  const { t } = useTranslation('poem');
  const [{ noVoicingMarks }] = useSettings();
  const { isNarrowForText } = useLayout();
  const author = useLanguage() === 'ja' ? poem.author : poem.authorEnglish;
  return (
    <Panel style={styles.panel}>
      {!isNarrowForText && (
        <TakingCard poem={poem} width={CARD_WIDTH} noVoicingMarks={noVoicingMarks} />
      )}
      <View accessible style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {`${t('number', { poemNumber: poem.number })}  ${author}`}
        </Text>
        <PoemLines poem={poem} fontSize={16} />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { getAuthorName } from '../../domain/poem-text/author-name';
import { getPhrases } from '../../domain/poem-text/phrases';
import { useLanguage } from '../../i18n/use-language';
import { PoetAvatar } from '../../ui/poem/poet-avatar';
import { Romanization } from '../../ui/poem/romanization';
import { Panel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

/** Shows which poem a number of the grid stands for. */
export const PoemPreview = memo(function PoemPreview({ poemNumber }: { poemNumber: number }) {
  const { t } = useTranslation('poem');
  const language = useLanguage();
  const poem = getPoem(poemNumber);

  return (
    <Panel accessible style={styles.panel}>
      <PoetAvatar poem={poem} size={44} />
      <View style={styles.texts}>
        <Text variant="label" size={13} color="textSecondary">
          {t('number', { poemNumber })}　{getAuthorName(poem, language)}
        </Text>
        <View style={styles.verse}>
          {getPhrases(poem, 'kanji', 'upper').map((phrase, index) => (
            <Text key={index} variant="poem" size={16} style={styles.phrase}>
              {phrase}
            </Text>
          ))}
        </View>
        <Romanization poem={poem} verse="upper" separator=" " variant="micro" />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  texts: { flex: 1 },
  verse: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxs },
  phrase: { maxWidth: '100%' },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toRomaji } from 'wanakana';

import type { Poem } from '../../../domain/poem';
import { getPhrases, VERSES, type Verse } from '../../../domain/poem-text/phrases';
import { romanizeSounds } from '../../../domain/poem-text/romanized-sounds';
import { useLanguage } from '../../../i18n/use-language';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { getReadingAccessibilityProps } from '../../../ui/poem/reading-accessibility';
import { Romanization } from '../../../ui/poem/romanization';
import { Text, TextSpan } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';

function SourceText({ poem }: { poem: Poem }) {
  const { t } = useTranslation('poemDetail');
  const anthologies: Record<string, string> = t('anthologies', { returnObjects: true });
  const sections: Record<string, string> = t('anthologySections', { returnObjects: true });
  return (
    <Text variant="caption" color="textSecondary" style={styles.wrappingItem}>
      <TextSpan color="accentText">{t('source')}</TextSpan>{' '}
      {t('sourceValue', {
        anthology: anthologies[poem.source] ?? poem.source,
        section: sections[poem.sourceSection] ?? poem.sourceSection,
      })}
    </Text>
  );
}

function DecidingSyllables({ poem, verse }: { poem: Poem; verse: Verse }) {
  const { t } = useTranslation('poemDetail');
  const isEnglish = useLanguage() === 'en';
  const isUpper = verse === 'upper';
  return (
    <View style={styles.decidingItem}>
      <Text variant="micro" color="textSecondary">
        {t(`${verse}Verse`)}
      </Text>
      <DecidingText deciding={isUpper ? poem.decidingUpper : poem.decidingLower} fontSize={17} />
      {isEnglish && (
        <Text variant="label" size={13} color="primary">
          {/* Players hear the upper syllables, and read the lower ones from the card. */}
          {isUpper ? romanizeSounds(poem, 0, poem.decidingLength) : toRomaji(poem.decidingLower)}
        </Text>
      )}
    </View>
  );
}

/** The deciding syllables, the source and the readings. */
export const PoemSummary = memo(function PoemSummary({ poem }: { poem: Poem }) {
  const { t } = useTranslation(['poemDetail', 'poem']);

  return (
    <View style={styles.summary}>
      <View style={[styles.row, styles.facts]}>
        <View accessible style={[styles.row, styles.wrappingItem]}>
          <Text variant="label" size={13} color="accentText">
            {t('poem:decidingSyllables')}
          </Text>
          <View style={[styles.row, styles.wrappingItem]}>
            {VERSES.map((verse) => (
              <DecidingSyllables key={verse} poem={poem} verse={verse} />
            ))}
          </View>
        </View>
        <SourceText poem={poem} />
      </View>
      <View {...getReadingAccessibilityProps(poem.modernReading)}>
        {VERSES.map((verse) => (
          <View key={verse} style={styles.row}>
            {getPhrases(poem, 'modern', verse).map((phrase, index) => (
              <Text key={index} size={14} color="textSecondary">
                {phrase}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Romanization poem={poem} verse="both" size={14} />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: 6, paddingHorizontal: spacing.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  facts: { justifyContent: 'space-between', rowGap: 6 },
  wrappingItem: { maxWidth: '100%' },
  decidingItem: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxs,
  },
});

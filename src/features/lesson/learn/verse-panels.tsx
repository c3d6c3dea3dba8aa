import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { splitLowerText, splitUpperKana } from '../../../domain/poem-text/deciding-syllables';
import { getModernReading, getPhrases } from '../../../domain/poem-text/phrases';
import { useLanguage } from '../../../i18n/use-language';
import { Character } from '../../../ui/art/character';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Romanization } from '../../../ui/poem/romanization';
import { Divider, Panel } from '../../../ui/surfaces/panel';
import { RabbitHint } from '../../../ui/surfaces/rabbit-hint';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text } from '../../../ui/text/text';
import { colors, radii, spacing } from '../../../ui/theme';
import { formatDecidingSyllables } from '../poem-labels';
import { PoemMeaning } from '../poem-meaning';

function InlineTip({ tip }: { tip: string }) {
  return (
    <View style={styles.tip}>
      <View style={styles.rabbitFace}>
        <Character name="rabbit-greeting" height={64} />
      </View>
      <PhraseText variant="caption" size={15} style={styles.tipText}>
        {tip}
      </PhraseText>
    </View>
  );
}

interface UpperVersePanelProps {
  poem: Poem;
  /** Moves the tip from the panel to a speech bubble below it. */
  hasLargeTip: boolean;
}

export const UpperVersePanel = memo(function UpperVersePanel({
  poem,
  hasLargeTip,
}: UpperVersePanelProps) {
  const { t } = useTranslation('learn');
  const syllables = formatDecidingSyllables(poem, useLanguage());
  const tip = t('decidingTip', { syllables });
  return (
    <>
      <Panel style={styles.panel}>
        <View style={styles.verse}>
          <Text variant="label" size={13} color="accentText">
            {t('upperReading', { author: poem.authorEnglish })}
          </Text>
          <DecidingText
            {...splitUpperKana(poem)}
            reading={getModernReading(poem, 'upper')}
            fontSize={16}
          />
          <Romanization poem={poem} verse="upper" />
        </View>
        {!hasLargeTip && <InlineTip tip={tip} />}
      </Panel>
      {hasLargeTip && (
        <RabbitHint pose="greeting" rabbitHeight={140}>
          <PhraseText variant="bodyBold">{tip}</PhraseText>
        </RabbitHint>
      )}
    </>
  );
});

export function LowerVersePanel({ poem }: { poem: Poem }) {
  const { t } = useTranslation('poem');
  return (
    <Panel style={styles.panel}>
      <View style={styles.verse}>
        <Text variant="label" size={13} color="accentText">
          {t('lowerVerse')}
        </Text>
        <DecidingText
          {...splitLowerText(poem)}
          reading={getModernReading(poem, 'lower')}
          fontSize={19}
        />
        <View aria-hidden style={styles.reading}>
          {getPhrases(poem, 'modern', 'lower').map((phrase) => (
            <Text key={phrase} variant="caption" size={14} color="textSecondary">
              {phrase}
            </Text>
          ))}
        </View>
        <Romanization poem={poem} verse="lower" />
      </View>
      <Divider />
      <PoemMeaning poemNumber={poem.number} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: spacing.sm },
  verse: { gap: 2 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rabbitFace: {
    width: 38,
    height: 38,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.secondaryMuted,
  },
  tipText: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { useLanguage } from '../../../i18n/use-language';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { formatDecidingSyllables } from '../poem-labels';

/** The padding of the box around the syllables. */
const BOX_MARGIN_EM = 0.5;

interface DecidingSyllablesProps {
  poem: Poem;
  /** The size before text scaling. The syllables shrink to fit `maxWidth` on one line. */
  fontSize: number;
  maxWidth: number;
}

export function DecidingSyllables({ poem, fontSize, maxWidth }: DecidingSyllablesProps) {
  const language = useLanguage();
  const unscaledWidth = (poem.decidingUpper.length + BOX_MARGIN_EM) * fontSize;
  return (
    <View style={styles.syllables}>
      <DecidingText
        deciding={poem.decidingUpper}
        reading={poem.decidingUpper}
        fontSize={fontSize}
        maxScale={maxWidth / unscaledWidth}
      />
      {language === 'en' && (
        <Text color="textSecondary">{formatDecidingSyllables(poem, language)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  syllables: { flex: 1, alignItems: 'center', gap: spacing.xxs },
});

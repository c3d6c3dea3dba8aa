import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { useLanguage } from '../../../i18n/use-language';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { formatDecidingSyllables } from '../poem-labels';

export function DecidingSyllables({ poem, fontSize }: { poem: Poem; fontSize: number }) {
  const language = useLanguage();
  return (
    <View style={styles.syllables}>
      <DecidingText
        deciding={poem.decidingUpper}
        reading={poem.decidingUpper}
        fontSize={fontSize}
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

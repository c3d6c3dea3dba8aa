import { StyleSheet, View } from 'react-native';

import type { QuestionType } from '../../../domain/lesson/lesson';
import type { Poem } from '../../../domain/poem';
import { useLanguage } from '../../../i18n/use-language';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { formatDecidingSyllables } from '../poem-labels';
import type { VerseAudio } from '../use-verse-audio';

export interface PromptProps {
  poem: Poem;
  type: QuestionType;
  /** Null until the question is answered. */
  isCorrect: boolean | null;
  audio: VerseAudio;
}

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

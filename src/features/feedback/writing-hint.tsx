import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { useLayout } from '../../ui/layout/use-layout';
import { SpeechBubble } from '../../ui/surfaces/speech-bubble';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

export function WritingHint({ kind }: { kind: 'bug' | 'request' }) {
  const { t } = useTranslation('feedback');
  const { isShort, isNarrowForText } = useLayout();
  return (
    <View style={styles.row}>
      <Character
        name={kind === 'bug' ? 'rabbit-thinking' : 'rabbit-greeting'}
        height={isShort || isNarrowForText ? 64 : 120}
      />
      <SpeechBubble style={styles.bubble}>
        <Text size={15}>{t(`hints.${kind}`)}</Text>
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: { flex: 1 },
});

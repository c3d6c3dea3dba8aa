import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { SpeechBubble } from '../../ui/surfaces/speech-bubble';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

export function FirstLessonHint() {
  const { t } = useTranslation('progress');
  const { isNarrowForText } = useLayout();
  return (
    <Columns
      start={
        <View style={styles.guide}>
          <Character name="rabbit-greeting" height={isNarrowForText ? 72 : 96} />
          <SpeechBubble style={styles.bubble}>
            <Text variant="label" size={15}>
              {t('empty.message')}
            </Text>
          </SpeechBubble>
        </View>
      }
      end={
        <View style={styles.action}>
          <Button label={t('empty.action')} onPress={() => router.navigate('/courses')} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  guide: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: { flex: 1 },
  action: { flexGrow: 1, justifyContent: 'center' },
});

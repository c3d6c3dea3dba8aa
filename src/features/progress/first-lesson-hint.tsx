import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { RabbitHint } from '../../ui/surfaces/rabbit-hint';
import { PhraseText } from '../../ui/text/phrase-text';

export function FirstLessonHint() {
  const { t } = useTranslation('progress');
  const { isNarrowForText } = useLayout();
  return (
    <Columns
      start={
        <RabbitHint pose="greeting" rabbitHeight={isNarrowForText ? 60 : 96}>
          <PhraseText variant="label" size={15}>
            {t('empty.message')}
          </PhraseText>
        </RabbitHint>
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
  action: { flexGrow: 1, justifyContent: 'center' },
});

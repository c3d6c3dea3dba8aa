import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { useLayout } from '../../ui/layout/use-layout';
import { spacing } from '../../ui/theme';

export function AnswerButtons({ onAnswer }: { onAnswer: (isRecalled: boolean) => void }) {
  const { t } = useTranslation('flashcards');
  const { isNarrowForText } = useLayout();
  return (
    <View style={styles.row}>
      <Button variant="secondary" label={t('play.missed')} onPress={() => onAnswer(false)} />
      <Button
        label={t('play.recalled')}
        trailingIcon={isNarrowForText ? undefined : CaretRightIcon}
        onPress={() => onAnswer(true)}
        style={styles.recalledButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  recalledButton: { flexGrow: 1 },
});

import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPresetCardSet } from '../../content/card-sets';
import { DEFAULT_CARD_SET_ID } from '../../domain/card-sets';
import { findNextReview, selectNewPoemNumbers } from '../../domain/lesson/lesson-plans';
import type { StudyContext } from '../../domain/lesson/questions';
import { formatDueDate } from '../../i18n/due-date';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/controls/icon';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

export function NothingDueScreen({ context }: { context: StudyContext }) {
  const { t } = useTranslation('lesson');
  const { t: tPoem } = useTranslation('poem');
  const course = getPresetCardSet(DEFAULT_CARD_SET_ID);
  const hasNewPoems = selectNewPoemNumbers(course, context).length > 0;
  const nextReview = findNextReview(context);

  return (
    <Screen
      header={<Header title={t('review.title')} />}
      footer={
        <Button
          label={t(hasNewPoems ? 'review.learnNew' : 'practice.start')}
          trailingIcon={CaretRightIcon}
          onPress={() => router.replace(`/${hasNewPoems ? 'learn' : 'practice'}/${course.id}`)}
        />
      }
    >
      <EmptyState title={t('review.empty')} message={nextReview ? undefined : t('review.firstUse')}>
        {nextReview && (
          <View accessible style={styles.nextReview}>
            <Icon glyph={CalendarCheckIcon} color="textSecondary" size={20} />
            <Text color="textSecondary">{t('nextReview')}</Text>
            <Text variant="bodyBold" color="textSecondary" align="center">
              {t('review.nextDate', {
                dueDate: formatDueDate(nextReview.date, context.today, tPoem),
                poemCount: tPoem('poemCount', { count: nextReview.poemCount }),
              })}
            </Text>
          </View>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nextReview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});

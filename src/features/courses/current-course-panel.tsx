import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCourseBounds, type NumberedCourse } from '../../domain/card-sets';
import { selectNewPoemNumbers } from '../../domain/lesson/lesson-plans';
import type { StudyContext } from '../../domain/lesson/questions';
import { filterByStudyStatus, getLevel } from '../../domain/study/progress';
import { CardSetIcon } from '../../ui/card-sets/card-set-icon';
import { Button } from '../../ui/controls/button';
import { useContentSize } from '../../ui/layout/use-content-size';
import { Panel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { useTextScale } from '../../ui/text/text-scale';
import { levelColors, spacing } from '../../ui/theme';
import { getCourseStatus, useCourseLink } from './use-course-link';

/** At text scale 1. A narrower column gets a smaller book and title. */
const MIN_REGULAR_WIDTH = 278;

/** Wraps before `value`, not inside it. */
function StatusCount({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.count}>
      <Text variant="caption">{label}</Text>
      <Text variant="label" size={13}>
        {value}
      </Text>
    </View>
  );
}

interface CurrentCoursePanelProps {
  course: NumberedCourse;
  context: StudyContext;
}

export function CurrentCoursePanel({ course, context }: CurrentCoursePanelProps) {
  const { t } = useTranslation(['courses', 'poem']);
  const isNarrowForText = useContentSize().columnWidth / useTextScale() < MIN_REGULAR_WIDTH;
  const { counts, label, openCourse } = useCourseLink(getCourseStatus(course, context));
  const { progressByPoem } = context;
  const newCount = selectNewPoemNumbers(course, context).length;
  const learningCount = filterByStudyStatus(course.poemNumbers, progressByPoem, 'learning').length;
  const range = t('range', getCourseBounds(course));
  const learningText = t('learningCount', { learningCount });
  const summaryLabel = `${range}, ${label}, ${t('poem:statuses.learning')} ${learningText}`;

  return (
    <Panel>
      <View accessible role="group" aria-label={summaryLabel} style={styles.summary}>
        <CardSetIcon cardSet={course} size={isNarrowForText ? 72 : 100} />
        <View style={styles.details}>
          <View style={styles.line}>
            <Text variant="heading" size={isNarrowForText ? 18 : 21}>
              {t('poem:cardSets.numbered', { courseNumber: course.courseNumber })}
            </Text>
            <Text variant="label" size={13} color="textSecondary">
              {range}
            </Text>
          </View>
          <View style={styles.levels}>
            {course.poemNumbers.map((poemNumber) => {
              const backgroundColor = levelColors[getLevel(progressByPoem.get(poemNumber))];
              return <View key={poemNumber} style={[styles.level, { backgroundColor }]} />;
            })}
          </View>
          <View style={styles.line}>
            <StatusCount label={t('poem:statuses.memorized')} value={t('fraction', counts)} />
            <StatusCount label={t('poem:statuses.learning')} value={learningText} />
          </View>
        </View>
      </View>
      <Button
        label={newCount > 0 ? t('learnNext', { count: newCount }) : t('practice')}
        trailingIcon={isNarrowForText ? undefined : CaretRightIcon}
        onPress={newCount > 0 ? openCourse : () => router.navigate(`/practice/${course.id}`)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  details: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  count: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xxs,
  },
  levels: { flexDirection: 'row', gap: 2 },
  level: { flex: 1, height: 14, borderRadius: 3 },
});

import { router } from 'expo-router';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomCardSet } from '../../domain/card-sets';
import { selectDuePoemNumbers } from '../../domain/lesson/lesson-plans';
import type { StudyContext } from '../../domain/lesson/questions';
import { countLockedPoems } from '../../domain/locks';
import { CardSetIcon } from '../../ui/card-sets/card-set-icon';
import { CustomCardSetRow } from '../../ui/card-sets/custom-card-set-row';
import { Icon, type IconGlyph } from '../../ui/controls/icon';
import { LinkRow } from '../../ui/controls/list-row';
import { LockBadge } from '../../ui/indicators/lock-badge';
import { ListPanel } from '../../ui/surfaces/panel';
import { colors, radii } from '../../ui/theme';
import { getCourseStatus, useCourseLink } from './use-course-link';

function RowIcon({ glyph }: { glyph: IconGlyph }) {
  return (
    <View style={[styles.leading, styles.disc]}>
      <Icon glyph={glyph} color="secondary" size={20} />
    </View>
  );
}

function CustomCourseRow({ course, context }: { course: CustomCardSet; context: StudyContext }) {
  const { t } = useTranslation('courses');
  const { counts, isLocked, label, openCourse } = useCourseLink(getCourseStatus(course, context));
  const lockedCount = countLockedPoems(course.poemNumbers, context.isUnlocked);

  return (
    <CustomCardSetRow
      cardSet={course}
      label={label}
      subtitle={t(lockedCount > 0 ? 'memorizedAndLocked' : 'memorized', { ...counts, lockedCount })}
      leading={
        <View style={styles.leading}>
          {isLocked ? <LockBadge /> : <CardSetIcon cardSet={course} size={44} />}
        </View>
      }
      onPress={openCourse}
    />
  );
}

interface PersonalCoursesPanelProps {
  customCourses: CustomCardSet[];
  context: StudyContext;
}

/** The due reviews and the custom sets. */
export function PersonalCoursesPanel({ customCourses, context }: PersonalCoursesPanelProps) {
  const { t } = useTranslation(['courses', 'cardSets']);
  const dueCount = selectDuePoemNumbers(context).length;
  const dueText = dueCount > 0 ? t('review.due', { count: dueCount }) : t('review.noneDue');
  return (
    <ListPanel>
      <LinkRow
        title={t('review.title')}
        subtitle={dueText}
        label={`${t('review.title')}, ${dueText}`}
        leading={<RowIcon glyph={ArrowsClockwiseIcon} />}
        onPress={() => router.navigate('/review')}
      />
      {customCourses.map((course) => (
        <CustomCourseRow key={course.id} course={course} context={context} />
      ))}
      <LinkRow
        title={t('cardSets:create')}
        subtitle={t('createHint')}
        leading={<RowIcon glyph={PlusIcon} />}
        onPress={() => router.navigate('/card-sets/edit')}
      />
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  leading: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.round, backgroundColor: colors.secondaryMuted },
});

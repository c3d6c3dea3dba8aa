import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCourseBounds, type CardSet } from '../../domain/card-sets';
import { CardSetCaption } from '../../ui/card-sets/card-set-caption';
import { CardSetIcon } from '../../ui/card-sets/card-set-icon';
import { Touchable } from '../../ui/controls/touchable';
import { LockBadge } from '../../ui/indicators/lock-badge';
import { panelSurface } from '../../ui/surfaces/panel';
import { artTints, radii, spacing } from '../../ui/theme';
import { useCourseLink, type CourseStatus } from './use-course-link';

const THEME_TINTS = {
  spring: artTints.pink,
  summer: artTints.teal,
  autumn: artTints.orange,
  winter: artTints.blue,
  love: artTints.pink,
  moon: artTints.purple,
  travel: artTints.green,
};

function CourseArt({ course }: { course: CardSet }) {
  if (course.kind !== 'theme') {
    return <CardSetIcon cardSet={course} size={course.kind === 'numbered' ? 72 : 42} />;
  }
  return (
    <View style={[styles.disc, { backgroundColor: THEME_TINTS[course.theme] }]}>
      <CardSetIcon cardSet={course} size={52} />
    </View>
  );
}

export const CourseTile = memo(function CourseTile(status: CourseStatus) {
  const { course } = status;
  const { t } = useTranslation('courses');
  const { counts, isLocked, label, openCourse } = useCourseLink(status);
  const hasPanel = course.kind === 'syllable' || course.kind === 'color';
  const ranges = course.kind === 'numbered' ? [t('shortRange', getCourseBounds(course))] : [];

  return (
    <Touchable label={label} onPress={openCourse} style={[styles.tile, hasPanel && styles.panel]}>
      <View>
        <CourseArt course={course} />
        {isLocked && !hasPanel && <LockBadge style={styles.artBadge} />}
      </View>
      <CardSetCaption cardSet={course} details={[...ranges, t('fraction', counts)]} />
      {isLocked && hasPanel && <LockBadge style={styles.panelBadge} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  panel: { ...panelSurface, borderRadius: radii.button, paddingVertical: spacing.sm },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  artBadge: { position: 'absolute', right: -6, bottom: -2 },
  panelBadge: { position: 'absolute', top: -9, right: -4 },
});

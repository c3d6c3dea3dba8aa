import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CardSet } from '../../domain/card-sets';
import type { StudyContext } from '../../domain/lesson/questions';
import { isCourseLocked } from '../../domain/locks';
import { filterByStudyStatus } from '../../domain/study/progress';
import { getCardSetName } from '../../i18n/card-set-name';

export interface CourseStatus {
  course: CardSet;
  memorizedCount: number;
  isLocked: boolean;
}

export function getCourseStatus(
  course: CardSet,
  { progressByPoem, isUnlocked }: StudyContext,
): CourseStatus {
  return {
    course,
    memorizedCount: filterByStudyStatus(course.poemNumbers, progressByPoem, 'memorized').length,
    isLocked: isCourseLocked(course, isUnlocked),
  };
}

/** Returns what a control needs to describe `course` and to open it. */
export function useCourseLink({ course, memorizedCount, isLocked }: CourseStatus) {
  const { t } = useTranslation(['courses', 'common']);
  const name = getCardSetName(course, useTranslation('poem').t);
  const counts = { memorizedCount, poemCount: course.poemNumbers.length };
  const description = `${name}, ${t('memorized', counts)}`;

  return {
    counts,
    isLocked,
    label: isLocked ? `${description}, ${t('common:locked')}` : description,
    openCourse: () => router.navigate(isLocked ? '/unlock' : `/learn/${course.id}`),
  };
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCustomCardSetId, type CardSet } from '../../domain/card-sets';
import { isCourseLocked } from '../../domain/locks';
import { useCardSets } from '../../hooks/use-card-sets';
import { useEntitlement } from '../../hooks/use-entitlement';
import { NotFoundScreen } from '../../ui/screen/not-found-screen';
import { NothingToStudyScreen } from './nothing-to-study-screen';

/** Renders `children` only when the route's `courseId` names a card set with poems to study. */
export function CourseGuard({ children }: { children: (course: CardSet) => ReactNode }) {
  const { t } = useTranslation('learn');
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const { isUnlocked } = useEntitlement();
  const course = useCardSets().find(({ id }) => id === courseId);

  if (!course) {
    const isDeleted = isCustomCardSetId(courseId);
    return isDeleted ? <NothingToStudyScreen title={t('deletedSet')} /> : <NotFoundScreen />;
  }
  if (isCourseLocked(course, isUnlocked)) return <Redirect href="/unlock" />;
  if (course.poemNumbers.length === 0) return <NothingToStudyScreen title={t('emptySet')} />;
  return children(course);
}

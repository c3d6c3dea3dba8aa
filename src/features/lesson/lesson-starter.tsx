import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readUnfinishedLesson } from '../../db/lessons';
import { toCalendarDate } from '../../domain/calendar-date';
import type { LessonPlan } from '../../domain/lesson/lesson';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useToday } from '../../hooks/use-today';
import { Button } from '../../ui/controls/button';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { useLessonStart } from './use-lesson-start';

interface LessonStarterProps {
  kind: 'practice' | 'review';
  courseId: string | null;
  hasPoems: boolean;
  createPlan: () => LessonPlan;
  onStart: () => void;
  /** Shown unless `hasPoems` is true. */
  fallback: ReactNode;
}

/**
 * On mount, resumes today's lesson of the same kind and course, or starts a new one. Its button
 * is seen only after a failed write, or when poems become due at midnight.
 */
export function LessonStarter({
  kind,
  courseId,
  hasPoems,
  createPlan,
  onStart,
  fallback,
}: LessonStarterProps) {
  const { t } = useTranslation('lesson');
  const today = useToday();
  const lesson = useDatabaseQuery(readUnfinishedLesson);
  const startLesson = useLessonStart(createPlan, onStart);
  const isResumable =
    lesson?.kind === kind &&
    lesson.courseId === courseId &&
    toCalendarDate(lesson.startedAt) === today;

  const openLesson = useEffectEvent(() => {
    if (isResumable) onStart();
    else if (hasPoems) startLesson();
  });
  useLayoutEffect(() => openLesson(), []);

  if (!hasPoems) return fallback;
  // After a successful write, the lesson replaces this screen before it mounts.
  return (
    <DeferredContent>
      <Screen
        header={<Header title={t(`${kind}.title`)} />}
        footer={<Button label={t(`${kind}.start`)} onPress={startLesson} />}
      >
        <EmptyState pose="reading" title={t(`${kind}.ready`)} />
      </Screen>
    </DeferredContent>
  );
}

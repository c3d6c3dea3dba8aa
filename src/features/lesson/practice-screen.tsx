import { Redirect } from 'expo-router';
import { useState } from 'react';

import type { CardSet } from '../../domain/card-sets';
import { planPracticeLesson, selectSeenPoemNumbers } from '../../domain/lesson/lesson-plans';
import { useStudyContext } from '../../hooks/use-study-context';
import { CourseGuard } from './course-guard';
import { LessonScreen } from './lesson-screen';
import { LessonStarter } from './lesson-starter';

function PracticeStarter({ course, onStart }: { course: CardSet; onStart: () => void }) {
  const context = useStudyContext();
  return (
    <LessonStarter
      kind="practice"
      courseId={course.id}
      hasPoems={selectSeenPoemNumbers(course, context).length > 0}
      createPlan={() => planPracticeLesson(course, context)}
      onStart={onStart}
      fallback={<Redirect href={`/learn/${course.id}`} />}
    />
  );
}

export function PracticeScreen() {
  const [hasStarted, setHasStarted] = useState(false);
  if (hasStarted) return <LessonScreen />;
  return (
    <CourseGuard>
      {(course) => <PracticeStarter course={course} onStart={() => setHasStarted(true)} />}
    </CourseGuard>
  );
}

import { router } from 'expo-router';

import type { CardSet } from '../../../domain/card-sets';
import { planNewLesson, selectNewPoemNumbers } from '../../../domain/lesson/lesson-plans';
import { useStudyContext } from '../../../hooks/use-study-context';
import { CourseGuard } from '../course-guard';
import { useLessonStart } from '../use-lesson-start';
import { LearnSteps } from './learn-steps';
import { PracticeOffer } from './practice-offer';

function LearnCourse({ course }: { course: CardSet }) {
  const context = useStudyContext();
  const startLesson = useLessonStart(
    () => planNewLesson(course, context),
    () => router.replace('/lesson'),
  );
  const poemNumbers = selectNewPoemNumbers(course, context);

  if (poemNumbers.length === 0) return <PracticeOffer course={course} />;
  return (
    <LearnSteps key={poemNumbers.join()} poemNumbers={poemNumbers} onStartLesson={startLesson} />
  );
}

export function LearnScreen() {
  return <CourseGuard>{(course) => <LearnCourse course={course} />}</CourseGuard>;
}

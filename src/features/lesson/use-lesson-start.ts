import { writeNewLesson } from '../../db/lessons';
import type { LessonPlan } from '../../domain/lesson/lesson';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';

/** Returns the function that stores a new lesson and then calls `onStart`. */
export function useLessonStart(createPlan: () => LessonPlan, onStart: () => void) {
  const { clock } = useServices();
  const runTransaction = useTransaction();
  return () =>
    runTransaction(
      (database) => writeNewLesson(database, createPlan(), clock.getCurrentTime()),
      onStart,
    );
}

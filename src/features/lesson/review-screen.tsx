import { useState } from 'react';

import { planReviewLesson, selectDuePoemNumbers } from '../../domain/lesson/lesson-plans';
import { useStudyContext } from '../../hooks/use-study-context';
import { LessonScreen } from './lesson-screen';
import { LessonStarter } from './lesson-starter';
import { NothingDueScreen } from './nothing-due-screen';

function ReviewStarter({ onStart }: { onStart: () => void }) {
  const context = useStudyContext();
  return (
    <LessonStarter
      kind="review"
      courseId={null}
      hasPoems={selectDuePoemNumbers(context).length > 0}
      createPlan={() => planReviewLesson(context)}
      onStart={onStart}
      fallback={<NothingDueScreen context={context} />}
    />
  );
}

export function ReviewScreen() {
  const [hasStarted, setHasStarted] = useState(false);
  return hasStarted ? <LessonScreen /> : <ReviewStarter onStart={() => setHasStarted(true)} />;
}

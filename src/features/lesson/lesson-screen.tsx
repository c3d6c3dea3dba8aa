import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readLatestLesson } from '../../db/lessons';
import { countAnsweredQuestions } from '../../domain/lesson/lesson';
import type { LessonSession, Question } from '../../domain/lesson/lesson';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Screen } from '../../ui/screen/screen';
import { NothingToStudyScreen } from './nothing-to-study-screen';
import { QuestionView } from './question/question-view';
import { ResultsScreen } from './results/results-screen';
import { StepHeader, type StepStatus } from './step-header';

function getStepStatus({ isCorrect }: Question, isCurrent: boolean): StepStatus {
  if (isCorrect === null) return isCurrent ? 'current' : 'upcoming';
  return isCorrect ? 'completed' : 'missed';
}

function LessonSteps({ lesson }: { lesson: LessonSession }) {
  const { t } = useTranslation('lesson');
  const { questions } = lesson;
  const [questionIndex, setQuestionIndex] = useState(countAnsweredQuestions(questions));
  if (questionIndex === questions.length) return <ResultsScreen lesson={lesson} />;

  return (
    <Screen
      contentWidth="full"
      coversBottomInset
      header={
        <StepHeader
          statuses={questions.map((question, index) =>
            getStepStatus(question, index === questionIndex),
          )}
          stepIndex={questionIndex}
          label={t('step', { stepNumber: questionIndex + 1, stepCount: questions.length })}
        />
      }
    >
      <QuestionView
        key={questionIndex}
        lesson={lesson}
        questionIndex={questionIndex}
        onNext={() => setQuestionIndex(questionIndex + 1)}
      />
    </Screen>
  );
}

/** Shows the stored lesson at its next question, or its results once it is finished. */
export function LessonScreen() {
  const { t } = useTranslation('lesson');
  const lesson = useDatabaseQuery(readLatestLesson);
  if (!lesson) return <NothingToStudyScreen title={t('noLesson')} />;
  return <LessonSteps key={lesson.id} lesson={lesson} />;
}

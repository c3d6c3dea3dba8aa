import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markTitlesAnnounced } from '../../../db/lessons';
import { countCorrectAnswers, type LessonSession } from '../../../domain/lesson/lesson';
import { getLevelChanges } from '../../../domain/lesson/level-changes';
import { useStudyContext } from '../../../hooks/use-study-context';
import { useTransaction } from '../../../hooks/use-transaction';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { ResultsLayout } from '../../../ui/results/results-layout';
import { ListPanel } from '../../../ui/surfaces/panel';
import { SectionHeader } from '../../../ui/text/section-header';
import { GoalPanel, TitlePanel } from './achievement-panels';
import { LessonSummary } from './lesson-summary';
import { LevelChangeRow } from './level-change-row';

const MIN_CELEBRATED_CORRECT_SHARE = 0.6;

/** Returns the titles that were unannounced on mount, and stores them as announced. */
function useTitleAnnouncement(lesson: LessonSession) {
  const runTransaction = useTransaction();
  const [titleIds] = useState(lesson.earnedTitleIds);
  useEffect(() => {
    if (titleIds.length > 0) runTransaction(markTitlesAnnounced);
  }, [runTransaction, titleIds]);
  return titleIds;
}

export function ResultsScreen({ lesson }: { lesson: LessonSession }) {
  const { t } = useTranslation(['lesson', 'common']);
  const { progressByPoem, today } = useStudyContext();
  const earnedTitleIds = useTitleAnnouncement(lesson);
  const { questions } = lesson;
  const correctCount = countCorrectAnswers(questions);
  const isCelebration =
    earnedTitleIds.length > 0 || correctCount / questions.length >= MIN_CELEBRATED_CORRECT_SHARE;

  return (
    <ResultsLayout
      isCelebration={isCelebration}
      footer={<Button label={t('common:goHome')} onPress={() => router.dismissTo('/')} />}
    >
      <View style={styles.content}>
        <Columns
          start={
            <>
              <LessonSummary
                correctCount={correctCount}
                questionCount={questions.length}
                isCelebration={isCelebration}
              />
              {earnedTitleIds.map((titleId) => (
                <TitlePanel key={titleId} titleId={titleId} />
              ))}
              <GoalPanel />
            </>
          }
          end={
            <>
              <SectionHeader title={t('results.levelChanges')} note={t('nextReview')} />
              <ListPanel>
                {getLevelChanges(questions, progressByPoem).map((change) => (
                  <LevelChangeRow key={change.progress.poemNumber} {...change} today={today} />
                ))}
              </ListPanel>
            </>
          }
        />
      </View>
    </ResultsLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

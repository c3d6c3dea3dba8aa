import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { countCorrectAnswers, type LessonSession } from '../../../domain/lesson/lesson';
import { getLevelChanges } from '../../../domain/lesson/level-changes';
import { useStudyContext } from '../../../hooks/use-study-context';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { ResultsBackdrop } from '../../../ui/results/results-backdrop';
import { Screen } from '../../../ui/screen/screen';
import { ListPanel } from '../../../ui/surfaces/panel';
import { SectionHeader } from '../../../ui/text/section-header';
import { DoubleTapGuard } from '../double-tap-guard';
import { GoalPanel, TitlePanel } from './achievement-panels';
import { LevelChangeRow } from './level-change-row';
import { ScoreSummary } from './score-summary';

const MIN_CELEBRATED_CORRECT_SHARE = 0.6;

export function ResultsScreen({ lesson }: { lesson: LessonSession }) {
  const { t } = useTranslation(['lesson', 'common']);
  const insets = useSafeAreaInsets();
  const { progressByPoem, today } = useStudyContext();
  const { questions, earnedTitleIds } = lesson;
  const correctCount = countCorrectAnswers(questions);
  const isCelebration =
    earnedTitleIds.length > 0 || correctCount / questions.length >= MIN_CELEBRATED_CORRECT_SHARE;

  return (
    <Screen
      header={<View style={{ height: insets.top }} />}
      backdrop={<ResultsBackdrop isCelebration={isCelebration} />}
      footer={
        <DoubleTapGuard>
          <Button label={t('common:goHome')} onPress={() => router.dismissTo('/')} />
        </DoubleTapGuard>
      }
    >
      <View style={styles.content}>
        <Columns
          start={
            <>
              <ScoreSummary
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

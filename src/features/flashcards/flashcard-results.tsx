import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  buildFlashcardResult,
  getMissedAnswers,
  getSlowestAnswers,
  type FlashcardRun,
} from '../../domain/flashcards';
import { ListRow } from '../../ui/controls/list-row';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { ResultsLayout } from '../../ui/results/results-layout';
import { ListPanel } from '../../ui/surfaces/panel';
import { Duration } from '../../ui/text/duration';
import { AnswerList } from './answer-list';
import { BestTimeRow } from './best-time-row';
import { ResultsActions } from './results-actions';
import { ResultsSummary } from './results-summary';

interface FlashcardResultsProps {
  run: FlashcardRun;
  isNewBest: boolean;
  /** More than the poems of `run` when that was a retry of missed cards. */
  fullSetPoemNumbers: readonly number[];
  onStart: (poemNumbers: readonly number[]) => void;
}

function getOutcome(missedCount: number, isNewBest: boolean) {
  if (missedCount > 0) return 'finished';
  return isNewBest ? 'newBest' : 'allRecalled';
}

export function FlashcardResults({
  run,
  isNewBest,
  fullSetPoemNumbers,
  onStart,
}: FlashcardResultsProps) {
  const { t } = useTranslation('flashcards');
  const { isWide } = useLayout();
  const result = buildFlashcardResult(run);
  const missedCount = result.missedPoemNumbers.length;
  const isFullSet = run.poemNumbers.length === fullSetPoemNumbers.length;
  const outcome = getOutcome(missedCount, isNewBest && isFullSet);
  const averageTimeMs = result.totalTimeMs / run.poemNumbers.length;

  return (
    <ResultsLayout
      isCelebration={missedCount === 0}
      footer={
        <ResultsActions
          missedCount={missedCount}
          isFullSet={isFullSet}
          onRetryMissed={() => onStart(result.missedPoemNumbers)}
          onPlayFullSet={() => onStart(fullSetPoemNumbers)}
        />
      }
    >
      <View style={isWide && styles.centered}>
        <Columns
          start={
            <>
              <ResultsSummary heading={t(`results.${outcome}`)} result={result} />
              <ListPanel>
                <ListRow
                  title={t('results.average')}
                  trailing={<Duration durationMs={averageTimeMs} size={24} />}
                />
                {isFullSet && <BestTimeRow poemNumbers={run.poemNumbers} />}
              </ListPanel>
            </>
          }
          end={
            <>
              <AnswerList title={t('results.missedCards')} answers={getMissedAnswers(run)} />
              <AnswerList title={t('results.slowestCards')} answers={getSlowestAnswers(run)} />
            </>
          }
        />
      </View>
    </ResultsLayout>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});

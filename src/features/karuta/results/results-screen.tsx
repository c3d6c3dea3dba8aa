import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../../db/database';
import { readKarutaResult } from '../../../db/karuta-results';
import {
  findRecordExclusion,
  getMatchOutcome,
  isNewBest,
  type KarutaResult,
} from '../../../domain/karuta/result';
import { rankWorstTakes, selectFollowUpTakes } from '../../../domain/karuta/takes';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { Columns } from '../../../ui/layout/columns';
import { useLayout } from '../../../ui/layout/use-layout';
import { ResultsLayout } from '../../../ui/results/results-layout';
import { NotFoundScreen } from '../../../ui/screen/not-found-screen';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { textScaleLimits } from '../../../ui/theme';
import { useResultsParams } from '../routes';
import { formatScoreWithUnit, SCORE_UNITS } from '../score-format';
import { useBestScore } from '../use-records';
import { MatchSummary } from './match-summary';
import { PracticeSummary } from './practice-summary';
import { FollowUpButton, NavigationButtons } from './results-buttons';
import { TakeChart } from './take-chart';
import { TakeList } from './take-list';

/** Says why a solo game or a drill is not the best record. */
function RecordNote({ result, bestScore }: { result: KarutaResult; bestScore: number | null }) {
  const { t } = useTranslation('karuta');
  const exclusion = findRecordExclusion(result, result.takes);
  const score = formatScoreWithUnit(bestScore ?? result.score, SCORE_UNITS[result.mode], t);
  return (
    <Text variant="caption" size={14} color="textSecondary" align="center">
      {exclusion ? t(`results.exclusions.${exclusion}`) : t('results.previousBest', { score })}
    </Text>
  );
}

interface ResultsProps {
  resultId: number;
  result: KarutaResult;
  poemNumbers?: number[];
}

function Results({ resultId, result, poemNumbers }: ResultsProps) {
  const { t } = useTranslation('karuta');
  const { isShort, isNarrowForText } = useLayout();
  const { mode, opponent, takes } = result;
  const previousBestScore = useBestScore(result, resultId);
  const practiceOutcome = isNewBest(result, previousBestScore) ? 'newBest' : 'finished';
  const outcome = opponent ? getMatchOutcome(result) : practiceOutcome;
  const title = t(`results.${outcome}`);
  useAnnouncement(title);

  const navigationButtons = <NavigationButtons request={{ mode, opponent, poemNumbers }} />;
  const hasTallFooter = !isShort && !isNarrowForText;
  return (
    <ResultsLayout
      isCelebration={outcome === 'win' || outcome === 'newBest'}
      footer={
        <>
          <FollowUpButton takes={takes} />
          {hasTallFooter && navigationButtons}
        </>
      }
    >
      <Text
        role="heading"
        variant="title"
        size={28}
        maxScale={textScaleLimits.regular}
        align="center"
      >
        {title}
      </Text>
      <Columns
        start={
          <>
            {opponent ? (
              <MatchSummary result={result} opponent={opponent} />
            ) : (
              <PracticeSummary result={result} />
            )}
            {outcome === 'finished' && <RecordNote result={result} bestScore={previousBestScore} />}
            {!hasTallFooter && navigationButtons}
            <TakeChart takes={takes} />
          </>
        }
        end={
          <TakeList takes={mode === 'drill' ? rankWorstTakes(takes) : selectFollowUpTakes(takes)} />
        }
      />
    </ResultsLayout>
  );
}

export function KarutaResultsScreen() {
  const { resultId, poemNumbers } = useResultsParams();
  const result = useDatabaseQuery(
    useCallback(
      (database: Database) =>
        resultId === undefined ? null : readKarutaResult(database, resultId),
      [resultId],
    ),
  );
  if (resultId === undefined || !result) return <NotFoundScreen />;
  return <Results resultId={resultId} result={result} poemNumbers={poemNumbers} />;
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../../db/database';
import { readKarutaRecords, readKarutaResult } from '../../../db/karuta-results';
import { findBestScore } from '../../../domain/karuta/records';
import { getMatchOutcome, isNewBest, type KarutaResult } from '../../../domain/karuta/result';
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
import { MatchSummary } from './match-summary';
import { PracticeSummary } from './practice-summary';
import { RecordNote } from './record-note';
import { FollowUpButton, NavigationButtons } from './results-buttons';
import { TakeChart } from './take-chart';
import { TakeList } from './take-list';

interface ResultsProps {
  result: KarutaResult;
  previousBestScore: number | null;
  poemNumbers?: number[];
}

function Results({ result, previousBestScore, poemNumbers }: ResultsProps) {
  const { t } = useTranslation('karuta');
  const { isShort, isLandscapePhone, isNarrowForText } = useLayout();
  const { mode, opponent, takes } = result;
  const practiceOutcome = isNewBest(result, previousBestScore) ? 'newBest' : 'finished';
  const outcome = opponent ? getMatchOutcome(result) : practiceOutcome;
  const title = opponent
    ? t(`results.${getMatchOutcome(result)}`, { name: t(`opponents.${opponent}.shortName`) })
    : t(`results.${practiceOutcome}`);
  useAnnouncement(title);

  const navigationButtons = <NavigationButtons request={{ mode, opponent, poemNumbers }} />;
  const followUpButton = <FollowUpButton takes={takes} />;
  // A low window has room for one row in the footer, so the other row scrolls with the content.
  const hasNavigationInFooter = isLandscapePhone || (!isShort && !isNarrowForText);
  return (
    <ResultsLayout
      isCelebration={outcome === 'win' || outcome === 'newBest'}
      footer={
        <>
          {!isLandscapePhone && followUpButton}
          {hasNavigationInFooter && navigationButtons}
        </>
      }
    >
      <Text role="heading" variant="title" maxScale={textScaleLimits.tight} align="center">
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
            {(outcome === 'finished' || !result.isRecordEligible) && (
              <RecordNote result={result} bestScore={previousBestScore} />
            )}
            {!hasNavigationInFooter && navigationButtons}
            <TakeChart takes={takes} />
          </>
        }
        end={
          <>
            {isLandscapePhone && followUpButton}
            <TakeList
              takes={mode === 'drill' ? rankWorstTakes(takes) : selectFollowUpTakes(takes)}
            />
          </>
        }
      />
    </ResultsLayout>
  );
}

function readResultWithPreviousBest(database: Database, resultId: number) {
  const result = readKarutaResult(database, resultId);
  if (!result) return null;
  return {
    result,
    previousBestScore: findBestScore(readKarutaRecords(database, resultId), result),
  };
}

export function KarutaResultsScreen() {
  const { resultId, poemNumbers } = useResultsParams();
  const storedGame = useDatabaseQuery(
    useCallback(
      (database: Database) =>
        resultId === undefined ? null : readResultWithPreviousBest(database, resultId),
      [resultId],
    ),
  );
  if (!storedGame) return <NotFoundScreen />;
  return <Results {...storedGame} poemNumbers={poemNumbers} />;
}

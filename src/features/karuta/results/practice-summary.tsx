import { useTranslation } from 'react-i18next';

import type { KarutaResult } from '../../../domain/karuta/result';
import { countPlayerTakes } from '../../../domain/karuta/takes';
import { ScoreSummary } from '../../../ui/results/score-summary';
import { formatScore, SCORE_UNITS } from '../score-format';

/** The score of a solo game, or the average of a drill. */
export function PracticeSummary({ result }: { result: KarutaResult }) {
  const { t } = useTranslation('karuta');
  const takeCount = countPlayerTakes(result.takes);
  const isDrill = result.mode === 'drill';
  const takesText = t('results.takenOfTotal', { takeCount, cardCount: result.cardCount });
  const scoreText = formatScore(
    isDrill && takeCount === 0 ? null : result.score,
    SCORE_UNITS[result.mode],
  );
  const unitText = t(isDrill ? 'results.averageUnit' : 'units.points');

  return (
    <ScoreSummary
      pose={takeCount > result.cardCount / 2 ? 'cheering' : 'thinking'}
      label={`${takesText}, ${scoreText} ${unitText}`}
      caption={takesText}
      score={scoreText}
      unit={unitText}
    />
  );
}

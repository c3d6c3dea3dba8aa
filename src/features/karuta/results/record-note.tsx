import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { findRecordExclusion, type KarutaResult } from '../../../domain/karuta/result';
import { PhraseText } from '../../../ui/text/phrase-text';
import { describeSmallSetRule, formatScoreWithUnit, SCORE_UNITS } from '../score-format';

interface RecordNoteProps {
  result: KarutaResult;
  bestScore: number | null;
}

function getNoteText({ result, bestScore }: RecordNoteProps, t: TFunction<'karuta'>): string {
  const exclusion = findRecordExclusion(result, result.takes);
  if (exclusion === 'smallSet') return describeSmallSetRule(result.mode, t);
  if (exclusion) return t(`results.exclusions.${exclusion}`);
  const score = formatScoreWithUnit(bestScore ?? result.score, SCORE_UNITS[result.mode], t);
  return t('results.previousBest', { score });
}

/** Says why the game left the records unchanged. */
export function RecordNote(props: RecordNoteProps) {
  const { t } = useTranslation('karuta');
  return (
    <PhraseText variant="caption" size={14} color="textSecondary" align="center">
      {getNoteText(props, t)}
    </PhraseText>
  );
}

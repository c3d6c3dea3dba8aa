import { useTranslation } from 'react-i18next';

import { getPoem } from '../../../content/poems';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { useGameRules, useGameSelector, useScoredOutcome } from './game-actor';
import { getCompetitionNote, getOutcomeLabel } from './outcome-text';
import { useSilenceCause } from './use-silence-cause';

/** Reports each outcome to a screen reader, which also reads the poem when the audio cannot. */
export function GameAnnouncer() {
  const { t } = useTranslation('karuta');
  const { mode } = useGameRules();
  const isSilent = useSilenceCause() !== null;
  const outcome = useScoredOutcome();
  const reading = useGameSelector((snapshot) =>
    snapshot.hasTag('audible') ? snapshot.context.game.reading : null,
  );

  useAnnouncement(
    reading && isSilent ? getModernReading(getPoem(reading.poemNumber), 'upper') : null,
  );
  useAnnouncement(
    outcome &&
      [getOutcomeLabel(outcome, mode, t), getCompetitionNote(outcome.reading, t)].join(' ').trim(),
  );

  return null;
}

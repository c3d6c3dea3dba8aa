import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getPoem } from '../../../content/poems';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useServices } from '../../../services/services';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { useGameRules, useGameSelector } from './game-actor';
import { getCompetitionNote, getOutcomeLabel } from './outcome-text';
import { useSilenceCause } from './use-silence-cause';

const HAPTIC_EFFECTS = { take: 'medium', fault: 'warning', opponentTake: 'light' } as const;

/** Reports each outcome by haptics and to a screen reader, which also reads when audio cannot. */
export function GameAnnouncer() {
  const { t } = useTranslation('karuta');
  const { haptics } = useServices();
  const { mode } = useGameRules();
  const isSilent = useSilenceCause() !== null;
  const outcome = useGameSelector(({ context }) => context.outcome);
  const reading = useGameSelector((snapshot) =>
    snapshot.matches({ running: 'reading' }) ? snapshot.context.game.reading : null,
  );

  useAnnouncement(
    reading && isSilent ? getModernReading(getPoem(reading.poemNumber), 'upper') : null,
  );
  useAnnouncement(
    outcome &&
      [getOutcomeLabel(outcome, mode, t), getCompetitionNote(outcome.reading, t)].join(' ').trim(),
  );
  useEffect(() => {
    if (outcome && outcome.kind !== 'pass') haptics.playEffect(HAPTIC_EFFECTS[outcome.kind]);
  }, [haptics, outcome]);

  return null;
}

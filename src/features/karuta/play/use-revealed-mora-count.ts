import { useEffect, useState } from 'react';

import { getClipBoundariesMs, getStartedMoraCount } from '../../../content/clip-timing';
import { getItemAt } from '../../../domain/arrays';
import type { Reading } from '../../../domain/karuta/reading';
import { KARUTA_SETTINGS } from '../../../domain/karuta/rules';
import { useSettingsSection } from '../../../hooks/use-settings';
import { useGameSelector } from './game-actor';
import { useSilenceCause } from './use-silence-cause';

const POLL_INTERVAL_MS = 50;

function countReadingMoras({ clips }: Reading, elapsedMs: number): number {
  const startTimesMs = getClipBoundariesMs(clips);
  return clips.reduce(
    (count, clip, index) =>
      count + getStartedMoraCount(clip, elapsedMs - getItemAt(startTimesMs, index)),
    0,
  );
}

/**
 * Returns how many moras of the current reading to show. The text is forced on when the user
 * cannot hear, and after a pause, which may have cut off the deciding syllables.
 */
export function useRevealedMoraCount(): number {
  const [{ showsText }] = useSettingsSection(KARUTA_SETTINGS);
  const isSilent = useSilenceCause() !== null;
  const player = useGameSelector(({ context }) => context.player);
  const reading = useGameSelector(({ context }) => context.game.reading);
  const isRevealing = useGameSelector(
    (snapshot) =>
      snapshot.hasTag('audible') && (showsText || isSilent || snapshot.context.wasReadingPaused),
  );
  const [progress, setProgress] = useState({ reading, moraCount: 0 });

  useEffect(() => {
    if (!isRevealing) return;
    let previousCount = 0;
    const pollTimer = setInterval(() => {
      const moraCount = countReadingMoras(reading, player.getElapsedMs());
      if (moraCount !== previousCount) setProgress({ reading, moraCount });
      previousCount = moraCount;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, [isRevealing, player, reading]);

  return progress.reading === reading ? progress.moraCount : 0;
}

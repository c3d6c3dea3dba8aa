import { useTranslation } from 'react-i18next';

import { calculateAverageResponseMs, isPlayerTake } from '../../../domain/karuta/takes';
import { spacing } from '../../../ui/theme';
import type { CompactLayout } from './board-layout';
import { CompactBoard } from './compact-board';
import { DrillMoon } from './drill-moon';
import { DrillTimes } from './drill-times';
import { useTakes } from './game-actor';
import { SkyScores } from './sky-scores';

const SKY_HEIGHT_RATIO = 0.48;
/** A fraction of the board's width. */
const MAX_MOON_SIZE_RATIO = 0.52;

function DrillScores(props: { boardWidth: number; skyHeight: number }) {
  const { t } = useTranslation('karuta');
  const takes = useTakes();
  const lastTake = takes.at(-1);
  const lastTimeMs = lastTake && isPlayerTake(lastTake) ? lastTake.responseTimeMs : null;
  return (
    <SkyScores
      {...props}
      unit="seconds"
      primary={{ label: t('play.lastTime'), value: lastTimeMs }}
      secondary={{ label: t('average'), value: calculateAverageResponseMs(takes) }}
    />
  );
}

export function DrillBoard({ layout }: { layout: CompactLayout }) {
  const { width, upperHeight, isSmallest } = layout;
  const skyHeight = Math.floor(isSmallest ? upperHeight : upperHeight * SKY_HEIGHT_RATIO);
  return (
    <CompactBoard
      field={layout.field}
      skyHeight={skyHeight}
      sky={
        <>
          <DrillMoon size={Math.min(width * MAX_MOON_SIZE_RATIO, skyHeight - spacing.sm)} />
          <DrillScores boardWidth={width} skyHeight={skyHeight} />
        </>
      }
    >
      {!isSmallest && <DrillTimes height={upperHeight - skyHeight - spacing.lg} />}
    </CompactBoard>
  );
}

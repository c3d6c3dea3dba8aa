import { memo } from 'react';

import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { Screen } from '../../../ui/screen/screen';
import { TextScaleLimit } from '../../../ui/text/text-scale-limit';
import { textScaleLimits } from '../../../ui/theme';
import { layOutCompactBoard, layOutWideBoard } from './board-layout';
import { DrillBoard } from './drill-board';
import { useGameRules } from './game-actor';
import { MatchBoard } from './match-board';
import { SoloBoard } from './solo-board';
import { WideBoard } from './wide-board';

/** The board cannot scroll, since a touch-down takes a card. That limits how far text can grow. */
const MAX_TEXT_SCALE = { regular: textScaleLimits.regular, short: 1.1 };

function BoardContent() {
  const rules = useGameRules();
  const { isWide } = useLayout();
  const { safeWidth, safeHeight } = useContentSize();
  const area = { width: safeWidth, height: safeHeight, isWide };

  if (isWide) return <WideBoard width={area.width} {...layOutWideBoard(rules, area)} />;
  const layout = layOutCompactBoard(rules, area);
  if (rules.opponent) return <MatchBoard layout={layout} opponent={rules.opponent} />;
  return rules.mode === 'drill' ? <DrillBoard layout={layout} /> : <SoloBoard layout={layout} />;
}

export const Board = memo(function Board() {
  const maxScale = MAX_TEXT_SCALE[useLayout().isShort ? 'short' : 'regular'];
  return (
    <TextScaleLimit maxScale={maxScale}>
      <Screen tone="night" contentWidth="full" coversBottomInset>
        <BoardContent />
      </Screen>
    </TextScaleLimit>
  );
});

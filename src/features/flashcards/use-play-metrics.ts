import { TATAMI_EDGE_HEIGHT } from '../../ui/art/tatami';
import { getCardWidth } from '../../ui/cards/card-geometry';
import { PROGRESS_BAR_HEIGHT } from '../../ui/indicators/progress-bar';
import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { useTextScale } from '../../ui/text/text-scale';
import { FOOTER_HEIGHT, HEADER_HEIGHT, spacing } from '../../ui/theme';

export const STACK_DEPTH = 12;

const HEADER_BAR_HEIGHT = HEADER_HEIGHT + PROGRESS_BAR_HEIGHT + TATAMI_EDGE_HEIGHT;
const FOOTER_BAR_HEIGHT = FOOTER_HEIGHT + TATAMI_EDGE_HEIGHT;
const INSTRUCTION_HEIGHT = 28;
const PREVIOUS_ANSWER_HEIGHT = 52;
const MIN_CARD_WIDTH = 110;
const MAX_CARD_WIDTH = 360;
const MAX_CARD_WIDTH_FRACTION = 0.7;
/** At a text scale of 1, the width that keeps the answer, and its two buttons, on one line each. */
const MIN_CONTROLS_WIDTH = 210;

/** Sizes the card to the space that the other parts leave. Below its minimum, the mat scrolls. */
export function usePlayMetrics() {
  const { width, isShort, isSideBySide } = useLayout();
  const { safeHeight } = useContentSize();
  const textScale = Math.min(useTextScale(), width / MIN_CONTROLS_WIDTH);
  const timerRowHeight = isShort ? 46 : 88;
  const previousAnswerHeight = PREVIOUS_ANSWER_HEIGHT * textScale;

  const headerHeight = HEADER_BAR_HEIGHT + timerRowHeight;
  const controlsHeight = isSideBySide
    ? 0
    : INSTRUCTION_HEIGHT * textScale + previousAnswerHeight + FOOTER_BAR_HEIGHT;
  const marginHeight = STACK_DEPTH + (isShort ? spacing.xl : 2 * spacing.xl);
  const maxCardHeight = safeHeight - headerHeight - controlsHeight - marginHeight;
  const fittedWidth = Math.min(
    MAX_CARD_WIDTH,
    (isSideBySide ? width / 2 : width) * MAX_CARD_WIDTH_FRACTION,
    getCardWidth(maxCardHeight),
  );

  return {
    isSideBySide,
    /** For the answer and its buttons. */
    textScale,
    timerRowHeight,
    previousAnswerHeight,
    cardWidth: Math.max(MIN_CARD_WIDTH, Math.floor(fittedWidth)),
  };
}

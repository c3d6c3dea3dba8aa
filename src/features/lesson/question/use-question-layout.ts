import { CHOICE_COUNT } from '../../../domain/lesson/lesson';
import { clamp } from '../../../domain/numbers';
import { useLanguage } from '../../../i18n/use-language';
import { TATAMI_EDGE_HEIGHT } from '../../../ui/art/tatami';
import { getCardWidth } from '../../../ui/cards/card-geometry';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { useTextScale } from '../../../ui/text/text-scale';
import { FOLD_GUTTER, MIN_TOUCH_SIZE, spacing } from '../../../ui/theme';
import { isSingleVerse, type ChoiceContent } from './question-formats';

export const FIELD_PADDING = spacing.md;

const SINGLE_ROW_GRID = { columnCount: CHOICE_COUNT, gap: FOLD_GUTTER };
const WIDE_GRIDS = {
  upper: SINGLE_ROW_GRID,
  lower: SINGLE_ROW_GRID,
  author: SINGLE_ROW_GRID,
  both: { columnCount: 2, gap: FOLD_GUTTER },
};
const COMPACT_GRIDS = {
  upper: { columnCount: 2, gap: spacing.lg },
  lower: { columnCount: 2, gap: spacing.lg },
  author: { columnCount: 2, gap: spacing.md },
  both: { columnCount: 1, gap: spacing.md },
};
/** Keeps the label of an answer mark off the romanization in the row above. */
const ROMANIZED_ROW_GAP = 26;
const MIN_CARD_WIDTH = 96;
/** Its ruby makes an upper verse hard to read on a smaller card. */
const MIN_UPPER_CARD_WIDTH = 124;
const WIDE_PROMPT = { heightFraction: 0.38, minHeight: 150, maxHeight: 340 };

/** Typical heights at text scale 1. The screen scrolls when the content is taller. */
const ESTIMATED_HEIGHTS = {
  prompt: 136,
  answeredPrompt: 84,
  romanization: 36,
  feedback: 146,
  wideFeedback: 42,
};

/** False for a phone in landscape, where the wide prompt would fill the whole screen. */
export function useHasWidePrompt(): boolean {
  const { isWide, isLandscapePhone } = useLayout();
  return isWide && !isLandscapePhone;
}

/** Returns the height of the prompt's panel on a wide screen. */
export function useWidePromptHeight(): number {
  const { heightFraction, minHeight, maxHeight } = WIDE_PROMPT;
  return clamp(useContentSize().height * heightFraction, minHeight, maxHeight);
}

/** Returns the height that remains for the choices between the prompt and the footer. */
function useChoicesHeight(isAnswered: boolean, romanizationHeight: number): number {
  const { isWide } = useLayout();
  const textScale = useTextScale();
  const widePromptHeight = useWidePromptHeight() + spacing.lg;
  const height =
    useContentSize().height - MIN_TOUCH_SIZE - 2 * (TATAMI_EDGE_HEIGHT + FIELD_PADDING);
  const { prompt, answeredPrompt, feedback, wideFeedback } = ESTIMATED_HEIGHTS;

  if (isWide) return height - widePromptHeight - (isAnswered ? wideFeedback * textScale : 0);
  return (
    height - romanizationHeight - (isAnswered ? answeredPrompt + feedback : prompt) * textScale
  );
}

/** `cardWidth` is the largest at which four verse cards fit without scrolling. */
export function useChoiceGrid(content: ChoiceContent, isAnswered: boolean) {
  const { columnCount, gap } = (useLayout().isWide ? WIDE_GRIDS : COMPACT_GRIDS)[content];
  const textScale = useTextScale();
  const isRomanized = useLanguage() === 'en';
  const romanizationHeight = isRomanized ? ESTIMATED_HEIGHTS.romanization * textScale : 0;
  const rowCount = CHOICE_COUNT / columnCount;
  const rowGap = isRomanized && isSingleVerse(content) ? ROMANIZED_ROW_GAP : gap;

  const maxWidth = Math.floor((useContentSize().width + gap) / columnCount - gap);
  const rowHeight = (useChoicesHeight(isAnswered, romanizationHeight) + rowGap) / rowCount - rowGap;
  const fittedWidth = Math.floor(getCardWidth(rowHeight - romanizationHeight));
  const minWidth = content === 'upper' ? MIN_UPPER_CARD_WIDTH : MIN_CARD_WIDTH;
  const cardWidth = clamp(fittedWidth, minWidth, maxWidth);
  const columnWidth = isSingleVerse(content) && !isRomanized ? cardWidth : maxWidth;
  return { columnCount, columnWidth, cardWidth, gap, rowGap };
}

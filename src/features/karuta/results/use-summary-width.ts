import { useContentSize } from '../../../ui/layout/use-content-size';

const MAX_SUMMARY_WIDTH = 460;

/** Returns the width of the first of the screen's `Columns`, which the art is scaled to. */
export function useSummaryWidth(): number {
  return Math.min(MAX_SUMMARY_WIDTH, useContentSize().columnWidth);
}

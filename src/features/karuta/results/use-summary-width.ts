import { useLayout } from '../../../ui/layout/use-layout';
import { spacing } from '../../../ui/theme';

const MAX_SUMMARY_WIDTH = 460;

/** Returns the width of the first of the screen's `Columns`, which the art is scaled to. */
export function useSummaryWidth(): number {
  const { width, isWide } = useLayout();
  return Math.min(
    MAX_SUMMARY_WIDTH,
    isWide ? (width - 3 * spacing.xl) / 2 : width - 2 * spacing.md,
  );
}

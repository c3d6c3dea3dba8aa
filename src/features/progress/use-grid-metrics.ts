import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { textScaleLimits } from '../../ui/theme';

const MIN_REGULAR_COLUMN_WIDTH = 338;

const NARROW_METRICS = { sealSize: 32, daySize: 30, fontSize: 12, maxTextScale: 1 };
const REGULAR_METRICS = {
  sealSize: 40,
  daySize: 32,
  fontSize: 12,
  maxTextScale: textScaleLimits.regular,
};
const TABLET_METRICS = {
  sealSize: 56,
  daySize: 48,
  fontSize: 16,
  maxTextScale: textScaleLimits.regular,
};

export type GridMetrics = typeof NARROW_METRICS;

/** Returns the sizes at which a row of seals, days or poems fits the width of its panel. */
export function useGridMetrics(): GridMetrics {
  const { isTablet } = useLayout();
  const { columnWidth } = useContentSize();
  if (isTablet) return TABLET_METRICS;
  return columnWidth < MIN_REGULAR_COLUMN_WIDTH ? NARROW_METRICS : REGULAR_METRICS;
}

import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, SIDE_RAIL_WIDTH, spacing } from '../theme';
import { CoveredEdgeContext } from './covered-edge';
import { useLayout } from './use-layout';

/** The gap between `Columns` on a wide screen. */
export const COLUMN_GAP = spacing.xl;
const MIN_FOLD_COLUMN_WIDTH = 256;

/** Returns the width inside the margins of a `ContentColumn` whose parent is `parentWidth` wide. */
export function getContentWidth(parentWidth: number, isWide: boolean): number {
  return Math.min(MAX_CONTENT_WIDTH, parentWidth) - 2 * (isWide ? spacing.xl : spacing.md);
}

export function useContentSize() {
  const { width: windowWidth, height: windowHeight, isWide, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const hasSideRail = use(CoveredEdgeContext) === 'left';

  const safeLeft = insets.left + (hasSideRail ? SIDE_RAIL_WIDTH : 0);
  const safeWidth = windowWidth - safeLeft - insets.right;
  const safeHeight = windowHeight - insets.top - insets.bottom;
  const width = getContentWidth(safeWidth, isWide);
  const foldOffset = windowWidth / 2 - safeLeft;

  // Beside the side rail, the first of two equal columns would cross the fold.
  const foldColumnWidth = foldOffset - spacing.xl - COLUMN_GAP / 2;
  const splitsAtFold = hasSideRail && !isTablet && foldColumnWidth >= MIN_FOLD_COLUMN_WIDTH;
  const startWidth = splitsAtFold ? foldColumnWidth : (width - COLUMN_GAP) / 2;

  return {
    /** The window without its safe-area insets and the side rail. */
    safeWidth,
    safeHeight,
    /** Inside the margins of a `ContentColumn`. */
    width,
    /** Below the header. */
    height: safeHeight - HEADER_HEIGHT,
    /** The first of `Columns`, which is never the wider one. */
    columnWidth: isWide ? startWidth : width,
    endColumnWidth: isWide ? width - COLUMN_GAP - startWidth : width,
    /** The distance from the left edge of `safeWidth` to the center of the window. */
    foldOffset,
  };
}

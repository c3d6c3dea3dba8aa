import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../ui/layout/use-layout';
import { spacing } from '../../ui/theme';

const HEADER_HEIGHT = 52;
const MAX_COLUMN_WIDTH = 1080;

/** Returns the size inside the margins of a `ContentColumn` that fills the screen below its header. */
export function useContentSize() {
  const { width, height, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, width - insets.left - insets.right);
  return {
    width: columnWidth - 2 * (isWide ? spacing.xl : spacing.md),
    height: height - insets.top - insets.bottom - HEADER_HEIGHT,
  };
}

import { useWindowDimensions } from 'react-native';

import { useTextScale } from '../text/text-scale';
import { breakpoints, LANDSCAPE_PHONE_HEIGHT_THRESHOLD } from '../theme';

const SHORT_HEIGHT_THRESHOLD = 700;
const LARGE_WINDOW_HEIGHT_THRESHOLD = 780;
const NARROW_TEXT_WIDTH_THRESHOLD = 310;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const isWide = width >= breakpoints.wide;
  return {
    width,
    height,
    /** An unfolded phone or a tablet. */
    isWide,
    isTablet: width >= breakpoints.tablet,
    /** Both wide and tall, which leaves room for larger art. */
    isLargeWindow: isWide && height >= LARGE_WINDOW_HEIGHT_THRESHOLD,
    isShort: height < SHORT_HEIGHT_THRESHOLD,
    isLandscapePhone: isWide && height < LANDSCAPE_PHONE_HEIGHT_THRESHOLD,
    /** Two panes fit better beside each other than stacked. */
    isSideBySide: isWide || width > height,
    /** The text is so large for the window that side-by-side labels must stack. */
    isNarrowForText: width / textScale < NARROW_TEXT_WIDTH_THRESHOLD,
  };
}

import { useWindowDimensions } from 'react-native';

import { useTextScale } from '../text/text-scale';
import { breakpoints } from '../theme';

const SHORT_HEIGHT = 700;
const NARROW_TEXT_WIDTH = 310;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  return {
    width,
    height,
    /** An unfolded phone or a tablet. */
    isWide: width >= breakpoints.wide,
    isTablet: width >= breakpoints.tablet,
    isShort: height < SHORT_HEIGHT,
    /** The text is so large for the window that side-by-side labels must stack. */
    isNarrowForText: width / textScale < NARROW_TEXT_WIDTH,
  };
}

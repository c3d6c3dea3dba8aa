import { useLayout } from '../../ui/layout/use-layout';

const MIN_LARGE_WINDOW_HEIGHT = 780;

/** True for a tablet in either orientation, which has room for larger art. */
export function useIsLargeWindow(): boolean {
  const { isWide, height } = useLayout();
  return isWide && height >= MIN_LARGE_WINDOW_HEIGHT;
}

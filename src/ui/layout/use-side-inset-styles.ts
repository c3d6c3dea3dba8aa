import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the styles for a background that spans the display. `margins` extends a view over the
 * side insets that `Screen` reserves, and `padding` keeps its content out of them.
 */
export function useSideInsetStyles() {
  const { left, right } = useSafeAreaInsets();
  return {
    margins: { marginLeft: -left, marginRight: -right },
    padding: { paddingLeft: left, paddingRight: right },
  };
}

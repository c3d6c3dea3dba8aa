import './unistyles';

import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_CONTENT_WIDTH, spacing } from '../theme';

/** `narrow` suits one column of text or controls, and `wide` suits `Columns`. */
export type ContentWidth = 'narrow' | 'wide';

/** Applies the screen margins, and centers its children on a wide screen. */
export function ContentColumn({
  width = 'wide',
  style,
  ...viewProps
}: ViewProps & { width?: ContentWidth }) {
  return <View style={[styles.column, styles[width], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: { compact: spacing.md, wide: spacing.xl },
  },
  narrow: { maxWidth: 600 },
  wide: { maxWidth: MAX_CONTENT_WIDTH },
});

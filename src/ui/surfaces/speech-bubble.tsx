import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '../theme';
import { panelSurface } from './panel';

/** The tail points to a character on the left. */
export function SpeechBubble({ children, style, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.bubble, style]} {...viewProps}>
      <View style={styles.tail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { ...panelSurface, gap: 2, paddingHorizontal: 14, paddingVertical: spacing.sm },
  tail: {
    position: 'absolute',
    top: '55%',
    left: -7,
    width: 12,
    height: 12,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

export const PROGRESS_BAR_HEIGHT = 4;

/** The gold bar under an indigo header. It is decorative, since the header states the count. */
export function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: PROGRESS_BAR_HEIGHT,
    marginHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.inverseBorder,
  },
  fill: {
    height: PROGRESS_BAR_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.onInverseAccent,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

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
    height: 4,
    marginHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.inverseBorder,
  },
  fill: { height: 4, borderRadius: radii.round, backgroundColor: colors.onInverseAccent },
});

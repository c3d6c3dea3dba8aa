import { StyleSheet, View } from 'react-native';

import { colors, shadows, spacing } from '../../../ui/theme';
import type { CompactLayout } from './board-layout';
import { ReadingDisplay } from './reading-display';

const FRAME_WIDTH = 6;

/** The gold-framed paper that holds the reading on a phone. */
export function ReadingStrip({ layout: { width, stripHeight } }: { layout: CompactLayout }) {
  return (
    <View style={[styles.strip, { height: stripHeight }]}>
      <View style={styles.innerFrame}>
        <ReadingDisplay
          width={width - 2 * (spacing.md + FRAME_WIDTH)}
          height={stripHeight - 2 * FRAME_WIDTH}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    padding: 3,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.cardFace,
    boxShadow: shadows.panel,
  },
  innerFrame: { flex: 1, borderRadius: 3, borderWidth: 1, borderColor: colors.border },
});

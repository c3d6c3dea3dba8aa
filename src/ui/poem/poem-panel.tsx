import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Decoration } from '../art/decoration';
import { Mist } from '../art/mist';
import { colors, shadows, spacing } from '../theme';

const BORDER_WIDTH = 2;
const MIST_OPACITY = 0.7;

/** The distance from each edge of the panel to its content. */
export const POEM_PANEL_INSET = spacing.md;

interface PoemPanelProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Gold-bordered poem paper (色紙) with mist and gold flecks. */
export function PoemPanel({ children, style }: PoemPanelProps) {
  return (
    <View style={[styles.panel, style]}>
      <Mist style={styles.topMist} />
      <Mist width={110} style={styles.bottomMist} />
      <Decoration name="gold-flecks" width={130} style={styles.flecks} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: POEM_PANEL_INSET - BORDER_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.cardFace,
    borderColor: colors.accent,
    borderWidth: BORDER_WIDTH,
    borderRadius: 8,
    boxShadow: shadows.panel,
  },
  topMist: { top: 14, left: -40, opacity: MIST_OPACITY },
  bottomMist: { bottom: 16, right: -36, opacity: MIST_OPACITY },
  flecks: { position: 'absolute', top: 0, left: -24 },
});

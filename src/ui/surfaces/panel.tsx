import { Children, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';

/** The look of a panel, for a surface that is also a control. */
export const panelSurface = {
  borderRadius: radii.panel,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.surface,
  boxShadow: shadows.panel,
};

export function Panel({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

/** A panel with a line between each two children. */
export function ListPanel({ children, style, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.listPanel, style]} {...viewProps}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  panel: { ...panelSurface, gap: spacing.sm, padding: spacing.md },
  listPanel: { ...panelSurface, paddingHorizontal: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});

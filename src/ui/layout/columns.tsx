import './unistyles';

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '../theme';
import { COLUMN_GAP, useContentSize } from './use-content-size';

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
}

/** Stacks `start` above `end` on a phone, and sets them side by side on a wide screen. */
export function Columns({ start, end }: ColumnsProps) {
  const { columnWidth } = useContentSize();
  return (
    <View style={styles.columns}>
      <View style={[styles.column, { maxWidth: columnWidth }]}>{start}</View>
      <View style={styles.column}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: { compact: 'column', wide: 'row' },
    gap: { compact: spacing.sm, wide: COLUMN_GAP },
  },
  column: {
    flexGrow: { compact: 0, wide: 1 },
    flexBasis: { compact: 'auto', wide: 0 },
    gap: spacing.sm,
  },
});

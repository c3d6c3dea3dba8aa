import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../../i18n/use-language';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';

// Widths of the pane, with its margins, at a text scale of 1.
const MIN_SINGLE_ROW_WIDTH = 570;
const MIN_ALL_CHIPS_WIDTHS = { ja: 388, en: 440 };
const MIN_SHARED_SEARCH_ROW_WIDTHS = { ja: 340, en: 360 };

interface ControlBarProps {
  width: number;
  searchField: ReactNode;
  seasonFilter: ReactNode;
  statusFilter: ReactNode;
}

/** Arranges the controls in as few rows as fit, and keeps `searchField` mounted at any `width`. */
export function ControlBar({ width, searchField, seasonFilter, statusFilter }: ControlBarProps) {
  const language = useLanguage();
  const { columnWidth } = useContentSize();
  const unscaledWidth = width / useTextScale();
  const isSingleRow = unscaledWidth >= MIN_SINGLE_ROW_WIDTH;
  const isStatusBesideSearch =
    unscaledWidth >= MIN_SHARED_SEARCH_ROW_WIDTHS[language] &&
    unscaledWidth < MIN_ALL_CHIPS_WIDTHS[language];

  return (
    <View style={isSingleRow ? [styles.row, styles.singleRow] : styles.column}>
      <View style={[styles.row, isSingleRow && [styles.searchCell, { maxWidth: columnWidth }]]}>
        <View style={styles.searchField}>{searchField}</View>
        {isStatusBesideSearch && statusFilter}
      </View>
      <View style={[styles.chips, isSingleRow && styles.chipCell]}>
        {seasonFilter}
        {!isStatusBesideSearch && statusFilter}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  singleRow: { justifyContent: 'space-between' },
  searchCell: { flexGrow: 1, flexBasis: 200 },
  searchField: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxs },
  chipCell: { flexShrink: 1 },
});

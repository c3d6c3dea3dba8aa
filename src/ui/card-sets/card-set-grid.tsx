import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../domain/arrays';
import type { CardSet } from '../../domain/card-sets';
import { useLayout } from '../layout/use-layout';
import { useTextScale } from '../text/text-scale';
import { breakpoints, SIDE_RAIL_WIDTH, spacing } from '../theme';

const COLUMN_GAP = 6;

/** Returns the least width that one of `Columns` has in this window. */
function useMinColumnWidth(): number {
  const { width, isWide } = useLayout();
  if (!isWide) return width - 2 * spacing.md;
  return (Math.min(width - SIDE_RAIL_WIDTH, breakpoints.tablet) - 3 * spacing.xl) / 2;
}

interface CardSetGridProps {
  cardSets: readonly CardSet[];
  /** At text scale 1. */
  minTileWidth: number;
  renderTile: (cardSet: CardSet) => ReactNode;
}

/** Sets tiles of equal width in as few rows as fit in one of `Columns`. */
export function CardSetGrid({ cardSets, minTileWidth, renderTile }: CardSetGridProps) {
  const tilePitch = minTileWidth * useTextScale() + COLUMN_GAP;
  const maxColumnCount = Math.max(1, Math.floor((useMinColumnWidth() + COLUMN_GAP) / tilePitch));
  const rowCount = Math.ceil(cardSets.length / maxColumnCount);
  const columnCount = Math.ceil(cardSets.length / rowCount);

  return (
    <View style={styles.grid}>
      {createRange(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {createRange(columnCount).map((columnIndex) => {
            const cardSet = cardSets[rowIndex * columnCount + columnIndex];
            return (
              <View key={columnIndex} style={styles.cell}>
                {cardSet && renderTile(cardSet)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../domain/arrays';
import type { CardSet } from '../../domain/card-sets';
import { useContentSize } from '../layout/use-content-size';
import { useTextScale } from '../text/text-scale';
import { spacing } from '../theme';

const COLUMN_GAP = 6;

interface CardSetGridProps {
  cardSets: readonly CardSet[];
  /** At text scale 1. */
  minTileWidth: number;
  /** The one of `Columns` that holds the grid. */
  column?: 'start' | 'end';
  renderTile: (cardSet: CardSet) => ReactNode;
}

/** Sets tiles of equal width in as few rows as fit in one of `Columns`. */
export function CardSetGrid({
  cardSets,
  minTileWidth,
  column = 'start',
  renderTile,
}: CardSetGridProps) {
  const { columnWidth, endColumnWidth } = useContentSize();
  const gridWidth = column === 'start' ? columnWidth : endColumnWidth;
  const tilePitch = minTileWidth * useTextScale() + COLUMN_GAP;
  const maxColumnCount = Math.max(1, Math.floor((gridWidth + COLUMN_GAP) / tilePitch));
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

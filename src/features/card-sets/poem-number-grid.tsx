import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';

import { createRange } from '../../domain/arrays';
import { isPoemLocked } from '../../domain/locks';
import { clamp } from '../../domain/numbers';
import { POEM_COUNT } from '../../domain/poem';
import { createPoemRange } from '../../domain/poem-ranges';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import { colors, textScaleLimits } from '../../ui/theme';

const COLUMN_COUNT = 10;
const ROW_COUNT = POEM_COUNT / COLUMN_COUNT;
const CELL_MARGIN = 1.5;
const MIN_ROW_HEIGHT = 36;
const MAX_ROW_HEIGHT = 56;
/** The window height that the rest of the editor takes. */
const RESERVED_HEIGHT = 474;
const WIDE_RESERVED_HEIGHT = 250;
/** A touch that first moves this far sideways selects; one that moves vertically scrolls. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

interface NumberCellProps {
  poemNumber: number;
  isSelected: boolean;
  isPreviewed: boolean;
  isLocked: boolean;
  onToggle: (poemNumber: number) => void;
}

const NumberCell = memo(function NumberCell({
  poemNumber,
  isSelected,
  isPreviewed,
  isLocked,
  onToggle,
}: NumberCellProps) {
  const { t } = useTranslation('poem');
  return (
    <Touchable
      role="checkbox"
      label={t('number', { poemNumber })}
      aria-checked={isSelected}
      hitSlop={CELL_MARGIN}
      onPress={() => onToggle(poemNumber)}
      style={[
        styles.cell,
        isLocked && styles.lockedCell,
        isSelected && styles.selectedCell,
        isPreviewed && styles.previewedCell,
      ]}
    >
      <Text
        variant="label"
        size={14}
        maxScale={poemNumber === POEM_COUNT ? 1 : textScaleLimits.regular}
        color={isSelected ? 'onSecondary' : 'text'}
      >
        {poemNumber}
      </Text>
    </Touchable>
  );
});

interface PoemNumberGridProps {
  selectedNumbers: readonly number[];
  previewedNumber: number;
  isUnlocked: boolean;
  onToggle: (poemNumber: number) => void;
  onDragStart: () => void;
  /** Runs each time the drag that started on `anchorNumber` enters another cell. */
  onDrag: (anchorNumber: number, targetNumber: number) => void;
}

export function PoemNumberGrid({
  selectedNumbers,
  previewedNumber,
  isUnlocked,
  onToggle,
  onDragStart,
  onDrag,
}: PoemNumberGridProps) {
  const { isWide, height } = useLayout();
  const availableHeight = height - (isWide ? WIDE_RESERVED_HEIGHT : RESERVED_HEIGHT);
  const rowHeight = clamp(Math.floor(availableHeight / ROW_COUNT), MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
  const gridWidth = useRef(0);
  const drag = useRef({ anchorNumber: 1, targetNumber: 1 });

  function getPoemNumberAt({ x, y }: { x: number; y: number }): number {
    const columnIndex = clamp(
      Math.floor((x / gridWidth.current) * COLUMN_COUNT),
      0,
      COLUMN_COUNT - 1,
    );
    const rowIndex = clamp(Math.floor(y / rowHeight), 0, ROW_COUNT - 1);
    return rowIndex * COLUMN_COUNT + columnIndex + 1;
  }

  function updateDragTarget(targetNumber: number) {
    drag.current.targetNumber = targetNumber;
    onDrag(drag.current.anchorNumber, targetNumber);
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: DRAG_THRESHOLD,
    failOffsetY: DRAG_THRESHOLD,
    onBegin: (position) => {
      drag.current.anchorNumber = getPoemNumberAt(position);
    },
    onActivate: (position) => {
      onDragStart();
      updateDragTarget(getPoemNumberAt(position));
    },
    onUpdate: (position) => {
      const targetNumber = getPoemNumberAt(position);
      if (targetNumber !== drag.current.targetNumber) updateDragTarget(targetNumber);
    },
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={panGesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => {
            gridWidth.current = nativeEvent.layout.width;
          }}
        >
          {createRange(ROW_COUNT).map((rowIndex) => (
            <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
              {createPoemRange(rowIndex * COLUMN_COUNT + 1, (rowIndex + 1) * COLUMN_COUNT).map(
                (poemNumber) => (
                  <NumberCell
                    key={poemNumber}
                    poemNumber={poemNumber}
                    isSelected={selectedNumbers.includes(poemNumber)}
                    isPreviewed={poemNumber === previewedNumber}
                    isLocked={isPoemLocked(poemNumber, isUnlocked)}
                    onToggle={onToggle}
                  />
                ),
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { marginHorizontal: -6 },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: CELL_MARGIN,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lockedCell: { backgroundColor: colors.surfaceMuted },
  selectedCell: { borderColor: colors.secondary, backgroundColor: colors.secondary },
  previewedCell: { borderColor: colors.surface, boxShadow: `0 0 0 2px ${colors.accent}` },
});

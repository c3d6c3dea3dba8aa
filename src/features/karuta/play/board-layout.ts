import type { GameRules } from '../../../domain/karuta/rules';
import { TEXTURE_SIZES } from '../../../ui/art/texture-sizes';
import { getCardHeight, getCardWidth } from '../../../ui/cards/card-geometry';
import {
  FOLD_GUTTER,
  HEADER_HEIGHT,
  LANDSCAPE_PHONE_HEIGHT_THRESHOLD,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../../ui/theme';

/** Leaves room for the label above a marked card. */
export const FIELD_PADDING = { top: 28, bottom: 16 };
export const WIDE_BAR_HEIGHT = 84;
export const PANEL_GAP = spacing.xs;

const EDGE_HEIGHT = TEXTURE_SIZES['tatami-edge'].height;
const MAX_COLUMN_COUNT = 4;
const MAX_CARD_WIDTH = 230;
const COMPACT_GUTTER = 6;

/** The heights of the parts above the field, by the height that the field leaves for them. */
const COMPACT_TIERS = [
  { minHeight: 450, stripHeight: 118, tallyHeight: 84 },
  { minHeight: 300, stripHeight: 80, tallyHeight: 76 },
];
const SMALLEST_TIER = { minHeight: 200, stripHeight: 68, tallyHeight: 58 };

interface WindowLayout {
  width: number;
  height: number;
  isWide: boolean;
}

export interface FieldLayout {
  columnCount: number;
  cardWidth: number;
  columnGap: number;
  rowGap: number;
  width: number;
  height: number;
}

/** On a wide screen the count is even, so that no card lies across the fold. */
export function countFieldColumns(fieldSize: number, { isWide, height }: WindowLayout): number {
  if (!isWide) return fieldSize > MAX_COLUMN_COUNT ? Math.ceil(fieldSize / 2) : fieldSize;
  if (fieldSize <= 2) return 2;
  const hasTwoColumns = fieldSize <= MAX_COLUMN_COUNT && height >= LANDSCAPE_PHONE_HEIGHT_THRESHOLD;
  return hasTwoColumns ? 2 : MAX_COLUMN_COUNT;
}

function layOutField(fieldSize: number, area: WindowLayout, maxHeight: number): FieldLayout {
  const columnCount = countFieldColumns(fieldSize, area);
  const rowCount = Math.ceil(fieldSize / columnCount);
  const columnGap = area.isWide ? FOLD_GUTTER : COMPACT_GUTTER;
  const rowGap = area.isWide ? spacing.md : spacing.sm;
  const sizingColumnCount = area.isWide ? columnCount : MAX_COLUMN_COUNT;
  const spacingWidth = 2 * spacing.xs + (sizingColumnCount - 1) * columnGap;
  const spacingHeight = FIELD_PADDING.top + FIELD_PADDING.bottom + (rowCount - 1) * rowGap;
  const fittingWidth = Math.min(
    MAX_CARD_WIDTH,
    (area.width - spacingWidth) / sizingColumnCount,
    getCardWidth((maxHeight - spacingHeight) / rowCount),
  );
  const cardWidth = Math.max(MIN_TOUCH_SIZE, Math.floor(fittingWidth));
  return {
    columnCount,
    cardWidth,
    columnGap,
    rowGap,
    width: columnCount * (cardWidth + columnGap) - columnGap,
    height: rowCount * getCardHeight(cardWidth) + spacingHeight,
  };
}

/** `area` is the window without its safe-area insets. */
export function layOutWideBoard({ fieldSize }: GameRules, area: WindowLayout) {
  const field = layOutField(fieldSize, area, area.height - WIDE_BAR_HEIGHT - EDGE_HEIGHT);
  return { field, sideWidth: (area.width - field.width) / 2 };
}

/** `area` is the window without its safe-area insets. `upperHeight` is what the field leaves. */
export function layOutCompactBoard({ fieldSize }: GameRules, area: WindowLayout) {
  const contentHeight = area.height - HEADER_HEIGHT - 2 * EDGE_HEIGHT;
  const field = layOutField(fieldSize, area, contentHeight - SMALLEST_TIER.minHeight);
  const upperHeight = contentHeight - field.height;
  const tier = COMPACT_TIERS.find(({ minHeight }) => upperHeight >= minHeight) ?? SMALLEST_TIER;
  const { stripHeight, tallyHeight } = tier;
  return {
    field,
    width: area.width,
    upperHeight,
    stripHeight,
    tallyHeight,
    isSmallest: tier === SMALLEST_TIER,
  };
}

export type CompactLayout = ReturnType<typeof layOutCompactBoard>;

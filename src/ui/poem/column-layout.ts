/** One column of upright glyphs, positioned from the top left corner of its parent. */
export interface ColumnLayout {
  text: string;
  centerX: number;
  top: number;
  fontSize: number;
  /** The distance between the centers of successive glyphs. */
  advance: number;
}

export const VERTICAL_ADVANCE_EM = 1.08;

export function getColumnBottom({ text, top, advance }: ColumnLayout): number {
  return top + text.length * advance;
}

import type { RubySegment } from '../../domain/poem-text/ruby';
import type { ColumnLayout } from './column-layout';

const RUBY_SIZE_EM = 0.4;
const MIN_RUBY_FONT_SIZE = 10;
const RUBY_GAP_EM = 0.1;

interface RubyPlacement {
  text: string;
  decidingKanaCount: number;
  /** The distance from the start of the base text, in the direction of writing. */
  offset: number;
}

export interface RubyColumnLayout extends ColumnLayout {
  decidingKanaCount: number;
}

export function getRubyFontSize(baseFontSize: number): number {
  return Math.max(MIN_RUBY_FONT_SIZE, RUBY_SIZE_EM * baseFontSize);
}

/** Returns the width that ruby adds to the right of a vertical column. */
export function getRubyWidth(baseFontSize: number): number {
  return RUBY_GAP_EM * baseFontSize + getRubyFontSize(baseFontSize);
}

/**
 * Centers each ruby on its base. Rubies that would overlap move apart by equal amounts, and none
 * passes an end of the base text unless their total length exceeds it.
 */
export function calculateRubyOffsets(
  segments: readonly RubySegment[],
  baseAdvance: number,
  rubyAdvance: number,
): RubyPlacement[] {
  const rubies = [];
  let baseLength = 0;
  let rubyLength = 0;
  for (const { text, ruby, decidingKanaCount } of segments) {
    const centeredOffset = baseLength + (text.length * baseAdvance - ruby.length * rubyAdvance) / 2;
    if (ruby) {
      rubies.push({ text: ruby, decidingKanaCount, centeredOffset, packedOffset: rubyLength });
    }
    baseLength += text.length * baseAdvance;
    rubyLength += ruby.length * rubyAdvance;
  }

  // Rubies overlap exactly where the total empty space before them decreases.
  const leadingSpaces = rubies.map(
    ({ centeredOffset, packedOffset }) => centeredOffset - packedOffset,
  );
  return rubies.map(({ text, decidingKanaCount, packedOffset }, index) => {
    const leadingSpace =
      (Math.max(...leadingSpaces.slice(0, index + 1)) + Math.min(...leadingSpaces.slice(index))) /
      2;
    const clampedSpace = Math.max(0, Math.min(leadingSpace, baseLength - rubyLength));
    return { text, decidingKanaCount, offset: packedOffset + clampedSpace };
  });
}

export function layOutRubyColumns(
  segments: readonly RubySegment[],
  base: ColumnLayout,
): RubyColumnLayout[] {
  const fontSize = getRubyFontSize(base.fontSize);
  const centerX = base.centerX + base.fontSize / 2 + getRubyWidth(base.fontSize) - fontSize / 2;
  return calculateRubyOffsets(segments, base.advance, fontSize).map(({ offset, ...ruby }) => ({
    ...ruby,
    centerX,
    top: base.top + offset,
    fontSize,
    advance: fontSize,
  }));
}

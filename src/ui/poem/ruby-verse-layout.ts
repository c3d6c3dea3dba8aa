import {
  countDecidingCharacters,
  joinSegmentTexts,
  type RubySegment,
} from '../../domain/poem-text/ruby';
import { getRubyFontSize, calculateRubyOffsets } from './ruby-layout';

const ADVANCE_EM = 1.05;
/** The height of the base text's row, which is also that of its highlight box. */
const BASE_HEIGHT_EM = 1.26;
/** The margin of the highlight box before its first glyph. */
const BOX_MARGIN_EM = 0.12;

/** One row of glyphs, positioned from the top left corner of its parent. */
export interface RowLayout {
  text: string;
  left: number;
  centerY: number;
  fontSize: number;
  /** The distance between the centers of successive glyphs. */
  advance: number;
}

/** Returns the largest font size, up to `fontSize`, at which each phrase fits on one line. */
export function fitRubyVerseFontSize(
  phrases: readonly RubySegment[][],
  fontSize: number,
  maxWidth: number,
): number {
  const glyphCount = Math.max(...phrases.map((segments) => joinSegmentTexts(segments).length));
  return Math.min(fontSize, Math.floor(maxWidth / (glyphCount * ADVANCE_EM)));
}

export function layOutRubyPhrase(segments: readonly RubySegment[], fontSize: number) {
  const text = joinSegmentTexts(segments);
  const advance = ADVANCE_EM * fontSize;
  const rubyFontSize = getRubyFontSize(fontSize);
  const baseHeight = BASE_HEIGHT_EM * fontSize;
  const boxMargin = BOX_MARGIN_EM * fontSize;
  const decidingCharacterCount = countDecidingCharacters(segments);
  return {
    size: { width: text.length * advance, height: rubyFontSize + baseHeight },
    base: { text, left: 0, centerY: rubyFontSize + baseHeight / 2, fontSize, advance },
    decidingCharacterCount,
    decidingBox: {
      top: rubyFontSize,
      left: -boxMargin,
      width: decidingCharacterCount * advance + boxMargin,
      height: baseHeight,
    },
    rubies: calculateRubyOffsets(segments, advance, rubyFontSize).map(({ offset, ...ruby }) => ({
      ...ruby,
      left: offset,
      centerY: rubyFontSize / 2,
      fontSize: rubyFontSize,
      advance: rubyFontSize,
    })),
  };
}

import { PixelRatio, Platform } from 'react-native';

// The vertical metrics of Shippori Mincho. Its kana and kanji are all 1 em wide.
export const ASCENT_EM = 1.16;
export const DESCENT_EM = 0.288;
const CENTER_ABOVE_BASELINE_EM = 0.38;

const ROUNDING_TOLERANCE_PX = 0.001;

/**
 * Android rounds font sizes and line heights up to whole pixels, which would move each glyph
 * further from its ruby. The tolerance keeps a floating-point error from adding a pixel.
 */
export function roundToTextPixels(length: number): number {
  return PixelRatio.roundToNearestPixel(length) - ROUNDING_TOLERANCE_PX / PixelRatio.get();
}

/**
 * Returns the distance from the top of a line to the center of its glyphs. When `lineHeight` is
 * less than the font's own, iOS takes the whole difference from the ascent, and Android half.
 */
export function getGlyphCenterY(fontSize: number, lineHeight: number): number {
  const leading = lineHeight - (ASCENT_EM + DESCENT_EM) * fontSize;
  const topLeading = Platform.OS === 'ios' && leading < 0 ? leading : leading / 2;
  return topLeading + (ASCENT_EM - CENTER_ABOVE_BASELINE_EM) * fontSize;
}

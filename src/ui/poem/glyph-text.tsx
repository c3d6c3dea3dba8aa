import { StyleSheet, Text as NativeText, type TextStyle } from 'react-native';

import { fonts } from '../text/fonts';
import { TextSpan } from '../text/text';
import { colors, type ColorName } from '../theme';
import type { ColumnLayout } from './column-layout';
import { getGlyphCenterY, roundToTextPixels } from './glyph-metrics';
import type { RowLayout } from './ruby-verse-layout';

/** A phone clips glyphs at the bounds of their `Text`, and wraps text that fits exactly. */
const CLEARANCE_EM = 0.25;
const ROW_HEIGHT_EM = 1.5;

interface GlyphAppearance {
  color: ColorName;
  isBold?: boolean;
  /** The number of glyphs at the start that are styled as deciding syllables. */
  decidingCount?: number;
}

/** Draws a column as a single absolutely positioned `Text`, with one glyph on each line. */
export function GlyphColumn({ layout, ...appearance }: GlyphAppearance & { layout: ColumnLayout }) {
  const { text, centerX, top, fontSize, advance } = layout;
  const lineHeight = roundToTextPixels(advance);
  const firstCenterY = top + (text.length * advance - (text.length - 1) * lineHeight) / 2;
  const clearance = CLEARANCE_EM * fontSize;
  const style: TextStyle = {
    top: firstCenterY - getGlyphCenterY(fontSize, lineHeight) - clearance,
    left: centerX - (fontSize + clearance) / 2,
    width: fontSize + clearance,
    height: text.length * lineHeight + 3 * clearance,
    paddingTop: clearance,
    fontSize,
    lineHeight,
    textAlign: 'center',
  };
  return (
    <GlyphText
      glyphs={text.split('').map((glyph, index) => (index === 0 ? glyph : `\n${glyph}`))}
      style={style}
      {...appearance}
    />
  );
}

/** Draws a row as a single absolutely positioned `Text`. */
export function GlyphRow({ layout, ...appearance }: GlyphAppearance & { layout: RowLayout }) {
  const { text, left, centerY, advance } = layout;
  const fontSize = roundToTextPixels(layout.fontSize);
  const lineHeight = ROW_HEIGHT_EM * fontSize;
  const style: TextStyle = {
    top: centerY - getGlyphCenterY(fontSize, lineHeight),
    left,
    width: text.length * advance + CLEARANCE_EM * fontSize,
    fontSize,
    lineHeight,
    letterSpacing: advance - fontSize,
  };
  return <GlyphText glyphs={text.split('')} style={style} {...appearance} />;
}

function GlyphText({
  glyphs,
  style,
  color,
  isBold = false,
  decidingCount = 0,
}: GlyphAppearance & { glyphs: string[]; style: TextStyle }) {
  const fontFamily = isBold ? fonts.minchoBold : fonts.mincho;
  return (
    <NativeText
      accessible={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      allowFontScaling={false}
      style={[styles.text, style, { fontFamily, color: colors[color] }]}
    >
      {decidingCount > 0 && (
        <TextSpan font="minchoBold" color="primary">
          {glyphs.slice(0, decidingCount).join('')}
        </TextSpan>
      )}
      {glyphs.slice(decidingCount).join('')}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', includeFontPadding: false, pointerEvents: 'none' },
});

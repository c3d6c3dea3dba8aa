import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '../theme';
import type { ColumnLayout } from './column-layout';
import { DECIDING_BOX_STYLE } from './deciding-box-style';
import { GlyphColumn } from './glyph-text';
import { BOX_MARGIN_EM, type PhraseLayout } from './vertical-poem-layout';

/** The space that the diamond needs above a column. */
export const DIAMOND_INSET_EM = 0.6;
const DIAMOND_SIZE_EM = 0.25;

interface PhraseAppearance {
  color: ColorName;
  rubyColor: ColorName;
  isBold?: boolean;
}

const APPEARANCES = {
  light: { color: 'text', rubyColor: 'textSecondary' },
  lightActive: { color: 'secondary', rubyColor: 'secondary', isBold: true },
  inverse: { color: 'onInverse', rubyColor: 'onInverse', isBold: true },
  inverseActive: { color: 'onInverse', rubyColor: 'onInverse', isBold: true },
  inverseMuted: { color: 'onInverseMuted', rubyColor: 'onInverseMuted' },
} satisfies Record<string, PhraseAppearance>;

export type PhraseVariant = keyof typeof APPEARANCES;

interface VerticalPhraseProps {
  layout: PhraseLayout;
  variant: PhraseVariant;
}

export const VerticalPhrase = memo(function VerticalPhrase({
  layout,
  variant,
}: VerticalPhraseProps) {
  const { base, decidingCharacterCount, rubies } = layout;
  const { color, rubyColor, isBold }: PhraseAppearance = APPEARANCES[variant];
  const activeTestId = `active-phrase-${base.text}`;
  return (
    <>
      {variant === 'lightActive' && (
        <View testID={activeTestId} style={[styles.band, getBoxFrame(base, base.text.length)]} />
      )}
      {variant === 'inverseActive' && (
        <View testID={activeTestId} style={[styles.diamond, getDiamondFrame(base)]} />
      )}
      {decidingCharacterCount > 0 && (
        <View
          testID="deciding-box"
          style={[DECIDING_BOX_STYLE, getBoxFrame(base, decidingCharacterCount)]}
        />
      )}
      <GlyphColumn
        layout={base}
        color={color}
        isBold={isBold}
        decidingCount={decidingCharacterCount}
      />
      {rubies.map((ruby, index) => (
        <GlyphColumn
          key={index}
          layout={ruby}
          color={rubyColor}
          decidingCount={ruby.decidingKanaCount}
        />
      ))}
    </>
  );
});

function getBoxFrame(
  { centerX, top, fontSize, advance }: ColumnLayout,
  glyphCount: number,
): ViewStyle {
  const width = (1 + 2 * BOX_MARGIN_EM) * fontSize;
  return {
    position: 'absolute',
    top,
    left: centerX - width / 2,
    width,
    height: glyphCount * advance,
  };
}

function getDiamondFrame({ centerX, top, fontSize }: ColumnLayout): ViewStyle {
  const size = DIAMOND_SIZE_EM * fontSize;
  return {
    top: top - DIAMOND_INSET_EM * fontSize + size / 4,
    left: centerX - size / 2,
    width: size,
    height: size,
  };
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.secondaryMuted, borderRadius: DECIDING_BOX_STYLE.borderRadius },
  diamond: {
    position: 'absolute',
    backgroundColor: colors.onInverseAccent,
    transform: [{ rotate: '45deg' }],
  },
});

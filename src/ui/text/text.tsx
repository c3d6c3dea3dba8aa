import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { colors, type ColorName } from '../theme';
import { fonts, type FontName } from './fonts';
import { useTextScale } from './text-scale';

const VARIANTS = {
  score: { font: 'minchoBold', size: 48, lineHeightRatio: 1.25 },
  title: { font: 'minchoBold', size: 26, lineHeightRatio: 1.4 },
  heading: { font: 'minchoBold', size: 18, lineHeightRatio: 1.4 },
  poem: { font: 'mincho', size: 17, lineHeightRatio: 1.6 },
  button: { font: 'gothicBold', size: 18, lineHeightRatio: 1.35 },
  bodyBold: { font: 'gothicBold', size: 16, lineHeightRatio: 1.45 },
  body: { font: 'gothic', size: 16, lineHeightRatio: 1.625 },
  label: { font: 'gothicBold', size: 14, lineHeightRatio: 1.45 },
  caption: { font: 'gothic', size: 13, lineHeightRatio: 1.5 },
  micro: { font: 'gothic', size: 12, lineHeightRatio: 1.4 },
} as const;

type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the font size of `variant`, before scaling. */
  size?: number;
  /** Limits the text scale, for text in a box that cannot grow. */
  maxScale?: number;
  align?: 'center' | 'right';
  /** Selects the system font, because the subset fonts lack most of what a user can type. */
  isUserText?: boolean;
}

function getFontStyle(font: FontName, isUserText: boolean): TextStyle {
  if (!isUserText) return { fontFamily: fonts[font] };
  return { fontFamily: 'System', fontWeight: font.endsWith('Bold') ? '700' : '400' };
}

export function Text({
  variant = 'body',
  color = 'text',
  size,
  maxScale = Infinity,
  align,
  isUserText = false,
  style,
  ...textProps
}: TextProps) {
  const { font, size: variantSize, lineHeightRatio } = VARIANTS[variant];
  const fontSize = (size ?? variantSize) * Math.min(useTextScale(), maxScale);
  const textStyle: TextStyle = {
    ...getFontStyle(font, isUserText),
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    color: colors[color],
    textAlign: align,
    includeFontPadding: false,
  };
  return <NativeText allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}

interface TextSpanProps extends Pick<TextProps, 'color' | 'isUserText' | 'children'> {
  font?: FontName;
}

/** Emphasizes a part of a `Text`, and inherits its size. */
export function TextSpan({
  color,
  font = 'gothicBold',
  isUserText = false,
  children,
}: TextSpanProps) {
  return (
    <NativeText style={[getFontStyle(font, isUserText), color && { color: colors[color] }]}>
      {children}
    </NativeText>
  );
}

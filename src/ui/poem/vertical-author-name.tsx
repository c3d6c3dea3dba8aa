import { memo } from 'react';
import { View } from 'react-native';

import type { PoemText } from '../../domain/poem';
import { useTextScale } from '../text/text-scale';
import { layOutAuthorName } from './author-name-layout';
import { GlyphColumn } from './glyph-text';
import { getReadingAccessibilityProps } from './reading-accessibility';

const DEFAULT_FONT_SIZE = 17;

interface VerticalAuthorNameProps {
  poem: PoemText;
  /** The size before text scaling. The name shrinks to fit `maxWidth` and `maxHeight`. */
  fontSize?: number;
  maxWidth?: number;
  /** A name that is taller takes two columns. With its ruby, the longest needs 160. */
  maxHeight: number;
  /** Selects the colors for an indigo background. */
  isInverse?: boolean;
}

export const VerticalAuthorName = memo(function VerticalAuthorName({
  poem,
  fontSize = DEFAULT_FONT_SIZE,
  maxWidth = Infinity,
  maxHeight,
  isInverse = false,
}: VerticalAuthorNameProps) {
  const scaledFontSize = fontSize * useTextScale();
  const { width, height, bases, rubies } = layOutAuthorName(poem, {
    fontSize: scaledFontSize,
    maxWidth,
    maxHeight,
  });
  return (
    <View {...getReadingAccessibilityProps(poem.authorKana)} style={{ width, height }}>
      {bases.map((base, index) => (
        <GlyphColumn
          key={index}
          layout={base}
          color={isInverse ? 'onInverseAccent' : 'cardAuthor'}
          isBold={!isInverse}
        />
      ))}
      {rubies.map((ruby, index) => (
        <GlyphColumn
          key={index}
          layout={ruby}
          color={isInverse ? 'onInverseMuted' : 'textSecondary'}
        />
      ))}
    </View>
  );
});

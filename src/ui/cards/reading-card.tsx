import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../domain/poem';
import { GlyphColumn } from '../poem/glyph-text';
import { PoetPortrait } from '../poem/poet-portrait';
import { getReadingAccessibilityProps } from '../poem/reading-accessibility';
import { CardFrame } from './card-frame';
import {
  getCardFrameMetrics,
  layOutReadingCardName,
  layOutReadingCardPhrases,
} from './card-geometry';
import { getCardTint } from './card-styles';

/** The illustrated card (読み札), with the whole poem and its author. */
export const ReadingCard = memo(function ReadingCard({
  poem,
  width,
}: {
  poem: Poem;
  width: number;
}) {
  return (
    <View
      {...getReadingAccessibilityProps(`${poem.authorKana} ${poem.modernReading}`)}
      style={{ width }}
    >
      <CardFrame width={width} tint={getCardTint(poem)} faceStyle={styles.face}>
        <PoetPortrait poem={poem} width={getCardFrameMetrics(width).faceWidth} />
      </CardFrame>
      {layOutReadingCardName(poem, width).map((column, index) => (
        <GlyphColumn key={index} layout={column} color="cardAuthor" isBold />
      ))}
      {layOutReadingCardPhrases(poem, width).map((column, index) => (
        <GlyphColumn key={index} layout={column} color="cardText" />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { justifyContent: 'flex-end' },
});

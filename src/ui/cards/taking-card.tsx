import { memo } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import type { Poem } from '../../domain/poem';
import { getModernReading } from '../../domain/poem-text/phrases';
import { GlyphColumn } from '../poem/glyph-text';
import { getReadingAccessibilityProps } from '../poem/reading-accessibility';
import { fonts } from '../text/fonts';
import { colors, radii } from '../theme';
import { getHintMetrics, getRingFrame, layOutTakingCard } from './card-geometry';
import { getCardStyles } from './card-styles';

interface TakingCardProps {
  poem: Poem;
  width: number;
  noVoicingMarks: boolean;
  /** The index, in the card's text, of a kana to draw a ring around. */
  ringedKanaIndex?: number;
  ringColor?: 'primary' | 'secondary';
  /** The upper verse's deciding syllables, printed in a band above the text. */
  hint?: string;
  /** Pass false inside a labeled control, or TalkBack stops on both. */
  accessible?: boolean;
}

/** The card that players take (取り札), with the lower verse in kana. */
export const TakingCard = memo(function TakingCard({
  poem,
  width,
  noVoicingMarks,
  ringedKanaIndex,
  ringColor = 'primary',
  hint,
  accessible = true,
}: TakingCardProps) {
  const { body, face } = getCardStyles(width);
  const columns = layOutTakingCard(poem, width, { noVoicingMarks, hasHint: hint !== undefined });
  return (
    <View
      {...(accessible && getReadingAccessibilityProps(getModernReading(poem, 'lower')))}
      style={body}
    >
      <View style={face}>
        {hint !== undefined && (
          <NativeText allowFontScaling={false} style={[styles.hint, getHintMetrics(hint, width)]}>
            {hint}
          </NativeText>
        )}
      </View>
      {columns.map((column, index) => (
        <GlyphColumn key={index} layout={column} color="cardText" isBold />
      ))}
      {ringedKanaIndex !== undefined && (
        <View
          testID="kana-ring"
          style={[
            styles.ring,
            getRingFrame(columns, ringedKanaIndex),
            { borderColor: colors[ringColor] },
          ]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hint: {
    fontFamily: fonts.gothicBold,
    color: colors.primary,
    backgroundColor: colors.primaryMuted,
    textAlign: 'center',
    includeFontPadding: false,
  },
  ring: { position: 'absolute', borderWidth: 2, borderRadius: radii.round },
});

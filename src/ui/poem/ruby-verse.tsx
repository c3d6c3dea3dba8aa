import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PoemText } from '../../domain/poem';
import { getModernReading, type VerseSelection } from '../../domain/poem-text/phrases';
import {
  getRubyPhrases,
  type DecidingLengths,
  type RubySegment,
} from '../../domain/poem-text/ruby';
import { useTextScale } from '../text/text-scale';
import { spacing } from '../theme';
import { DECIDING_BOX_STYLE } from './deciding-box-style';
import { GlyphRow } from './glyph-text';
import { getReadingAccessibilityProps } from './reading-accessibility';
import { fitRubyVerseFontSize, layOutRubyPhrase } from './ruby-verse-layout';

const DEFAULT_FONT_SIZE = 24;
const PHRASE_GAP_EM = 0.5;

interface RubyVerseProps extends DecidingLengths {
  poem: PoemText;
  verse: VerseSelection;
  /** The size before text scaling. The verse shrinks until its longest phrase fits `maxWidth`. */
  fontSize?: number;
  maxWidth: number;
}

/** A horizontal verse with ruby, which wraps between phrases. */
export const RubyVerse = memo(function RubyVerse({
  poem,
  verse,
  fontSize = DEFAULT_FONT_SIZE,
  maxWidth,
  ...decidingLengths
}: RubyVerseProps) {
  const phrases = getRubyPhrases(poem, verse, decidingLengths);
  const fittedFontSize = fitRubyVerseFontSize(phrases, fontSize * useTextScale(), maxWidth);
  return (
    <View
      {...getReadingAccessibilityProps(getModernReading(poem, verse))}
      style={[styles.verse, { maxWidth, columnGap: PHRASE_GAP_EM * fittedFontSize }]}
    >
      {phrases.map((segments, index) => (
        <RubyPhrase key={index} segments={segments} fontSize={fittedFontSize} />
      ))}
    </View>
  );
});

function RubyPhrase({ segments, fontSize }: { segments: RubySegment[]; fontSize: number }) {
  const { size, base, decidingCharacterCount, decidingBox, rubies } = layOutRubyPhrase(
    segments,
    fontSize,
  );
  return (
    <View style={size}>
      {decidingCharacterCount > 0 && (
        <View testID="deciding-box" style={[styles.box, decidingBox]} />
      )}
      <GlyphRow layout={base} color="text" decidingCount={decidingCharacterCount} />
      {rubies.map((ruby, index) => (
        <GlyphRow
          key={index}
          layout={ruby}
          color="textSecondary"
          decidingCount={ruby.decidingKanaCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  verse: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
  box: { ...DECIDING_BOX_STYLE, position: 'absolute' },
});

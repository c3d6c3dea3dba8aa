import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts } from '../text/fonts';
import { Text } from '../text/text';
import { spacing } from '../theme';
import { DECIDING_BOX_STYLE } from './deciding-box-style';
import { getReadingAccessibilityProps } from './reading-accessibility';

interface DecidingTextProps {
  deciding: string;
  /** The text after the box. It wraps at its spaces. */
  rest?: string;
  /** The size before text scaling. */
  fontSize?: number;
  maxScale?: number;
  /** What a screen reader says, in kana. Omit it inside an accessible parent. */
  reading?: string;
}

/** Horizontal text that starts with boxed deciding syllables. */
export const DecidingText = memo(function DecidingText({
  deciding,
  rest = '',
  fontSize,
  maxScale,
  reading,
}: DecidingTextProps) {
  const phrases = rest === '' ? [] : rest.split(' ');
  return (
    <View {...(reading !== undefined && getReadingAccessibilityProps(reading))} style={styles.line}>
      <Text
        variant="heading"
        color="primary"
        size={fontSize}
        maxScale={maxScale}
        style={styles.box}
      >
        {deciding}
      </Text>
      {phrases.map((phrase, index) => (
        <Text
          key={index}
          variant="heading"
          size={fontSize}
          maxScale={maxScale}
          style={[styles.phrase, index < phrases.length - 1 && styles.spaced]}
        >
          {phrase}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', rowGap: 2 },
  box: { ...DECIDING_BOX_STYLE, maxWidth: '100%', paddingHorizontal: 3, marginRight: 1 },
  phrase: { maxWidth: '100%', fontFamily: fonts.mincho },
  spaced: { marginRight: spacing.xs },
});

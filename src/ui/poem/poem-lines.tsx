import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PoemText } from '../../domain/poem';
import { getPhrases, VERSES } from '../../domain/poem-text/phrases';
import { Text } from '../text/text';
import { spacing } from '../theme';
import { getReadingAccessibilityProps } from './reading-accessibility';

interface PoemLinesProps {
  poem: PoemText;
  /** The size before text scaling. */
  fontSize?: number;
  /** Pass false inside a labeled control, or TalkBack stops on both. */
  accessible?: boolean;
}

/** The list form of a poem: a line for each verse, which wraps between phrases. */
export const PoemLines = memo(function PoemLines({
  poem,
  fontSize,
  accessible = true,
}: PoemLinesProps) {
  return (
    <View {...(accessible && getReadingAccessibilityProps(poem.modernReading))}>
      {VERSES.map((verse) => (
        <View key={verse} style={[styles.line, verse === 'lower' && styles.indented]}>
          {getPhrases(poem, 'kanji', verse).map((phrase, index) => (
            <Text key={index} variant="poem" size={fontSize} style={styles.phrase}>
              {phrase}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  indented: { paddingLeft: spacing.md },
  phrase: { maxWidth: '100%' },
});

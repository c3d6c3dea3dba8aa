import { StyleSheet, View } from 'react-native';

import type { PoemText } from '../../domain/poem';
import { getPhrases, PHRASE_INDEXES, type VerseSelection } from '../../domain/poem-text/phrases';
import { Text, TextSpan } from '../../ui/text/text';
import { useTextScale } from '../../ui/text/text-scale';
import { spacing } from '../../ui/theme';

/** Two lines of verse and the author, reserved so that the poem above keeps its size. */
const RESERVED_HEIGHT = 60;

interface RomanizedVerseProps {
  poem: PoemText | null;
  verse: VerseSelection;
  activePhraseIndex: number | null;
}

export function RomanizedVerse({ poem, verse, activePhraseIndex }: RomanizedVerseProps) {
  const minHeight = RESERVED_HEIGHT * useTextScale();
  return (
    <View style={[styles.container, { minHeight }]}>
      {poem && (
        <>
          <Text variant="label" align="center">
            {getPhrases(poem, 'romanized', verse).map((phrase, index) => (
              <TextSpan
                key={index}
                color={
                  PHRASE_INDEXES[verse][index] === activePhraseIndex
                    ? 'onInverse'
                    : 'onInverseMuted'
                }
              >
                {index > 0 && ' '}
                {phrase}
              </TextSpan>
            ))}
          </Text>
          <Text variant="micro" color="onInverseAccent" align="center">
            {poem.authorEnglish}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: spacing.md, marginBottom: spacing.xs },
});

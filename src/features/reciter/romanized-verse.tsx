import { StyleSheet, View } from 'react-native';

import type { PoemText } from '../../domain/poem';
import { getPhrases, PHRASE_INDEXES, type VerseSelection } from '../../domain/poem-text/phrases';
import { useLayout } from '../../ui/layout/use-layout';
import { Text, TextSpan } from '../../ui/text/text';
import { useTextScale } from '../../ui/text/text-scale';
import { spacing } from '../../ui/theme';

/** `minHeight` holds two lines of verse and the author, so that the poem above keeps its size. */
const SIZES = {
  regular: { verseSize: 14, authorSize: 12, minHeight: 60 },
  large: { verseSize: 20, authorSize: 16, minHeight: 84 },
};

interface RomanizedVerseProps {
  poem: PoemText | null;
  verse: VerseSelection;
  activePhraseIndex: number | null;
}

export function RomanizedVerse({ poem, verse, activePhraseIndex }: RomanizedVerseProps) {
  const { isLargeWindow } = useLayout();
  const textScale = useTextScale();
  const { verseSize, authorSize, minHeight } = isLargeWindow ? SIZES.large : SIZES.regular;
  return (
    <View style={[styles.container, { minHeight: minHeight * textScale }]}>
      {poem && (
        <>
          <Text variant="label" size={verseSize} align="center">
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
          <Text variant="micro" size={authorSize} color="onInverseAccent" align="center">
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

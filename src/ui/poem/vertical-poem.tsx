import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { getItemAt } from '../../domain/arrays';
import type { PoemText } from '../../domain/poem';
import {
  PHRASE_INDEXES,
  getModernReading,
  getVerseOfPhrase,
  type VerseSelection,
} from '../../domain/poem-text/phrases';
import { getRubyPhrases, type DecidingLengths } from '../../domain/poem-text/ruby';
import { useTextScale } from '../text/text-scale';
import { getReadingAccessibilityProps } from './reading-accessibility';
import { DIAMOND_INSET_EM, VerticalPhrase, type PhraseVariant } from './vertical-phrase';
import { layOutVerticalPoem, type Stepping } from './vertical-poem-layout';

const DEFAULT_FONT_SIZE = 30;

interface VerticalPoemProps extends DecidingLengths {
  poem: PoemText;
  verse?: VerseSelection;
  /** The size before text scaling. The poem shrinks to fit `maxWidth` and `maxHeight`. */
  fontSize?: number;
  maxWidth: number;
  maxHeight?: number;
  stepping?: Stepping;
  /** The phrase being recited, from 0 to 4 whichever verse is shown. */
  activePhraseIndex?: number;
  /** Selects the colors for an indigo background. */
  isInverse?: boolean;
}

export const VerticalPoem = memo(function VerticalPoem({
  poem,
  verse = 'both',
  fontSize = DEFAULT_FONT_SIZE,
  maxWidth,
  maxHeight = Infinity,
  stepping = 'perVerse',
  upperDecidingLength,
  lowerDecidingLength,
  activePhraseIndex,
  isInverse = false,
}: VerticalPoemProps) {
  const scaledFontSize = fontSize * useTextScale();
  const topInsetEm = isInverse ? DIAMOND_INSET_EM : 0;
  const rubyPhrases = useMemo(
    () => getRubyPhrases(poem, verse, { upperDecidingLength, lowerDecidingLength }),
    [poem, verse, upperDecidingLength, lowerDecidingLength],
  );
  const { width, height, phrases } = useMemo(
    () =>
      layOutVerticalPoem(rubyPhrases, {
        fontSize: scaledFontSize,
        stepping,
        topInsetEm,
        maxWidth,
        maxHeight,
      }),
    [rubyPhrases, scaledFontSize, stepping, topInsetEm, maxWidth, maxHeight],
  );

  return (
    <View
      {...getReadingAccessibilityProps(getModernReading(poem, verse))}
      style={{ width, height }}
    >
      {PHRASE_INDEXES[verse].map((phraseIndex, columnIndex) => (
        <VerticalPhrase
          key={phraseIndex}
          layout={getItemAt(phrases, columnIndex)}
          variant={getPhraseVariant(phraseIndex, activePhraseIndex, isInverse)}
        />
      ))}
    </View>
  );
});

function getPhraseVariant(
  phraseIndex: number,
  activePhraseIndex: number | undefined,
  isInverse: boolean,
): PhraseVariant {
  if (phraseIndex === activePhraseIndex) return isInverse ? 'inverseActive' : 'lightActive';
  if (!isInverse) return 'light';
  if (activePhraseIndex === undefined) return 'inverse';
  const isInActiveVerse = getVerseOfPhrase(phraseIndex) === getVerseOfPhrase(activePhraseIndex);
  return isInActiveVerse ? 'inverse' : 'inverseMuted';
}

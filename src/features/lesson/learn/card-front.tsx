import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Playback } from '../../../domain/playback';
import type { Poem } from '../../../domain/poem';
import { formatPoemNumeral } from '../../../domain/poem-text/kanji-numerals';
import { useActivePhraseIndex } from '../../../hooks/use-active-phrase-index';
import { useLanguage } from '../../../i18n/use-language';
import { CardFrame } from '../../../ui/cards/card-frame';
import { getCardTint } from '../../../ui/cards/card-styles';
import { PoetPortrait } from '../../../ui/poem/poet-portrait';
import { VerticalAuthorName } from '../../../ui/poem/vertical-author-name';
import { VerticalPoem } from '../../../ui/poem/vertical-poem';
import { Text } from '../../../ui/text/text';

// Every length is a fraction of the card's width.
const MARGIN = 0.05;
const PORTRAIT_WIDTH = 0.68;
const VERSE = { fontSizeRatio: 0.1, width: 0.58, height: 0.72 };
const NAME = { fontSizeRatio: 0.056, width: 0.23, height: 0.56 };

/** On a narrower card, a long name at its minimum font size reaches a centered portrait. */
const MIN_CENTERED_PORTRAIT_CARD_WIDTH = 250;

interface CardFrontProps {
  poem: Poem;
  width: number;
  /** The recitation of the upper verse, whose current phrase is highlighted. */
  playback: Playback | null;
}

/** The upper verse with its deciding syllables marked, above the poet's portrait. */
export const CardFront = memo(function CardFront({ poem, width, playback }: CardFrontProps) {
  const { t } = useTranslation('learn');
  const numeral = formatPoemNumeral(poem.number, useLanguage());
  const activePhraseIndex = useActivePhraseIndex(playback, [
    { kind: 'upper', poemNumber: poem.number },
  ]);
  const alignSelf = width < MIN_CENTERED_PORTRAIT_CARD_WIDTH ? 'flex-end' : 'center';
  return (
    <View aria-hidden>
      <CardFrame width={width} tint={getCardTint(poem)}>
        <PoetPortrait
          poem={poem}
          width={PORTRAIT_WIDTH * width}
          style={[styles.portrait, { alignSelf }]}
        />
        <View style={[styles.texts, { height: VERSE.height * width, margin: MARGIN * width }]}>
          <View style={styles.signature}>
            <Text variant="poem" size={13} color="textSecondary">
              {t('cardNumber', { numeral })}
            </Text>
            <VerticalAuthorName
              poem={poem}
              fontSize={NAME.fontSizeRatio * width}
              maxWidth={NAME.width * width}
              maxHeight={NAME.height * width}
            />
          </View>
          <VerticalPoem
            poem={poem}
            verse="upper"
            fontSize={VERSE.fontSizeRatio * width}
            maxWidth={VERSE.width * width}
            maxHeight={VERSE.height * width}
            upperDecidingLength={poem.decidingLength}
            activePhraseIndex={activePhraseIndex ?? undefined}
          />
        </View>
      </CardFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  portrait: { position: 'absolute', bottom: 0 },
  texts: { flexDirection: 'row', justifyContent: 'space-between' },
  signature: { justifyContent: 'space-between', gap: 2 },
});

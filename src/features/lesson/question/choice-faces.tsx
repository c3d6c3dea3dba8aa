import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { getSpacedAuthorName } from '../../../domain/poem-text/author-name';
import { findFirstDifferingKanaIndex } from '../../../domain/poem-text/taking-card-text';
import { useLanguage } from '../../../i18n/use-language';
import { CardFrame } from '../../../ui/cards/card-frame';
import { TakingCard } from '../../../ui/cards/taking-card';
import { useLayout } from '../../../ui/layout/use-layout';
import { PoemLines } from '../../../ui/poem/poem-lines';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { Romanization } from '../../../ui/poem/romanization';
import { VerticalPoem } from '../../../ui/poem/vertical-poem';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text } from '../../../ui/text/text';
import { colors, shadows, spacing, textScaleLimits } from '../../../ui/theme';
import { breakLongName } from '../poem-labels';
import { isSimilarCardSelected, type Answer } from './answer-feedback';

/** Fractions of the card's width. */
const UPPER_VERSE = { top: 0.07, width: 0.84, height: 1.21 };
const AVATAR_SIZES = { short: 60, compact: 80, wide: 104 };

interface CardProps {
  poem: Poem;
  width: number;
}

/** With an `answer` that confused two similar cards, it rings the first kana that differs. */
export const LowerVerseCard = memo(function LowerVerseCard({
  poem,
  width,
  noVoicingMarks,
  answer,
}: CardProps & { noVoicingMarks: boolean; answer: Answer | null }) {
  const ringedKanaIndex =
    answer && isSimilarCardSelected(answer)
      ? findFirstDifferingKanaIndex(answer.poem, answer.selectedPoem, noVoicingMarks)
      : undefined;
  return (
    <TakingCard
      poem={poem}
      width={width}
      noVoicingMarks={noVoicingMarks}
      ringedKanaIndex={ringedKanaIndex}
      ringColor={poem === answer?.poem ? 'primary' : 'secondary'}
      accessible={false}
    />
  );
});

export const UpperVerseCard = memo(function UpperVerseCard({
  poem,
  width,
  isHighlighted,
}: CardProps & { isHighlighted: boolean }) {
  return (
    <View aria-hidden>
      <CardFrame
        width={width}
        faceStyle={{ alignItems: 'center', paddingTop: UPPER_VERSE.top * width }}
      >
        <VerticalPoem
          poem={poem}
          verse="upper"
          stepping="none"
          maxWidth={UPPER_VERSE.width * width}
          maxHeight={UPPER_VERSE.height * width}
          upperDecidingLength={isHighlighted ? poem.decidingLength : 0}
        />
      </CardFrame>
    </View>
  );
});

export const AuthorTile = memo(function AuthorTile({ poem }: { poem: Poem }) {
  const { isWide, isShort } = useLayout();
  const regularSize = isWide ? AVATAR_SIZES.wide : AVATAR_SIZES.compact;
  const isJapanese = useLanguage() === 'ja';
  const japaneseName = breakLongName(poem);
  return (
    <View style={[styles.tile, styles.authorTile, isWide && !isShort && styles.wideAuthorTile]}>
      <PoetAvatar poem={poem} size={isShort ? AVATAR_SIZES.short : regularSize} />
      <View style={styles.names}>
        <PhraseText
          variant="micro"
          maxScale={textScaleLimits.regular}
          color="textSecondary"
          align="center"
        >
          {isJapanese ? getSpacedAuthorName(poem, 'kana') : japaneseName}
        </PhraseText>
        <Text
          variant={isJapanese ? 'heading' : 'label'}
          maxScale={isJapanese ? textScaleLimits.tight : textScaleLimits.regular}
          align="center"
        >
          {isJapanese ? japaneseName : poem.authorEnglish}
        </Text>
      </View>
    </View>
  );
});

export const PoemTile = memo(function PoemTile({ poem }: { poem: Poem }) {
  const { isTablet } = useLayout();
  return (
    <View style={[styles.tile, styles.poemTile]}>
      <PoemLines poem={poem} fontSize={isTablet ? 24 : 18} accessible={false} />
      <Romanization poem={poem} verse="both" variant="micro" />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    borderRadius: 6,
    borderWidth: 4,
    borderBottomWidth: 6,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardFace,
    boxShadow: shadows.card,
  },
  wideAuthorTile: { gap: spacing.xs, paddingVertical: spacing.md },
  authorTile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  names: { alignSelf: 'stretch' },
  poemTile: { padding: spacing.sm },
});

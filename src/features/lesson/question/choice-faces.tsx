import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { findFirstDifferingKanaIndex } from '../../../domain/poem-text/taking-card-text';
import { useSettings } from '../../../hooks/use-settings';
import { useLanguage } from '../../../i18n/use-language';
import { CardFrame } from '../../../ui/cards/card-frame';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { TakingCard } from '../../../ui/cards/taking-card';
import { useLayout } from '../../../ui/layout/use-layout';
import { PoemLines } from '../../../ui/poem/poem-lines';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { VerticalPoem } from '../../../ui/poem/vertical-poem';
import { Text } from '../../../ui/text/text';
import { colors, shadows, spacing } from '../../../ui/theme';
import { Romanization } from '../romanization';
import { isSimilarCardSelected, type Answer } from './answer-feedback';

/** A fraction of the card's width. */
const VERSE_MARGIN_FRACTION = 0.08;

interface CardProps {
  poem: Poem;
  width: number;
}

/** With an `answer` that confused two similar cards, it rings the first kana that differs. */
export function LowerVerseCard({ poem, width, answer }: CardProps & { answer: Answer | null }) {
  const [{ noVoicingMarks }] = useSettings();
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
}

export function UpperVerseCard({
  poem,
  width,
  isHighlighted,
}: CardProps & { isHighlighted: boolean }) {
  const margins = 2 * VERSE_MARGIN_FRACTION * width;
  return (
    <View aria-hidden>
      <CardFrame width={width} faceStyle={styles.centered}>
        <VerticalPoem
          poem={poem}
          verse="upper"
          stepping="none"
          maxWidth={width - margins}
          maxHeight={getCardHeight(width) - margins}
          upperDecidingLength={isHighlighted ? poem.decidingLength : 0}
        />
      </CardFrame>
    </View>
  );
}

export const AuthorTile = memo(function AuthorTile({ poem }: { poem: Poem }) {
  const { isWide } = useLayout();
  const isJapanese = useLanguage() === 'ja';
  return (
    <View style={[styles.tile, styles.centered, styles.authorTile]}>
      <PoetAvatar poem={poem} size={isWide ? 104 : 76} />
      <View>
        <Text variant="micro" color="textSecondary" align="center">
          {isJapanese ? poem.authorKana : poem.author}
        </Text>
        <Text variant={isJapanese ? 'heading' : 'label'} maxScale={1.3} align="center">
          {isJapanese ? poem.author : poem.authorEnglish}
        </Text>
      </View>
    </View>
  );
});

export const PoemTile = memo(function PoemTile({ poem }: { poem: Poem }) {
  return (
    <View style={[styles.tile, styles.poemTile]}>
      <PoemLines poem={poem} />
      <Romanization poem={poem} verse="both" variant="micro" />
    </View>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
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
  authorTile: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
  poemTile: { padding: spacing.sm },
});

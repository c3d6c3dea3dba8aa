import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Playback } from '../../../domain/playback';
import type { Poem } from '../../../domain/poem';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useSettings } from '../../../hooks/use-settings';
import { useLanguage } from '../../../i18n/use-language';
import { getCardWidth } from '../../../ui/cards/card-geometry';
import { FlipCard } from '../../../ui/cards/flip-card';
import { TakingCard } from '../../../ui/cards/taking-card';
import { DoubleTapGuard } from '../../../ui/controls/double-tap-guard';
import { TextButton } from '../../../ui/controls/text-button';
import { Touchable } from '../../../ui/controls/touchable';
import { ContentColumn } from '../../../ui/layout/content-column';
import { DeferredContent } from '../../../ui/layout/deferred-content';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { ReportCardButton } from '../../../ui/screen/feedback-links';
import { useTextScale } from '../../../ui/text/text-scale';
import { FOOTER_HEIGHT, spacing } from '../../../ui/theme';
import { CardFront } from './card-front';
import { LowerVersePanel, UpperVersePanel } from './verse-panels';

const FOOTER_AND_MARGINS_HEIGHT = FOOTER_HEIGHT + spacing.lg;
const MAX_CARD_WIDTH = 420;
const MIN_CARD_WIDTHS = { front: 220, back: 150 };
/** The typical height of the panel and the links under each face, at text scale 1. */
const DETAILS_HEIGHTS = { ja: { front: 178, back: 276 }, en: { front: 232, back: 330 } };

function useCardWidth(face: 'front' | 'back'): number {
  const { isWide, isLandscapePhone } = useLayout();
  const { columnWidth, height } = useContentSize();
  const detailsHeight = DETAILS_HEIGHTS[useLanguage()][face] * useTextScale();
  if (isLandscapePhone) return Math.floor(getCardWidth(height - spacing.xs));

  const maxHeight = height - FOOTER_AND_MARGINS_HEIGHT - (isWide ? spacing.md : detailsHeight);
  const fittedWidth = Math.max(MIN_CARD_WIDTHS[face], getCardWidth(maxHeight));
  return Math.floor(Math.min(MAX_CARD_WIDTH, columnWidth, fittedWidth));
}

interface LearnPageProps {
  poem: Poem;
  isFlipped: boolean;
  playback: Playback | null;
  onFlip: () => void;
  /** Undefined on the first card. */
  onPrevious?: () => void;
}

function LearnCard({ poem, isFlipped, playback, onFlip }: LearnPageProps) {
  const { t } = useTranslation('learn');
  const [{ noVoicingMarks }] = useSettings();
  const frontWidth = useCardWidth('front');
  const backWidth = useCardWidth('back');
  const label = isFlipped
    ? getModernReading(poem, 'lower')
    : `${getModernReading(poem, 'upper')}、${poem.authorKana}`;

  return (
    <Touchable
      label={label}
      accessibilityLanguage="ja-JP"
      accessibilityHint={t('flipHint')}
      onPress={onFlip}
    >
      <FlipCard
        isFlipped={isFlipped}
        front={<CardFront poem={poem} width={frontWidth} playback={isFlipped ? null : playback} />}
        back={
          <DeferredContent>
            <TakingCard
              poem={poem}
              width={backWidth}
              noVoicingMarks={noVoicingMarks}
              accessible={false}
            />
          </DeferredContent>
        }
      />
    </Touchable>
  );
}

function LearnDetails({ poem, isFlipped, onPrevious }: LearnPageProps) {
  const { t } = useTranslation('learn');
  const { isWide, isLandscapePhone } = useLayout();
  const isLargeScreen = isWide && !isLandscapePhone;

  return (
    <>
      {(isLargeScreen || !isFlipped) && (
        <UpperVersePanel poem={poem} hasLargeTip={isLargeScreen && !isFlipped} />
      )}
      {isFlipped && <LowerVersePanel poem={poem} />}
      <View style={styles.links}>
        {onPrevious && (
          <TextButton
            variant="subtle"
            icon={CaretLeftIcon}
            label={t('previous')}
            onPress={onPrevious}
          />
        )}
        <View style={styles.link}>
          <ReportCardButton poemNumber={poem.number} />
        </View>
      </View>
    </>
  );
}

export function LearnPage(props: LearnPageProps) {
  const { isWide } = useLayout();
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <DoubleTapGuard resetKey={String(props.isFlipped)} style={styles.content}>
        <ContentColumn style={[styles.page, isWide && styles.widePage]}>
          <View style={[styles.cardArea, isWide && styles.half]}>
            <LearnCard {...props} />
          </View>
          <View style={isWide && [styles.half, styles.wideDetails]}>
            <LearnDetails {...props} />
          </View>
        </ContentColumn>
      </DoubleTapGuard>
    </ScrollView>
  );
}

/** Sets `footer` beside the card, which needs the whole height of a phone in landscape. */
export function LandscapeLearnPage({ footer, ...props }: LearnPageProps & { footer: ReactNode }) {
  const { poem, isFlipped } = props;
  return (
    <ContentColumn style={[styles.fill, styles.widePage]}>
      <DoubleTapGuard key={poem.number} resetKey={String(isFlipped)}>
        <LearnCard {...props} />
      </DoubleTapGuard>
      <View style={[styles.fill, styles.landscapeColumn]}>
        <ScrollView key={poem.number} tabIndex={0} alwaysBounceVertical={false}>
          <DoubleTapGuard resetKey={String(isFlipped)}>
            <LearnDetails {...props} />
          </DoubleTapGuard>
        </ScrollView>
        {footer}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  page: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  widePage: { flexDirection: 'row', gap: spacing.xl },
  cardArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  landscapeColumn: { gap: spacing.xs, paddingBottom: spacing.xs },
  half: { flexGrow: 1, flexBasis: 0 },
  wideDetails: { justifyContent: 'center', gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  link: { maxWidth: '100%' },
});

import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { getPoem } from '../../content/poems';
import { createRange } from '../../domain/arrays';
import { getCardIndex, getCurrentPoemNumber, type FlashcardRun } from '../../domain/flashcards';
import { useSettings } from '../../hooks/use-settings';
import { CardBack } from '../../ui/cards/card-back';
import { getCardHeight } from '../../ui/cards/card-geometry';
import { TakingCard } from '../../ui/cards/taking-card';
import { AnimatedView } from '../../ui/motion/animated-view';
import { FADE_OUT, useAnimation } from '../../ui/motion/use-animation';
import { colors, durationsMs, shadows } from '../../ui/theme';
import { STACK_DEPTH, usePlayMetrics } from './use-play-metrics';

const MAX_EDGE_COUNT = 3;
const EDGE_HEIGHT = STACK_DEPTH / MAX_EDGE_COUNT;
const SLIDE_OUT: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 1, transform: [{ translateX: 0 }, { rotate: '0deg' }] },
    to: { opacity: 0, transform: [{ translateX: -320 }, { rotate: '-12deg' }] },
  }),
  animationDuration: durationsMs.take,
  animationTimingFunction: 'ease-out',
};

interface CardStackProps {
  run: FlashcardRun;
  /** A paused run shows the back, so that a pause gives no time to think. */
  isFaceDown: boolean;
}

export function CardStack({ run, isFaceDown }: CardStackProps) {
  const [{ noVoicingMarks }] = useSettings();
  const { cardWidth } = usePlayMetrics();
  const slideOut = useAnimation(SLIDE_OUT, FADE_OUT);
  const cardIndex = getCardIndex(run);
  const previousPoemNumber = run.poemNumbers[cardIndex - 1];
  const edgeCount = Math.min(MAX_EDGE_COUNT, run.poemNumbers.length - cardIndex - 1);

  const renderCard = (poemNumber: number) => (
    <TakingCard poem={getPoem(poemNumber)} width={cardWidth} noVoicingMarks={noVoicingMarks} />
  );

  return (
    <View style={styles.stack}>
      {createRange(edgeCount).map((index) => (
        <View
          key={index}
          style={[
            styles.edge,
            { top: (edgeCount - index) * EDGE_HEIGHT, height: getCardHeight(cardWidth) },
          ]}
        />
      ))}
      {isFaceDown ? <CardBack width={cardWidth} /> : renderCard(getCurrentPoemNumber(run))}
      {previousPoemNumber !== undefined && (
        <AnimatedView key={previousPoemNumber} aria-hidden style={[styles.previousCard, slideOut]}>
          {renderCard(previousPoemNumber)}
        </AnimatedView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center', paddingBottom: STACK_DEPTH },
  edge: {
    position: 'absolute',
    width: '100%',
    borderRadius: 9,
    borderBottomWidth: 1,
    borderColor: colors.tatami,
    backgroundColor: colors.cardBorder,
    boxShadow: shadows.card,
  },
  previousCard: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});

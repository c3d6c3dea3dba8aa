import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { getPoem } from '../../../content/poems';
import { Character } from '../../../ui/art/character';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { ReadingCard } from '../../../ui/cards/reading-card';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { useAnimation } from '../../../ui/motion/use-animation';
import { colors, durationsMs, FLIP_PERSPECTIVE, radii } from '../../../ui/theme';
import { CardAnchor } from './card-anchors';

const FLIP_FROM_DECK: CSSAnimationProperties = {
  animationName: {
    from: {
      transform: [
        { perspective: FLIP_PERSPECTIVE },
        { translateX: '70%' },
        { scale: 0.65 },
        { rotateY: '80deg' },
      ],
    },
    to: {
      transform: [
        { perspective: FLIP_PERSPECTIVE },
        { translateX: '0%' },
        { scale: 1 },
        { rotateY: '0deg' },
      ],
    },
  },
  animationDuration: durationsMs.flip,
  animationTimingFunction: 'ease-out',
};

interface StackedCardProps {
  poemNumber: number;
  width: number;
  isFaceUp: boolean;
}

const StackedCard = memo(function StackedCard({ poemNumber, width, isFaceUp }: StackedCardProps) {
  const animation = useAnimation(FLIP_FROM_DECK);
  // On iOS, a rotating card without a native parent of its own would intersect the one below.
  return (
    <View
      collapsable={false}
      aria-hidden={!isFaceUp}
      testID={isFaceUp ? 'face-up-card' : undefined}
      style={[styles.card, !isFaceUp && styles.hidden]}
    >
      <AnimatedView style={isFaceUp && animation}>
        <ReadingCard poem={getPoem(poemNumber)} width={width} />
      </AnimatedView>
    </View>
  );
});

interface FlippedCardsProps {
  width: number;
  poemNumber: number | undefined;
  /** Stays below `poemNumber` while that card turns over. */
  revealedPoemNumber: number | undefined;
  /** Is mounted invisibly, so that its portrait is decoded before it is flipped. */
  preloadedPoemNumber: number | undefined;
}

export function FlippedCards({
  width,
  poemNumber,
  revealedPoemNumber,
  preloadedPoemNumber,
}: FlippedCardsProps) {
  const faceUpNumbers = [revealedPoemNumber, poemNumber];
  const mountedNumbers = [...new Set([...faceUpNumbers, preloadedPoemNumber])].filter(
    (number) => number !== undefined,
  );
  return (
    <CardAnchor name="flippedCard" style={[styles.stack, { width, height: getCardHeight(width) }]}>
      {revealedPoemNumber === undefined && (
        <View style={styles.emptySlot}>
          <Character name="rabbit-greeting" height={width * 0.9} />
        </View>
      )}
      {mountedNumbers.map((number) => (
        <StackedCard
          key={number}
          poemNumber={number}
          width={width}
          isFaceUp={faceUpNumbers.includes(number)}
        />
      ))}
    </CardAnchor>
  );
}

const styles = StyleSheet.create({
  stack: { zIndex: 1 },
  card: { position: 'absolute', transform: [{ rotate: '-2deg' }] },
  hidden: { opacity: 0, pointerEvents: 'none' },
  emptySlot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: `${colors.surface}55`,
  },
});

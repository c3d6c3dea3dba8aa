import { useSelector } from '@xstate/react';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { getFaceUpPoemNumber, type TurnActor } from '../../../domain/monk-flip/turn-machine';
import { Character } from '../../../ui/art/character';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { ReadingCard } from '../../../ui/cards/reading-card';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { useIsMotionReduced } from '../../../ui/motion/reduced-motion';
import { colors, durationsMs, FLIP_PERSPECTIVE, radii } from '../../../ui/theme';
import { CardAnchor } from './card-anchors';

const FLIP_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: durationsMs.flip,
  transitionTimingFunction: 'ease-out',
} as const;
const FADE_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.reducedMotion,
} as const;

interface StackedCardProps {
  poemNumber: number;
  width: number;
  isFaceUp: boolean;
}

const StackedCard = memo(function StackedCard({ poemNumber, width, isFaceUp }: StackedCardProps) {
  const transition = useIsMotionReduced() ? FADE_TRANSITION : FLIP_TRANSITION;
  // On iOS, a rotating card without a native parent of its own would intersect the one below.
  return (
    <View
      collapsable={false}
      aria-hidden={!isFaceUp}
      testID={isFaceUp ? 'face-up-card' : undefined}
      style={[styles.card, !isFaceUp && styles.untouchable]}
    >
      <AnimatedView style={[transition, isFaceUp ? styles.faceUp : styles.faceDown]}>
        <ReadingCard poem={getPoem(poemNumber)} width={width} />
      </AnimatedView>
    </View>
  );
});

interface FlippedCardsProps {
  actor: TurnActor;
  width: number;
  /** Stays below the latest card of `actor` while that turns over. */
  revealedPoemNumber: number | null;
  /** Is mounted invisibly, so that its flip changes only a style. */
  nextPoemNumber: number | null;
}

export function FlippedCards({
  actor,
  width,
  revealedPoemNumber,
  nextPoemNumber,
}: FlippedCardsProps) {
  const latestPoemNumber = useSelector(actor, getFaceUpPoemNumber);
  const preloadedPoemNumber = useDeferredValue(nextPoemNumber, null);
  const faceUpNumbers = [revealedPoemNumber, latestPoemNumber];
  const mountedNumbers = [...new Set([...faceUpNumbers, preloadedPoemNumber])].filter(
    (number) => number !== null,
  );
  return (
    <CardAnchor name="flippedCard" style={[styles.stack, { width, height: getCardHeight(width) }]}>
      {revealedPoemNumber === null && (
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
  untouchable: { pointerEvents: 'none' },
  faceDown: {
    opacity: 0,
    transform: [
      { perspective: FLIP_PERSPECTIVE },
      { translateX: '70%' },
      { scale: 0.65 },
      { rotateY: '80deg' },
    ],
  },
  faceUp: {
    opacity: 1,
    transform: [
      { perspective: FLIP_PERSPECTIVE },
      { translateX: '0%' },
      { scale: 1 },
      { rotateY: '0deg' },
    ],
  },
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

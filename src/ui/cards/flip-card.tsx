import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { AnimatedView } from '../motion/animated-view';
import { FADE_OUT, useAnimation } from '../motion/use-animation';
import { durationsMs, FLIP_PERSPECTIVE } from '../theme';

function createKeyframe(angleDegrees: number) {
  return {
    opacity: 1,
    transform: [{ perspective: FLIP_PERSPECTIVE }, { rotateY: `${angleDegrees}deg` }],
  };
}

// Each face is edge-on, and so invisible, during the other's half of the flip.
const ROTATE_OUT: CSSAnimationProperties = {
  animationName: { from: createKeyframe(0), '50%': createKeyframe(90), to: createKeyframe(90) },
  animationDuration: durationsMs.flip,
  animationTimingFunction: 'ease-in',
};
const ROTATE_IN: CSSAnimationProperties = {
  animationName: { from: createKeyframe(-90), '50%': createKeyframe(-90), to: createKeyframe(0) },
  animationDuration: durationsMs.flip,
  animationTimingFunction: 'ease-out',
};

interface FlipCardProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/**
 * Flips when `isFlipped` changes, and when it mounts flipped. It takes the size of the visible
 * face. Give each card its own `key`, or flipping back reveals the next card's other face.
 */
export function FlipCard({ isFlipped, front, back }: FlipCardProps) {
  const [hasFlipped, setHasFlipped] = useState(isFlipped);
  if (isFlipped && !hasFlipped) setHasFlipped(true);

  const enterAnimation = useAnimation(ROTATE_IN);
  const exitAnimation = useAnimation(ROTATE_OUT, FADE_OUT);
  const visibleStyle = hasFlipped && enterAnimation;
  const hiddenStyle = [styles.hidden, hasFlipped && exitAnimation];

  // On iOS, a face without a native parent of its own would intersect the views behind it.
  return (
    <View collapsable={false} style={styles.card}>
      <AnimatedView aria-hidden={isFlipped} style={isFlipped ? hiddenStyle : visibleStyle}>
        {front}
      </AnimatedView>
      <AnimatedView aria-hidden={!isFlipped} style={isFlipped ? visibleStyle : hiddenStyle}>
        {back}
      </AnimatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  hidden: { position: 'absolute', top: 0, opacity: 0, pointerEvents: 'none' },
});

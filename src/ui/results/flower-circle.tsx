import type { ReactNode } from 'react';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { StyleSheet } from 'react-native';

import { Decoration } from '../art/decoration';
import { AnimatedView } from '../motion/animated-view';
import { useAnimation } from '../motion/use-animation';
import { durationsMs } from '../theme';

const APPEAR: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.6 }, { rotate: '-30deg' }] },
    '70%': { opacity: 1, transform: [{ scale: 1.05 }, { rotate: '4deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  animationDuration: durationsMs.celebration,
  animationTimingFunction: 'ease-out',
};

interface FlowerCircleProps {
  size: number;
  /** What a screen reader says instead of `children`. */
  label: string;
  children: ReactNode;
}

/** A teacher's flower mark (花丸) around a score. */
export function FlowerCircle({ size, label, children }: FlowerCircleProps) {
  const animation = useAnimation(APPEAR);
  return (
    <AnimatedView
      accessible
      role="img"
      aria-label={label}
      style={[styles.circle, { width: size, height: size }, animation]}
    >
      <Decoration name="flower-circle" width={size} style={styles.image} />
      {children}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { Decoration } from '../art/decoration';
import { AnimatedView } from '../motion/animated-view';
import { useAnimation } from '../motion/use-animation';

/** Where each blossom comes to rest, measured from the top of a screen. */
const BLOSSOMS = [
  { left: '7%', top: 76, size: 19 },
  { left: '5%', top: 176, size: 16 },
  { left: '48%', top: 140, size: 13 },
  { left: '88%', top: 96, size: 17 },
  { left: '91%', top: 262, size: 21 },
] as const;

const FALL: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ translateY: -140 }, { rotate: '-160deg' }] },
    to: { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  }),
  animationDuration: 1600,
  animationTimingFunction: 'ease-out',
};

/** `topOffset` is the distance from the top of the screen to the parent. */
export const FallingPetals = memo(function FallingPetals({
  topOffset = 0,
}: {
  topOffset?: number;
}) {
  const animation = useAnimation(FALL);
  return (
    <View style={[styles.layer, { top: -topOffset }]}>
      {BLOSSOMS.map(({ left, top, size }) => (
        <AnimatedView key={top} style={[{ position: 'absolute', left, top }, animation]}>
          <Decoration name="blossom" width={size} />
        </AnimatedView>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

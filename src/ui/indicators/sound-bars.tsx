import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { createRange, getItemAt } from '../../domain/arrays';
import { AnimatedView } from '../motion/animated-view';
import { useIsMotionReduced } from '../motion/reduced-motion';
import { colors, radii } from '../theme';

const BAR_HEIGHTS = [10, 20, 28, 14, 22];
const BAR_DELAY_MS = 110;
const PULSE: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ scaleY: 1 }] },
    to: { transform: [{ scaleY: 0.4 }] },
  }),
  animationDuration: 420,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export const SoundBars = memo(function SoundBars({
  isPlaying,
  barCount = 5,
}: {
  isPlaying: boolean;
  barCount?: number;
}) {
  const isAnimated = !useIsMotionReduced() && isPlaying;
  return (
    <View style={styles.row}>
      {createRange(barCount).map((index) => {
        const patternIndex = index % BAR_HEIGHTS.length;
        const style = [styles.bar, { height: getItemAt(BAR_HEIGHTS, patternIndex) }];
        // An animated view is slower to mount, even without an animation.
        if (!isAnimated) return <View key={index} style={style} />;
        const pulse = { ...PULSE, animationDelay: patternIndex * BAR_DELAY_MS };
        return <AnimatedView key={index} style={[style, pulse]} />;
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: 3, borderRadius: radii.round, backgroundColor: colors.primary },
});

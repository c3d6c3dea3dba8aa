import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { durationsMs } from '../theme';
import { useIsMotionReduced } from './reduced-motion';

export const FADE_IN: CSSAnimationProperties = {
  animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  animationDuration: durationsMs.reducedMotion,
};

export const FADE_OUT: CSSAnimationProperties = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
  animationDuration: durationsMs.reducedMotion,
  animationFillMode: 'forwards',
};

export const SHAKE: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ translateX: 0 }] },
    '25%': { transform: [{ translateX: -6 }] },
    '75%': { transform: [{ translateX: 6 }] },
    to: { transform: [{ translateX: 0 }] },
  }),
  animationDuration: 140,
  animationIterationCount: 2,
};

/** Returns the style that plays `animation`, or `fade` when the system reduces motion. */
export function useAnimation(
  animation: CSSAnimationProperties,
  fade = FADE_IN,
): CSSAnimationProperties {
  return useIsMotionReduced() ? fade : animation;
}

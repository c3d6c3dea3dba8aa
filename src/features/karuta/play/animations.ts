import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { FADE_IN, FADE_OUT, SHAKE } from '../../../ui/motion/use-animation';
import { durationsMs } from '../../../ui/theme';

const LIFTED_SCALE = 1.04;
const SLIDE_DISTANCE = 220;

export const POP_IN: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 1.15 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  }),
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

const LIFT: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 1 }] },
    to: { transform: [{ scale: LIFTED_SCALE }] },
  }),
  animationDuration: durationsMs.press,
  animationFillMode: 'forwards',
};

function createSlide(translateY: number): CSSAnimationProperties {
  return {
    animationName: css.keyframes({
      from: {
        opacity: 1,
        transform: [{ translateY: 0 }, { rotate: '0deg' }, { scale: LIFTED_SCALE }],
      },
      to: { opacity: 0, transform: [{ translateY }, { rotate: '-14deg' }, { scale: 0.8 }] },
    }),
    animationDuration: durationsMs.take,
    animationTimingFunction: 'ease-in',
    animationFillMode: 'forwards',
  };
}

/** `fade` replaces `animation` when the system reduces motion. */
export const CARD_MOTIONS = {
  deal: { animation: POP_IN, fade: FADE_IN },
  lift: { animation: LIFT, fade: FADE_IN },
  shake: { animation: SHAKE, fade: FADE_IN },
  slideToPlayer: { animation: createSlide(SLIDE_DISTANCE), fade: FADE_OUT },
  slideToOpponent: { animation: createSlide(-SLIDE_DISTANCE), fade: FADE_OUT },
  discard: { animation: FADE_OUT, fade: FADE_OUT },
};

export type CardMotion = keyof typeof CARD_MOTIONS;

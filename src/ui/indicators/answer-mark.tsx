import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon } from '../controls/icon';
import { AnimatedView } from '../motion/animated-view';
import { useAnimation } from '../motion/use-animation';
import { Text } from '../text/text';
import { colors, durationsMs, radii, textScaleLimits } from '../theme';

const OUTLINE_OFFSET = 5;
const LABEL_ROW_WIDTH = 240;
const TRANSPARENT_COLOR = `${colors.onPrimary}00`;
const STROKE_COLOR = colors.onPrimary;

/** Draws the circle clockwise, one quarter at a time. */
const DRAW_CIRCLE: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: {
      borderLeftColor: TRANSPARENT_COLOR,
      borderTopColor: TRANSPARENT_COLOR,
      borderRightColor: TRANSPARENT_COLOR,
    },
    '33%': {
      borderLeftColor: STROKE_COLOR,
      borderTopColor: TRANSPARENT_COLOR,
      borderRightColor: TRANSPARENT_COLOR,
    },
    '66%': {
      borderLeftColor: STROKE_COLOR,
      borderTopColor: STROKE_COLOR,
      borderRightColor: TRANSPARENT_COLOR,
    },
    to: {
      borderLeftColor: STROKE_COLOR,
      borderTopColor: STROKE_COLOR,
      borderRightColor: STROKE_COLOR,
    },
  }),
  animationDuration: durationsMs.mark,
};

interface AnswerMarkProps {
  /** Null points the parent out without a verdict, so it has no symbol. */
  isCorrect: boolean | null;
  label: string;
  /** Use `start` or `end` for a card at the edge of the screen that is narrower than `label`. */
  align?: 'start' | 'center' | 'end';
}

/** Outlines its parent, a card or a choice, with a vermilion ○ or an indigo × and a word. */
export function AnswerMark({ isCorrect, label, align = 'center' }: AnswerMarkProps) {
  const verdictColor = isCorrect ? colors.primary : colors.secondary;
  const color = isCorrect === null ? colors.accentText : verdictColor;
  const drawCircle = useAnimation(DRAW_CIRCLE);
  return (
    <View style={[styles.outline, { borderColor: color }]}>
      <View style={[styles.labelRow, styles[align]]}>
        <View style={[styles.label, { backgroundColor: color }]}>
          {isCorrect && <AnimatedView style={[styles.circle, drawCircle]} />}
          {isCorrect === false && <Icon glyph={XIcon} color="onSecondary" size={14} />}
          <Text variant="label" color="onPrimary" maxScale={textScaleLimits.tight}>
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -OUTLINE_OFFSET,
    borderRadius: 10,
    borderWidth: 3,
    pointerEvents: 'none',
  },
  labelRow: { position: 'absolute', top: -20, width: LABEL_ROW_WIDTH },
  start: { left: 0, alignItems: 'flex-start' },
  center: { left: '50%', marginLeft: -LABEL_ROW_WIDTH / 2, alignItems: 'center' },
  end: { right: 0, alignItems: 'flex-end' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  circle: {
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: STROKE_COLOR,
  },
});

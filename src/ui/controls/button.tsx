import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AnimatedView } from '../motion/animated-view';
import { PhraseText } from '../text/phrase-text';
import { colors, durationsMs, radii, spacing } from '../theme';
import { Icon, type IconGlyph } from './icon';
import { Spinner } from './spinner';

const BUTTON_HEIGHT = 56;
const EDGE_HEIGHT = 3;
const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: durationsMs.press,
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: 'primary' | 'secondary';
  icon?: IconGlyph;
  isIconFilled?: boolean;
  trailingIcon?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {({ pressed }) => (
        <>
          {appearance === 'primary' && <View style={styles.edge} />}
          <AnimatedView
            style={[
              styles.face,
              styles[appearance],
              PRESS_TRANSITION,
              { transform: [{ translateY: pressed ? EDGE_HEIGHT : 0 }] },
            ]}
          >
            {isBusy && <Spinner color={color} label={label} />}
            {icon && !isBusy && <Icon glyph={icon} color={color} isFilled={isIconFilled} />}
            <PhraseText
              variant="button"
              size={variant === 'primary' ? 18 : 16}
              color={color}
              align="center"
              style={styles.label}
            >
              {label}
            </PhraseText>
            {trailingIcon && <Icon glyph={trailingIcon} color={color} size={18} />}
          </AnimatedView>
        </>
      )}
    </Pressable>
  );
}

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'secondary',
  disabled: 'textSecondary',
} as const;

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT, borderRadius: radii.button },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.button,
    backgroundColor: colors.primaryPressed,
  },
  face: {
    minHeight: BUTTON_HEIGHT - EDGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.secondary },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
});

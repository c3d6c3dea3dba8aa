import { StyleSheet } from 'react-native';

import { colors, DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, shadows } from '../theme';
import { Icon, type IconGlyph } from './icon';
import { Touchable } from './touchable';

const ICON_COLORS = {
  plain: 'text',
  inverse: 'onInverse',
  surface: 'textSecondary',
  outlined: 'secondary',
  secondary: 'onSecondary',
  primary: 'onPrimary',
} as const;
const MIN_ICON_SIZE = 24;
const ICON_SIZE_RATIO = 0.42;

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isIconFilled,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        glyph={icon}
        color={ICON_COLORS[variant]}
        size={Math.max(MIN_ICON_SIZE, size * ICON_SIZE_RATIO)}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  plain: {},
  inverse: {},
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.panel,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.secondary },
  secondary: { backgroundColor: colors.secondary },
  primary: { backgroundColor: colors.primary, boxShadow: `0 3px 0 ${colors.primaryPressed}` },
  disabled: { opacity: DISABLED_OPACITY },
});

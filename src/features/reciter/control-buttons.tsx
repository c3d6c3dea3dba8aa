import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../ui/controls/icon';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import {
  colors,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  textScaleLimits,
} from '../../ui/theme';

const CIRCLE_SIZE = 60;

interface ControlButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  isDisabled?: boolean;
}

export function RoundButton({ label, icon, onPress, isDisabled }: ControlButtonProps) {
  const size = useLayout().isShort ? MIN_TOUCH_SIZE : CIRCLE_SIZE;
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.round, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { width: size, height: size }]}>
        <Icon glyph={icon} color="secondary" />
      </View>
      <Text variant="label" maxScale={textScaleLimits.regular} color="secondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function FlatButton({
  label,
  detail,
  icon,
  onPress,
  isDisabled,
}: ControlButtonProps & { detail?: string }) {
  const { isNarrowForText } = useLayout();
  return (
    <Touchable
      label={detail === undefined ? label : `${label}, ${detail}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.flat, isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} size={20} />
      <Text variant="label">{label}</Text>
      {detail !== undefined && !isNarrowForText && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  },
  flat: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

import { StyleSheet, View } from 'react-native';

import { Text } from '../text/text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Icon, type IconGlyph } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: IconGlyph;
}

export function Chip({ label, isSelected, onPress, role = 'radio', trailingIcon }: ChipProps) {
  const color = isSelected ? 'onSecondary' : 'text';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: spacing.xxs },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.secondary, backgroundColor: colors.secondary },
});

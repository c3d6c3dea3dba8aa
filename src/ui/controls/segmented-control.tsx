import { StyleSheet, View } from 'react-native';

import { Text } from '../text/text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              size={15}
              color={isSelected ? 'onSecondary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap to a second row with large text, so that no label breaks inside a word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
  },
  selectedSegment: { backgroundColor: colors.secondary },
});

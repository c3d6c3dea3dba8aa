import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../controls/icon';
import { colors, radii } from '../theme';

interface SelectionMarkProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectionMark({ isSelected, style }: SelectionMarkProps) {
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark, style]}>
      {isSelected && <Icon glyph={CheckIcon} color="surface" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selectedMark: { borderColor: colors.surface, backgroundColor: colors.success },
});

import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../controls/icon';
import { colors, radii } from '../theme';

/** Decorative: the label of the control that carries it says that the control is locked. */
export function LockBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.badge, style]}>
      <Icon glyph={LockKeyIcon} color="onSecondary" size={14} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.secondary,
  },
});

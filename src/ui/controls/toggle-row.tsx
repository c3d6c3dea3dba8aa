import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is tappable. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps) {
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]}>
        {isOn && <Icon glyph={CheckIcon} color="secondary" size={14} />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={toggle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.secondary,
    backgroundColor: colors.secondary,
  },
  thumb: {
    width: 18,
    height: 18,
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  thumbOn: { width: 26, height: 26, marginHorizontal: 2, backgroundColor: colors.surface },
});

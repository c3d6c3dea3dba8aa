import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says instead of the children. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labeled button that shows when it is pressed. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

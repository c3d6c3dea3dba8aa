import { StyleSheet, View } from 'react-native';

import { textScaleLimits, type ColorName } from '../theme';
import { Text } from './text';

interface QuantityProps {
  value: number | string;
  prefix?: string;
  unit?: string;
  size?: number;
  /** Limits the text scale of the numeral. */
  maxScale?: number;
  color?: ColorName;
  unitColor?: ColorName;
  /** Pass false inside an accessible parent, or TalkBack stops on both. */
  accessible?: boolean;
}

/** A large numeral with a small unit, which a screen reader reads as one phrase. */
export function Quantity({
  value,
  prefix,
  unit,
  size = 26,
  maxScale = textScaleLimits.regular,
  color = 'text',
  unitColor = color,
  accessible = true,
}: QuantityProps) {
  return (
    <View accessible={accessible} style={styles.row}>
      {!!prefix && (
        <Text variant="label" color={unitColor}>
          {prefix}
        </Text>
      )}
      <Text variant="score" size={size} color={color} maxScale={maxScale}>
        {value}
      </Text>
      {!!unit && (
        <Text variant="label" color={unitColor}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});

import Svg, { Circle, Path } from 'react-native-svg';

import { colors, type ColorName } from '../theme';

const PETALS_PATH =
  'M15 11.6A9 9 0 1 1 33 11.6A9 9 0 1 1 38.6 28.7A9 9 0 1 1 24 39.3A9 9 0 1 1 9.4 28.7A9 9 0 1 1 15 11.6Z';

interface PlumBlossomProps {
  size: number;
  color?: ColorName;
  /** Omit it to print a number on the blossom. */
  centerColor?: ColorName;
}

/** The mark of a day whose goal is met. */
export function PlumBlossom({ size, color = 'primary', centerColor }: PlumBlossomProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path d={PETALS_PATH} fill={colors[color]} />
      {centerColor && <Circle cx={24} cy={24} r={5} fill={colors[centerColor]} />}
    </Svg>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors } from '../../ui/theme';

export function NightSky() {
  return (
    <LinearGradient
      colors={[colors.inverseSurfaceDeep, colors.inverseSurface]}
      locations={[0, 0.4]}
      style={StyleSheet.absoluteFill}
    />
  );
}

import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Decoration } from '../../ui/art/decoration';
import { Mist } from '../../ui/art/mist';

export const Moon = memo(function Moon({ size, style }: { size: number; style?: ViewStyle }) {
  return (
    <View style={style}>
      <Decoration name="gold-flecks" width={size * 1.6} style={styles.flecks} />
      <Decoration name="full-moon" width={size} />
      <Mist isNight width={size * 1.2} style={styles.mist} />
    </View>
  );
});

const styles = StyleSheet.create({
  flecks: { position: 'absolute', top: '-25%', left: '-25%' },
  mist: { top: '60%', left: '15%' },
});

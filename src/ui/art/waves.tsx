import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeferredContent } from '../layout/deferred-content';
import { colors } from '../theme';
import { Texture } from './texture';
import { TEXTURE_SIZES } from './texture-sizes';

const FADE_COLORS = [colors.inverseSurface, `${colors.inverseSurface}00`] as const;

/** A wave pattern (青海波) that fades in toward the bottom of an `inverseSurface` parent. */
export const Waves = memo(function Waves() {
  return (
    <DeferredContent>
      <View style={styles.waves}>
        <Texture name="waves" isStrip />
        <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      </View>
    </DeferredContent>
  );
});

const styles = StyleSheet.create({
  waves: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: TEXTURE_SIZES.waves.height,
    maxHeight: '100%',
    pointerEvents: 'none',
  },
  fade: { flex: 1 },
});

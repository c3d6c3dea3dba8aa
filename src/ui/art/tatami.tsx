import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '../theme';
import { Texture } from './texture';
import { TEXTURE_SIZES } from './texture-sizes';

export const TATAMI_EDGE_HEIGHT = TEXTURE_SIZES['tatami-edge'].height;

/** The green cloth border of a mat. */
export const TatamiEdge = memo(function TatamiEdge() {
  return (
    <View style={styles.edge}>
      <Texture name="tatami-edge" isStrip />
    </View>
  );
});

export function Tatami({ children, style, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.mat, style]} {...viewProps}>
      <Texture name="tatami" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { height: TATAMI_EDGE_HEIGHT, backgroundColor: colors.cardBorder },
  mat: { backgroundColor: colors.tatami },
});

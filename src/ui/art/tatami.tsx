import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useSideInsetStyles } from '../layout/use-side-inset-styles';
import { colors } from '../theme';
import { Texture } from './texture';
import { TEXTURE_SIZES } from './texture-sizes';

export const TATAMI_EDGE_HEIGHT = TEXTURE_SIZES['tatami-edge'].height;

/** The green cloth border of a mat, which spans the display. */
export const TatamiEdge = memo(function TatamiEdge() {
  const { margins } = useSideInsetStyles();
  return (
    <View style={[styles.edge, margins]}>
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

/** A mat that spans the display, with `children` inside the safe area. */
export function TatamiFloor({ children, style, ...viewProps }: ViewProps) {
  const { margins } = useSideInsetStyles();
  return (
    <View style={[styles.mat, style]} {...viewProps}>
      <Tatami style={[StyleSheet.absoluteFill, margins]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { height: TATAMI_EDGE_HEIGHT, backgroundColor: colors.cardBorder },
  mat: { backgroundColor: colors.tatami },
});

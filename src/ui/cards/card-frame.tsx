import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { TextScaleContext } from '../text/text-scale';
import { colors } from '../theme';
import { getCardStyles } from './card-styles';

const TINT_LOCATIONS = [0.38, 1] as const;

interface CardFrameProps {
  width: number;
  /** The color that the face fades to at its bottom, from `getCardTint`. */
  tint?: string;
  /** Arranges the children, which lie inside the border. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bordered face of a card. Text inside it ignores the text scale. */
export function CardFrame({ width, tint = colors.cardFace, faceStyle, children }: CardFrameProps) {
  const { body, face } = getCardStyles(width);
  return (
    <View style={body}>
      <LinearGradient
        colors={[colors.cardFace, tint]}
        locations={TINT_LOCATIONS}
        style={[face, faceStyle]}
      >
        <TextScaleContext value={1}>{children}</TextScaleContext>
      </LinearGradient>
    </View>
  );
}

import type { ViewStyle } from 'react-native';

import type { Poem } from '../../domain/poem';
import { cardTints, colors, shadows } from '../theme';
import { getCardFrameMetrics, getCardHeight } from './card-geometry';

/** Returns the styles of a card's green body and of the paper face on it. */
export function getCardStyles(width: number): { body: ViewStyle; face: ViewStyle } {
  const { borderWidth, faceWidth, borderRadius, bottomEdgeHeight } = getCardFrameMetrics(width);
  const height = getCardHeight(width);
  return {
    body: {
      width,
      height,
      borderRadius,
      borderBottomWidth: bottomEdgeHeight,
      borderColor: colors.cardEdge,
      backgroundColor: colors.cardBorder,
      boxShadow: shadows.card,
    },
    face: {
      position: 'absolute',
      top: borderWidth,
      left: borderWidth,
      width: faceWidth,
      height: height - 2 * borderWidth,
      borderRadius: borderRadius / 4,
      backgroundColor: colors.cardFace,
    },
  };
}

/** The empress takes the princess tint, since she takes the pile in monk-flip under any rules. */
export function getCardTint(poem: Poem): string {
  if (poem.isPrincess) return cardTints.princess;
  if (poem.isEmperor) return cardTints.emperor;
  return poem.isMonk ? cardTints.monk : cardTints.nobleman;
}

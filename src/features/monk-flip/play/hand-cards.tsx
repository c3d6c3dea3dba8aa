import Svg, { Path } from 'react-native-svg';

import { createRange } from '../../../domain/arrays';
import { getCardWidth } from '../../../ui/cards/card-geometry';
import { colors } from '../../../ui/theme';

/** A hand of this size fills the width, and a larger one is drawn closer together. */
const FULL_WIDTH_CARD_COUNT = 24;

interface HandCardsProps {
  cardCount: number;
  width: number;
  height: number;
}

/** A row of overlapping cards, which shows the size of a hand without a numeral. */
export function HandCards({ cardCount, width, height }: HandCardsProps) {
  const cardWidth = getCardWidth(height);
  const pitch = (width - cardWidth) / Math.max(cardCount, FULL_WIDTH_CARD_COUNT);
  const left = (width - cardWidth - pitch * (cardCount - 1)) / 2;
  const outlines = createRange(cardCount).map((cardIndex) => {
    const visibleWidth = cardIndex === cardCount - 1 ? cardWidth : pitch;
    return `M${left + cardIndex * pitch} 0.5h${visibleWidth}v${height - 1}h${-visibleWidth}z`;
  });
  return (
    <Svg width={width} height={height}>
      {cardCount > 0 && (
        <Path d={outlines.join('')} fill={colors.cardFace} stroke={colors.success} />
      )}
    </Svg>
  );
}

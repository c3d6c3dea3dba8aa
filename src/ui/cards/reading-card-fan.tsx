import { View, type ViewStyle } from 'react-native';

import { getPoem } from '../../content/poems';
import { ReadingCard } from './reading-card';

interface ReadingCardFanProps {
  /** From back to front. `width`, `x` and `y` are multiples of `unitLength`. */
  cards: readonly { poemNumber: number; width: number; x: number; y: number; rotate: string }[];
  unitLength: number;
  /** Anchors each card in the parent, before its offset. */
  cardStyle?: ViewStyle;
}

export function ReadingCardFan({ cards, unitLength, cardStyle }: ReadingCardFanProps) {
  return cards.map(({ poemNumber, width, x, y, rotate }) => {
    const transform = [{ translateX: x * unitLength }, { translateY: y * unitLength }, { rotate }];
    return (
      <View key={poemNumber} style={[{ position: 'absolute', transform }, cardStyle]}>
        <ReadingCard poem={getPoem(poemNumber)} width={Math.round(width * unitLength)} />
      </View>
    );
  });
}

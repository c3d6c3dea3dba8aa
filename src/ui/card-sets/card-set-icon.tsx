import { StyleSheet, View } from 'react-native';

import type { CardSet } from '../../domain/card-sets';
import type { ColorGroup } from '../../domain/poem';
import { formatKanjiNumeral } from '../../domain/poem-text/kanji-numerals';
import { Character } from '../art/character';
import { Decoration } from '../art/decoration';
import { Text } from '../text/text';
import { colorGroupColors, colors } from '../theme';

const TEXT_LINE_HEIGHTS = ['48%', '66%', '66%'] as const;

function ColorGroupCard({ colorGroup, size }: { colorGroup: ColorGroup; size: number }) {
  const frame = {
    width: size * 0.72,
    height: size,
    borderWidth: size * 0.08,
    borderColor: colorGroupColors[colorGroup],
    paddingTop: size * 0.14,
  };
  return (
    <View style={[styles.card, frame]}>
      {TEXT_LINE_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.textLine, { height }]} />
      ))}
    </View>
  );
}

interface CardSetIconProps {
  cardSet: CardSet;
  size: number;
}

export function CardSetIcon({ cardSet, size }: CardSetIconProps) {
  switch (cardSet.kind) {
    case 'all':
      return <Decoration name="tile-library" width={size * 1.2} height={size} />;
    case 'custom':
      return <Decoration name="tile-learn" width={size * 1.2} height={size} />;
    case 'missed':
      return <Character name="rabbit-thinking" height={size} />;
    case 'numbered':
      return (
        <Decoration name={`course-book-${cardSet.courseNumber}`} width={size * 0.8} height={size} />
      );
    case 'theme':
      return <Decoration name={`motif-${cardSet.theme}`} width={size} />;
    case 'color':
      return <ColorGroupCard colorGroup={cardSet.colorGroup} size={size} />;
    case 'syllable':
      return (
        <View style={styles.numeral}>
          <Text variant="score" size={size * 0.7} maxScale={1} color="secondary">
            {formatKanjiNumeral(cardSet.decidingLength)}
          </Text>
          <Text variant="score" size={size * 0.36} maxScale={1} color="secondary">
            字
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: 3,
    backgroundColor: colors.cardFace,
  },
  textLine: { width: 2, borderRadius: 1, backgroundColor: colors.textSecondary },
  numeral: { flexDirection: 'row', alignItems: 'baseline' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { Decoration } from '../../ui/art/decoration';
import { Mist } from '../../ui/art/mist';
import { ReadingCardFan } from '../../ui/cards/reading-card-fan';

// Every length in this file is a multiple of the width of the middle card.
const FAN = { width: 2.5, height: 1.72 };
const MOON_SIZE = 1.72;
/** A monk, a nobleman and a princess, from back to front. */
const CARDS = [
  { poemNumber: 86, width: 0.78, x: -0.76, y: -0.11, rotate: '-8deg' },
  { poemNumber: 33, width: 0.78, x: 0.76, y: -0.11, rotate: '8deg' },
  { poemNumber: 57, width: 1, x: 0, y: 0, rotate: '0deg' },
];

export const CARD_FAN_ASPECT_RATIO = FAN.width / FAN.height;

interface CardFanProps {
  height: number;
  hasRabbit: boolean;
}

/** Three reading cards in front of the full moon. */
export const CardFan = memo(function CardFan({ height, hasRabbit }: CardFanProps) {
  const unit = height / FAN.height;
  return (
    <View aria-hidden style={[styles.fan, { width: FAN.width * unit, height }]}>
      <Decoration name="gold-flecks" width={1.3 * unit} style={[styles.layer, { right: '68%' }]} />
      <Decoration name="gold-flecks" width={1.1 * unit} style={[styles.layer, { left: '70%' }]} />
      <View style={[styles.moonClip, { height: 1.3 * unit }]}>
        <Decoration name="full-moon" width={MOON_SIZE * unit} />
      </View>
      <Mist width={0.75 * unit} style={{ top: '21%', right: '74%' }} />
      <Mist width={0.75 * unit} style={{ top: '10%', left: '73%' }} />
      <ReadingCardFan cards={CARDS} unitLength={unit} cardStyle={styles.card} />
      {hasRabbit && <Character name="rabbit-cheering" height={0.95 * unit} style={styles.rabbit} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  card: { bottom: 0 },
  rabbit: { position: 'absolute', right: '-1%', bottom: '-3%' },
  moonClip: { overflow: 'hidden' },
});

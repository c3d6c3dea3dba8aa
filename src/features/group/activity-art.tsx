import { StyleSheet, View } from 'react-native';

import { PREFACE_POEM } from '../../content/poems';
import { EXAMPLE_POEM_NUMBERS } from '../../domain/monk-flip/example-cards';
import { Character } from '../../ui/art/character';
import { Decoration } from '../../ui/art/decoration';
import { Mist } from '../../ui/art/mist';
import { Tatami } from '../../ui/art/tatami';
import { Waves } from '../../ui/art/waves';
import { ReadingCardFan } from '../../ui/cards/reading-card-fan';
import { VerticalPoem } from '../../ui/poem/vertical-poem';
import { colors } from '../../ui/theme';

/** From back to front. Lengths are fractions of the art's height. */
const FANNED_CARDS = [
  { poemNumber: EXAMPLE_POEM_NUMBERS.nobleman, width: 0.58, x: -0.55, y: 0.06, rotate: '-9deg' },
  { poemNumber: EXAMPLE_POEM_NUMBERS.monk, width: 0.58, x: 0.55, y: 0.06, rotate: '9deg' },
  { poemNumber: EXAMPLE_POEM_NUMBERS.princess, width: 0.63, x: 0, y: 0, rotate: '0deg' },
];

export function MonkFlipArt({ height }: { height: number }) {
  return (
    <Tatami style={[styles.mat, { height }]}>
      <ReadingCardFan cards={FANNED_CARDS} unitLength={height} />
    </Tatami>
  );
}

export function ReciterArt({ height }: { height: number }) {
  return (
    <View style={[styles.night, { height }]}>
      <Waves />
      <Decoration name="gold-flecks" width={height * 1.3} style={styles.flecks} />
      <View style={styles.reader}>
        <Decoration name="full-moon" width={height * 0.92} style={styles.overlay} />
        <Mist isNight width={height * 0.7} style={styles.mist} />
        <Character name="rabbit-reading" height={height} />
      </View>
      <VerticalPoem
        poem={PREFACE_POEM}
        verse="upper"
        fontSize={height / 8}
        maxWidth={height * 0.7}
        maxHeight={height * 0.86}
        isInverse
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mat: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
  night: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colors.inverseSurface,
  },
  reader: { top: '7%', alignItems: 'center', justifyContent: 'center' },
  flecks: { position: 'absolute', top: '-25%', left: 0 },
  mist: { left: '-35%', bottom: '24%' },
});

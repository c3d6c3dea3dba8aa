import { StyleSheet, View } from 'react-native';

import type { OpponentId } from '../../domain/karuta/opponent';
import { Character } from '../../ui/art/character';
import { artTints, colors, levelColors, radii } from '../../ui/theme';

const DISC_COLORS = { fawn: levelColors[2], cat: colors.onInverseAccent, master: artTints.purple };
const CHARACTER_HEIGHT_RATIO = 1.26;

interface CharacterMedallionProps {
  /** Null shows the rabbit. */
  opponent: OpponentId | null;
  discSize: number;
}

export function CharacterMedallion({ opponent, discSize }: CharacterMedallionProps) {
  const backgroundColor = opponent ? DISC_COLORS[opponent] : colors.onInverseAccent;
  return (
    <View style={[styles.medallion, { width: discSize }]}>
      <View style={[styles.disc, { width: discSize, height: discSize, backgroundColor }]} />
      <Character
        name={opponent ? `opponent-${opponent}-neutral` : 'rabbit-reading'}
        height={discSize * CHARACTER_HEIGHT_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center' },
  disc: { position: 'absolute', borderRadius: radii.round },
});

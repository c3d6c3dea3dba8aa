import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { getItemAt } from '../../domain/arrays';
import { Character } from '../../ui/art/character';
import { Decoration } from '../../ui/art/decoration';
import { PoetAvatar } from '../../ui/poem/poet-avatar';
import { artTints, colors, radii } from '../../ui/theme';
import type { ComputerId } from './player-profiles';

/** Indexed by player. */
const MOTIFS = [
  { name: 'motif-spring', tint: artTints.pink },
  { name: 'motif-travel', tint: artTints.teal },
  { name: 'motif-autumn', tint: artTints.gold },
  { name: 'motif-moon', tint: colors.inverseBorder },
  { name: 'motif-love', tint: artTints.green },
  { name: 'motif-winter', tint: artTints.purple },
] as const;
const COMPUTER_ART = {
  fawn: { character: 'opponent-fawn-neutral', tint: artTints.green },
  cat: { character: 'opponent-cat-neutral', tint: artTints.pink },
  rabbit: { character: 'rabbit-greeting', tint: artTints.blue },
  sarumaru: { poemNumber: 5 },
  akahito: { poemNumber: 4 },
} as const;
const MOTIF_SCALE = 0.74;
const CHARACTER_SCALE = 1.6;

export function ComputerAvatar({ computerId, size }: { computerId: ComputerId; size: number }) {
  const art = COMPUTER_ART[computerId];
  if ('poemNumber' in art) return <PoetAvatar poem={getPoem(art.poemNumber)} size={size} />;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: art.tint }]}>
      <Character name={art.character} height={size * CHARACTER_SCALE} style={styles.character} />
    </View>
  );
}

interface PlayerAvatarProps {
  playerIndex: number;
  computerId?: ComputerId | null;
  size: number;
}

/** The picture by which a child who cannot read recognizes a player. */
export const PlayerAvatar = memo(function PlayerAvatar({
  playerIndex,
  computerId,
  size,
}: PlayerAvatarProps) {
  if (computerId) return <ComputerAvatar computerId={computerId} size={size} />;
  const { name, tint } = getItemAt(MOTIFS, playerIndex);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Decoration name={name} width={size * MOTIF_SCALE} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  character: { position: 'absolute', top: '-16%' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPoemClips } from '../../../domain/clip';
import type { Playback } from '../../../domain/playback';
import type { Poem } from '../../../domain/poem';
import { getDecidingLengths } from '../../../domain/poem-text/deciding-syllables';
import { useActivePhraseIndex } from '../../../hooks/use-active-phrase-index';
import { Decoration } from '../../../ui/art/decoration';
import { getCardTint } from '../../../ui/cards/card-styles';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { POEM_PANEL_INSET, PoemPanel } from '../../../ui/poem/poem-panel';
import { PoetPortrait } from '../../../ui/poem/poet-portrait';
import { VerticalAuthorName } from '../../../ui/poem/vertical-author-name';
import { VerticalPoem } from '../../../ui/poem/vertical-poem';
import { FOOTER_HEIGHT, spacing } from '../../../ui/theme';

/** From this width on, the portrait stands beside the poem instead of below it. */
const MIN_LANDSCAPE_WIDTH = 520;
const PORTRAIT_WIDTH_RATIO = 0.47;
const POEM_FONT_SIZE = 28;
const MIN_POEM_HEIGHT = 200;
const MAX_NAME_HEIGHT = 220;
const NAME_COLUMN_WIDTH = 30;
const MAX_KANA_PER_NAME_COLUMN = 18;
const SCATTERED_MOTIFS = [
  { width: 30, right: 74, bottom: 46, rotation: '-18deg' },
  { width: 22, right: 26, bottom: 72, rotation: '16deg' },
  { width: 18, right: 122, bottom: 20, rotation: '8deg' },
];

interface IllustratedPoemProps {
  poem: Poem;
  width: number;
  playback: Playback | null;
}

/** Only this component renders again when the recitation reaches the next phrase. */
function RecitedPoem({ poem, width, playback }: IllustratedPoemProps) {
  const activePhraseIndex = useActivePhraseIndex(playback, getPoemClips(poem.number));
  const visibleHeight = useContentSize().height - FOOTER_HEIGHT - spacing.xxl;
  return (
    <VerticalPoem
      poem={poem}
      fontSize={POEM_FONT_SIZE}
      maxWidth={width}
      maxHeight={Math.max(MIN_POEM_HEIGHT, visibleHeight)}
      activePhraseIndex={activePhraseIndex ?? undefined}
      {...getDecidingLengths(poem)}
    />
  );
}

export const IllustratedPoem = memo(function IllustratedPoem({
  poem,
  width,
  playback,
}: IllustratedPoemProps) {
  const innerWidth = width - 2 * POEM_PANEL_INSET;
  const isLandscape = width >= MIN_LANDSCAPE_WIDTH;
  const portraitWidth = innerWidth * PORTRAIT_WIDTH_RATIO;
  const nameWidth =
    NAME_COLUMN_WIDTH * Math.ceil(poem.authorKana.length / MAX_KANA_PER_NAME_COLUMN);
  const poemWidth = innerWidth - (isLandscape ? portraitWidth : 0) - nameWidth - spacing.sm;
  const tint = getCardTint(poem);
  const [season] = poem.seasons;

  return (
    <PoemPanel style={isLandscape ? styles.landscapePanel : styles.panel}>
      <LinearGradient colors={[`${tint}00`, `${tint}CC`]} style={styles.tint} />
      {season &&
        !isLandscape &&
        SCATTERED_MOTIFS.map(({ width: motifWidth, rotation, ...offsets }) => (
          <Decoration
            key={rotation}
            name={`motif-${season}`}
            width={motifWidth}
            style={{ position: 'absolute', transform: [{ rotate: rotation }], ...offsets }}
          />
        ))}
      <View style={styles.texts}>
        <RecitedPoem poem={poem} width={poemWidth} playback={playback} />
        <View style={styles.name}>
          <VerticalAuthorName poem={poem} maxWidth={nameWidth} maxHeight={MAX_NAME_HEIGHT} />
        </View>
      </View>
      <PoetPortrait poem={poem} width={portraitWidth} />
    </PoemPanel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  landscapePanel: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    paddingVertical: spacing.xl,
  },
  tint: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 170 },
  texts: { flexGrow: 1, flexDirection: 'row-reverse', justifyContent: 'space-around' },
  name: { alignSelf: 'flex-end' },
});

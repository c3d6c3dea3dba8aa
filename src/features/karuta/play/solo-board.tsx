import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateScore } from '../../../domain/karuta/score';
import { countPlayerTakes } from '../../../domain/karuta/takes';
import { useBestScore } from '../use-records';
import { PANEL_GAP, type CompactLayout } from './board-layout';
import { CardPile } from './card-pile';
import { CompactBoard } from './compact-board';
import { useGameRules, useTakes } from './game-actor';
import { PileTotal } from './pile-total';
import { ReadingStrip } from './reading-strip';
import { layOutScene, SceneCharacter, SceneMoon } from './scene';
import { SkyScores } from './sky-scores';
import { TallyBadge } from './tally-badge';

/** Fractions of the board's width. */
const LAYOUT_RATIOS = { pileWidth: 0.6, maxCharacterHeight: 0.62, characterCenterX: 0.29 };

function SoloScores(props: { boardWidth: number; skyHeight: number }) {
  const { t } = useTranslation('karuta');
  const score = calculateScore('solo', useTakes());
  const bestScore = useBestScore(useGameRules());
  return (
    <SkyScores
      {...props}
      unit="points"
      primary={{ label: t('play.score'), value: score }}
      secondary={{ label: t('best'), value: bestScore }}
    />
  );
}

function SoloTally({ layout: { width, tallyHeight } }: { layout: CompactLayout }) {
  const { t } = useTranslation('karuta');
  const cardCount = countPlayerTakes(useTakes());
  return (
    <View style={[styles.tally, { height: tallyHeight }]}>
      <CardPile
        cardCount={cardCount}
        cardWidth={tallyHeight / 2}
        width={width * LAYOUT_RATIOS.pileWidth}
      />
      <PileTotal
        label={t('play.taken')}
        cardCount={cardCount}
        size={tallyHeight / 2}
        color="cardAuthor"
      />
      <TallyBadge />
    </View>
  );
}

export function SoloBoard({ layout }: { layout: CompactLayout }) {
  const { width, upperHeight, stripHeight, tallyHeight, isSmallest } = layout;
  const height = upperHeight - stripHeight - PANEL_GAP - (isSmallest ? 0 : tallyHeight);
  const maxCharacterHeight = Math.min(height, width * LAYOUT_RATIOS.maxCharacterHeight);
  const scene = layOutScene({
    height,
    centerX: width * LAYOUT_RATIOS.characterCenterX,
    maxCharacterHeight,
  });

  return (
    <CompactBoard
      field={layout.field}
      skyHeight={scene.skyHeight}
      sky={
        <>
          <SceneMoon scene={scene} />
          <SoloScores boardWidth={width} skyHeight={scene.skyHeight} />
        </>
      }
      foreground={<SceneCharacter scene={scene} />}
    >
      {!isSmallest && <SoloTally layout={layout} />}
      <ReadingStrip layout={layout} />
    </CompactBoard>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});

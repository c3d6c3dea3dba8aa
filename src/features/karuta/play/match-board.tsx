import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { Decoration } from '../../../ui/art/decoration';
import { Mist } from '../../../ui/art/mist';
import { DeferredContent } from '../../../ui/layout/deferred-content';
import { PANEL_GAP, type CompactLayout } from './board-layout';
import { CompactBoard } from './compact-board';
import { MatchTally } from './match-tally';
import { OpponentSpeech } from './opponent-speech';
import { ReadingStrip } from './reading-strip';
import { layOutScene, SceneCharacter, SceneMoon } from './scene';

/** A fraction of the board's width. */
const MAX_CHARACTER_HEIGHT_RATIO = 0.8;

export function MatchBoard({ layout, opponent }: { layout: CompactLayout; opponent: OpponentId }) {
  const { t } = useTranslation('karuta');
  const { width, upperHeight, stripHeight, tallyHeight } = layout;
  const scene = layOutScene({
    height: upperHeight - stripHeight - PANEL_GAP - tallyHeight,
    centerX: width / 2,
    maxCharacterHeight: width * MAX_CHARACTER_HEIGHT_RATIO,
  });

  return (
    <CompactBoard
      title={t('play.matchTitle', { name: t(`opponents.${opponent}.name`) })}
      field={layout.field}
      skyHeight={scene.skyHeight}
      sky={
        <>
          <SceneMoon scene={scene} />
          <DeferredContent>
            <Mist isNight style={styles.rightMist} />
            <Mist isNight style={styles.leftMist} />
            <Decoration name="blossom" width={19} style={styles.upperBlossom} />
            <Decoration name="blossom" width={14} style={styles.lowerBlossom} />
          </DeferredContent>
          <OpponentSpeech opponent={opponent} scene={scene} />
        </>
      }
      foreground={<SceneCharacter scene={scene} />}
    >
      <MatchTally layout={layout} opponent={opponent} />
      <ReadingStrip layout={layout} />
    </CompactBoard>
  );
}

const styles = StyleSheet.create({
  rightMist: { top: '8%', right: -44 },
  leftMist: { bottom: '14%', left: -40 },
  upperBlossom: { position: 'absolute', top: '46%', right: 28 },
  lowerBlossom: { position: 'absolute', top: '68%', right: 12 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../../ui/art/character';
import { CardBack } from '../../../ui/cards/card-back';
import { Button } from '../../../ui/controls/button';
import { SoundBars } from '../../../ui/indicators/sound-bars';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { POEM_PANEL_INSET, PoemPanel } from '../../../ui/poem/poem-panel';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { Romanization } from '../../../ui/poem/romanization';
import { VerticalPoem } from '../../../ui/poem/vertical-poem';
import { Panel } from '../../../ui/surfaces/panel';
import { SpeechBubble } from '../../../ui/surfaces/speech-bubble';
import { PhraseText } from '../../../ui/text/phrase-text';
import { useTextScale } from '../../../ui/text/text-scale';
import { FOLD_GUTTER, spacing } from '../../../ui/theme';
import { PoemMeaning } from '../poem-meaning';
import { getRabbitName } from './answer-feedback';
import { DecidingSyllables } from './deciding-syllables';
import { getPrintedVerse, type PromptProps } from './question-formats';
import { useWidePromptHeight } from './use-question-layout';

/** Fractions of the width of one half of the screen. */
const RABBIT_HEIGHT_FRACTION = 0.42;
const AVATAR_SIZE_FRACTION = 0.3;
/** The font size of the deciding syllables is at most this fraction of their panel's height. */
const SYLLABLES_HEIGHT_FRACTION = 0.27;

function SubjectPanel({ width, ...props }: PromptProps & { width: number }) {
  const { poem, type, isCorrect, audio } = props;
  const minHeight = useWidePromptHeight();
  const verse = getPrintedVerse(props);
  const syllablesFontSize = (minHeight * SYLLABLES_HEIGHT_FRACTION) / useTextScale();

  if (type === 'meaning') {
    return (
      <Panel style={[styles.meaningPanel, { width }]}>
        <PoemMeaning poemNumber={poem.number} />
      </Panel>
    );
  }
  if (verse === null) {
    return (
      <PoemPanel style={[styles.poemPanel, { width, minHeight }]}>
        {type === 'deciding' ? (
          <DecidingSyllables
            poem={poem}
            fontSize={syllablesFontSize}
            maxWidth={width - 2 * (POEM_PANEL_INSET + spacing.md)}
          />
        ) : (
          <>
            <CardBack width={minHeight / 2} />
            <SoundBars isPlaying={audio.isPlaying} barCount={20} />
          </>
        )}
      </PoemPanel>
    );
  }
  const avatarSize = type === 'author' ? 0 : width * AVATAR_SIZE_FRACTION;
  return (
    <PoemPanel style={[styles.poemPanel, { width, minHeight }]}>
      {avatarSize > 0 && <PoetAvatar poem={poem} size={avatarSize} />}
      <VerticalPoem
        poem={poem}
        verse={verse}
        maxWidth={width - avatarSize - 2 * POEM_PANEL_INSET}
        maxHeight={minHeight - 2 * POEM_PANEL_INSET}
        upperDecidingLength={isCorrect === null ? 0 : poem.decidingLength}
      />
    </PoemPanel>
  );
}

/** The rabbit asks on one side of the fold, and the subject lies on the other. */
export function WidePrompt(props: PromptProps) {
  const { poem, type, isCorrect, audio } = props;
  const { t } = useTranslation('lesson');
  const halfWidth = (useContentSize().width - FOLD_GUTTER) / 2;
  // The rabbit shrinks to widen the bubble for large text.
  const rabbitHeight = Math.min(
    useWidePromptHeight(),
    (halfWidth * RABBIT_HEIGHT_FRACTION) / useTextScale(),
  );
  const verse = getPrintedVerse(props);
  return (
    <View style={styles.row}>
      <View style={styles.guide}>
        <Character name={getRabbitName(isCorrect)} height={rabbitHeight} />
        <View style={styles.speech}>
          <SpeechBubble>
            <PhraseText role="heading" variant="button" color="secondary">
              {t(`instructions.${type}`)}
            </PhraseText>
            {verse !== null && <Romanization poem={poem} verse={verse} />}
          </SpeechBubble>
          {type !== 'meaning' && <Button {...audio.buttonProps} variant="secondary" isIconFilled />}
        </View>
      </View>
      <SubjectPanel {...props} width={halfWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: FOLD_GUTTER, paddingBottom: spacing.xxs },
  guide: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  speech: { flex: 1, gap: spacing.sm },
  meaningPanel: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  poemPanel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VerseSelection } from '../../../domain/poem-text/phrases';
import { IconButton } from '../../../ui/controls/icon-button';
import { SoundBars } from '../../../ui/indicators/sound-bars';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { POEM_PANEL_INSET, PoemPanel } from '../../../ui/poem/poem-panel';
import { Romanization } from '../../../ui/poem/romanization';
import { RubyVerse } from '../../../ui/poem/ruby-verse';
import { VerticalPoem } from '../../../ui/poem/vertical-poem';
import { Panel } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { spacing } from '../../../ui/theme';
import { PoemMeaning } from '../poem-meaning';
import { DecidingSyllables } from './deciding-syllables';
import { getPrintedVerse, type PromptProps } from './question-formats';

const LISTEN_BUTTON_SIZE = 52;
const VERSE_FONT_SIZES = { regular: 24, small: 20 };
const POEM_HEIGHT_FRACTION = 0.27;
const AUDIO_PANEL_PADDING = { paddingLeft: spacing.lg, paddingRight: spacing.sm };

function ListenButton({ audio }: Pick<PromptProps, 'audio'>) {
  return (
    <IconButton {...audio.buttonProps} variant="secondary" size={LISTEN_BUTTON_SIZE} isIconFilled />
  );
}

/** After the answer, the verse shows its deciding syllables and makes room for the feedback. */
function VerseSubject({ poem, verse, isCorrect, audio }: PromptProps & { verse: VerseSelection }) {
  const { isShort } = useLayout();
  const maxWidth = useContentSize().width - 2 * spacing.xxs;
  return (
    <View style={styles.verse}>
      {isCorrect === null ? (
        <View style={styles.row}>
          <RubyVerse
            poem={poem}
            verse={verse}
            fontSize={isShort ? VERSE_FONT_SIZES.small : VERSE_FONT_SIZES.regular}
            maxWidth={maxWidth - LISTEN_BUTTON_SIZE - spacing.xs}
          />
          <ListenButton audio={audio} />
        </View>
      ) : (
        <RubyVerse
          poem={poem}
          verse={verse}
          fontSize={VERSE_FONT_SIZES.small}
          maxWidth={maxWidth}
          upperDecidingLength={poem.decidingLength}
        />
      )}
      <Romanization poem={poem} verse={verse} />
    </View>
  );
}

function AudioPanel({ audio, children }: Pick<PromptProps, 'audio'> & { children: ReactNode }) {
  const paddingVertical = useLayout().isShort ? spacing.xxs : spacing.sm;
  return (
    <Panel style={[styles.row, styles.audioPanel, { paddingVertical }]}>
      {children}
      <ListenButton audio={audio} />
    </Panel>
  );
}

function DecidingSubject({ poem, audio }: Pick<PromptProps, 'poem' | 'audio'>) {
  const { paddingLeft, paddingRight } = AUDIO_PANEL_PADDING;
  const maxWidth =
    useContentSize().width - paddingLeft - paddingRight - spacing.sm - LISTEN_BUTTON_SIZE;
  return (
    <AudioPanel audio={audio}>
      <DecidingSyllables poem={poem} fontSize={32} maxWidth={maxWidth} />
    </AudioPanel>
  );
}

function ListeningSubject({ audio }: Pick<PromptProps, 'audio'>) {
  const { t } = useTranslation('lesson');
  const { isNarrowForText } = useLayout();
  return (
    <AudioPanel audio={audio}>
      <SoundBars isPlaying={audio.isPlaying} barCount={isNarrowForText ? 10 : 20} />
      <PhraseText
        aria-hidden
        variant="label"
        color="secondary"
        align="right"
        style={styles.listenLabel}
      >
        {t(audio.isPlaying ? 'audio.stop' : 'audio.listenAgain')}
      </PhraseText>
    </AudioPanel>
  );
}

function PoemSubject({ poem, audio }: Pick<PromptProps, 'poem' | 'audio'>) {
  const { width, height } = useContentSize();
  return (
    <>
      <PoemPanel style={styles.poemPanel}>
        <ListenButton audio={audio} />
        <View style={styles.poem}>
          <VerticalPoem
            poem={poem}
            maxWidth={width - 2 * POEM_PANEL_INSET - LISTEN_BUTTON_SIZE}
            maxHeight={height * POEM_HEIGHT_FRACTION}
          />
        </View>
      </PoemPanel>
      <Romanization poem={poem} verse="both" align="center" />
    </>
  );
}

function Subject(props: PromptProps) {
  const { poem, type, isCorrect, audio } = props;
  const { isShort } = useLayout();
  const verse = getPrintedVerse(props);
  if (verse === 'both' && isCorrect === null && !isShort) {
    return <PoemSubject poem={poem} audio={audio} />;
  }
  if (verse !== null) return <VerseSubject {...props} verse={verse} />;
  if (type === 'meaning') {
    return (
      <Panel>
        <PoemMeaning poemNumber={poem.number} />
      </Panel>
    );
  }
  if (type === 'deciding') return <DecidingSubject poem={poem} audio={audio} />;
  return <ListeningSubject audio={audio} />;
}

export function CompactPrompt(props: PromptProps) {
  const { t } = useTranslation('lesson');
  return (
    <>
      <PhraseText role="heading" variant="bodyBold" color="secondary" style={styles.instruction}>
        {t(`instructions.${props.type}`)}
      </PhraseText>
      <Subject {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: spacing.xxs },
  verse: { gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  audioPanel: { ...AUDIO_PANEL_PADDING, gap: spacing.sm },
  listenLabel: { flex: 1 },
  poemPanel: { flexDirection: 'row', alignItems: 'flex-end' },
  poem: { flex: 1, alignItems: 'center' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import type { Reading } from '../../../domain/karuta/reading';
import { revealPhrases, splitOpening } from '../../../domain/poem-text/reading-text';
import { useLanguage } from '../../../i18n/use-language';
import { SoundBars } from '../../../ui/indicators/sound-bars';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { CountdownNumeral, useCountdownSeconds } from './countdown';
import { useGameSelector, useScoredOutcome } from './game-actor';
import { getCompetitionNote } from './outcome-text';
import { useRevealedMoraCount } from './use-revealed-mora-count';

const INDICATOR_WIDTH = 52;
const MIN_HEIGHT_FOR_THREE_LINES = 100;
const LINE_HEIGHT_RATIO = 1.3;
const LINE_INDENT_EM = 0.6;
const MAX_PHRASE_LENGTH_EM = 9.5;
const MAX_PHRASE_PAIR_LENGTH_EM = 15.5;

interface ReadingTextProps {
  reading: Reading;
  lineCount: number;
  /** For a line of one phrase. */
  fontSize: number;
  /** For a line of two phrases. */
  pairFontSize: number;
}

function AnswerText({ reading, lineCount, fontSize, pairFontSize }: ReadingTextProps) {
  const { t } = useTranslation('karuta');
  const isEnglish = useLanguage() === 'en';
  const poem = getPoem(reading.poemNumber);
  const { deciding, rest, romanization, phraseCount } = splitOpening(
    poem,
    reading.decidingLength,
    lineCount - 1,
  );
  const note = getCompetitionNote(reading, t);
  return (
    <>
      <DecidingText
        deciding={deciding}
        rest={rest}
        reading={deciding + rest}
        fontSize={phraseCount < lineCount ? fontSize : pairFontSize}
        maxScale={1}
      />
      {note !== null && (
        <Text variant="label" size={13} maxScale={1} color="secondary">
          {note}
        </Text>
      )}
      {note === null && isEnglish && (
        <Text variant="micro" maxScale={1} color="textSecondary">
          {romanization}
        </Text>
      )}
    </>
  );
}

function RevealedText({ reading, lineCount, fontSize, pairFontSize }: ReadingTextProps) {
  const { t } = useTranslation('karuta');
  const phrases = revealPhrases(getPoem(reading.poemNumber), useRevealedMoraCount());
  if (phrases.length === 0) return <Text color="textSecondary">{t('play.listen')}</Text>;

  const hasLinePerPhrase = phrases.length <= lineCount;
  const lines = hasLinePerPhrase ? phrases : [phrases.slice(0, 2).join(' '), ...phrases.slice(2)];
  const size = hasLinePerPhrase ? fontSize : pairFontSize;
  return (
    <View testID="revealed-text" accessible accessibilityLanguage="ja-JP">
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="heading"
          size={size}
          maxScale={1}
          style={{
            marginLeft: index * size * LINE_INDENT_EM,
            lineHeight: size * LINE_HEIGHT_RATIO,
          }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

function ReadingIndicator() {
  return <SoundBars isPlaying={useGameSelector((snapshot) => snapshot.hasTag('audible'))} />;
}

/** The countdown, then each poem as it is read, then its deciding syllables. */
export function ReadingDisplay({ width, height }: { width: number; height: number }) {
  const { t } = useTranslation('karuta');
  const countdownSeconds = useCountdownSeconds();
  const isResuming = useGameSelector((snapshot) => snapshot.matches('resuming'));
  const reading = useGameSelector(({ context }) => context.game.reading);
  const ReadingText = useScoredOutcome() ? AnswerText : RevealedText;
  const textWidth = width - INDICATOR_WIDTH - spacing.xs;
  const lineCount = height >= MIN_HEIGHT_FOR_THREE_LINES ? 3 : 2;
  const fontSize = Math.min(
    textWidth / MAX_PHRASE_LENGTH_EM,
    (height - spacing.xxs) / lineCount / LINE_HEIGHT_RATIO,
  );
  const pairFontSize = Math.min(fontSize, textWidth / MAX_PHRASE_PAIR_LENGTH_EM);

  if (countdownSeconds !== null || isResuming) {
    return (
      <View style={[styles.row, styles.countdown]}>
        {countdownSeconds !== null && (
          <CountdownNumeral seconds={countdownSeconds} size={2 * fontSize} />
        )}
        <Text variant="bodyBold">{t('play.countdown')}</Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.indicator}>
        <ReadingIndicator />
      </View>
      <View style={styles.texts}>
        <ReadingText
          reading={reading}
          lineCount={lineCount}
          fontSize={fontSize}
          pairFontSize={pairFontSize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  countdown: { justifyContent: 'center', gap: spacing.md },
  indicator: { width: INDICATOR_WIDTH, alignItems: 'center' },
  texts: { flex: 1, paddingRight: spacing.xs },
});

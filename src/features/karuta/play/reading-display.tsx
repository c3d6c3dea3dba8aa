import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import type { Reading } from '../../../domain/karuta/reading';
import { useLanguage } from '../../../i18n/use-language';
import { SoundBars } from '../../../ui/indicators/sound-bars';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';
import { revealPhrases, splitOpening } from '../reading-text';
import { CountdownNumeral, useCountdownSeconds } from './countdown';
import { useGameSelector, useScoredOutcome } from './game-actor';
import { getCompetitionNote } from './outcome-text';
import { useRevealedMoraCount } from './use-revealed-mora-count';

const INDICATOR_WIDTH = 52;
/** The longest first two phrases, with their space and the box of the deciding syllables. */
const MAX_LINE_LENGTH_EM = 15.5;
const MAX_FONT_SIZE = 22;
const TALL_FONT_SIZE = 26;
const LINE_HEIGHT_RATIO = 1.3;

interface ReadingTextProps {
  reading: Reading;
  fontSize: number;
}

function AnswerText({ reading, fontSize }: ReadingTextProps) {
  const { t } = useTranslation('karuta');
  const isEnglish = useLanguage() === 'en';
  const { deciding, rest, romanization } = splitOpening(
    getPoem(reading.poemNumber),
    reading.decidingLength,
    2,
  );
  const note = getCompetitionNote(reading, t);
  return (
    <>
      <DecidingText deciding={deciding} rest={rest} fontSize={fontSize / useTextScale()} />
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

function RevealedText({ reading, fontSize, isTall }: ReadingTextProps & { isTall: boolean }) {
  const { t } = useTranslation('karuta');
  const moraCount = useRevealedMoraCount();
  if (moraCount === 0) return <Text color="textSecondary">{t('play.listen')}</Text>;

  const { verse, phrases } = revealPhrases(getPoem(reading.poemNumber), moraCount);
  const lines = isTall || verse === 'lower' ? phrases : [phrases.slice(0, 2).join(' '), phrases[2]];
  return (
    <View testID="revealed-text" accessible accessibilityLanguage="ja-JP">
      {lines.filter(Boolean).map((line, index) => (
        <Text
          key={index}
          variant="heading"
          size={fontSize}
          maxScale={1}
          style={{
            marginLeft: index * fontSize * (isTall ? 0.5 : 1),
            lineHeight: fontSize * LINE_HEIGHT_RATIO,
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

interface ReadingDisplayProps {
  width: number;
  /** A tall display has one line for each phrase. */
  isTall?: boolean;
}

/** The countdown, then each poem as it is read, then its deciding syllables. */
export function ReadingDisplay({ width, isTall = false }: ReadingDisplayProps) {
  const { t } = useTranslation('karuta');
  const countdownSeconds = useCountdownSeconds();
  const reading = useGameSelector(({ context }) => context.game.reading);
  const hasEnded = useScoredOutcome() !== null;
  const fittingSize = (width - INDICATOR_WIDTH - spacing.xs) / MAX_LINE_LENGTH_EM;
  const fontSize = isTall ? TALL_FONT_SIZE : Math.min(MAX_FONT_SIZE, Math.floor(fittingSize));

  if (countdownSeconds !== null) {
    return (
      <View style={[styles.row, styles.countdown]}>
        <CountdownNumeral seconds={countdownSeconds} size={2 * fontSize} />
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
        {hasEnded ? (
          <AnswerText reading={reading} fontSize={fontSize} />
        ) : (
          <RevealedText reading={reading} fontSize={fontSize} isTall={isTall} />
        )}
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

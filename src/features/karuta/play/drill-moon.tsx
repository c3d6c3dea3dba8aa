import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { revealPhrases } from '../../../domain/poem-text/reading-text';
import { useLanguage } from '../../../i18n/use-language';
import { Decoration } from '../../../ui/art/decoration';
import { Mist } from '../../../ui/art/mist';
import { Text } from '../../../ui/text/text';
import { CountdownNumeral, useCountdownSeconds } from './countdown';
import { useGameSelector, useScoredOutcome } from './game-actor';
import { useRevealedMoraCount } from './use-revealed-mora-count';

const COLUMN_PATTERN = /.{1,3}/g;
const LINE_HEIGHT_RATIO = 1.12;
/** Fractions of the moon's diameter. */
const FONT_RATIOS = { syllables: 0.22, countdown: 0.4 };
/** A fraction of the syllables' font size. */
const CAPTION_FONT_RATIO = 0.32;
const MIN_CAPTION_FONT_SIZE = 10;

function stackCharacters(text: string): string {
  return [...text].join('\n');
}

/** Only Japanese can be set vertically, and the moon has no room for a horizontal line. */
function DecidingCaption({ fontSize }: { fontSize: number }) {
  const { t } = useTranslation('poem');
  if (useLanguage() !== 'ja') return null;
  return (
    <Text
      aria-hidden
      variant="heading"
      size={fontSize}
      maxScale={1}
      color="cardAuthor"
      style={{ lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {stackCharacters(t('decidingSyllables'))}
    </Text>
  );
}

function DecidingColumns({ fontSize }: { fontSize: number }) {
  const { t } = useTranslation('karuta');
  const { poemNumber, decidingLength } = useGameSelector(({ context }) => context.game.reading);
  const revealedCount = useRevealedMoraCount();
  const hasEnded = useScoredOutcome() !== null;
  const phrases = revealPhrases(getPoem(poemNumber), hasEnded ? decidingLength : revealedCount);
  const columns = phrases.join('').match(COLUMN_PATTERN);
  if (!columns)
    return (
      <Text variant="bodyBold" maxScale={1}>
        {t('play.listen')}
      </Text>
    );

  return (
    <View style={styles.captioned}>
      <View
        testID={hasEnded ? undefined : 'revealed-text'}
        accessible
        accessibilityLanguage="ja-JP"
        style={styles.columns}
      >
        {columns.map((column, index) => (
          <Text
            key={index}
            variant="score"
            size={fontSize}
            maxScale={1}
            color={hasEnded ? 'cardAuthor' : 'cardText'}
            style={{ lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          >
            {stackCharacters(column)}
          </Text>
        ))}
      </View>
      <DecidingCaption fontSize={Math.max(MIN_CAPTION_FONT_SIZE, fontSize * CAPTION_FONT_RATIO)} />
    </View>
  );
}

/** Shows the countdown, and then the deciding syllables of each reading. */
export function DrillMoon({ size }: { size: number }) {
  const countdownSeconds = useCountdownSeconds();
  return (
    <View style={styles.area}>
      <Decoration name="full-moon" width={size} style={styles.moon} />
      <Mist isNight style={styles.mist} />
      <View style={styles.face}>
        {countdownSeconds === null ? (
          <DecidingColumns fontSize={size * FONT_RATIOS.syllables} />
        ) : (
          <CountdownNumeral seconds={countdownSeconds} size={size * FONT_RATIOS.countdown} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 4,
    bottom: 0,
    left: 0,
    width: '58%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  moon: { position: 'absolute' },
  mist: { bottom: '8%', left: -78 },
  face: { alignItems: 'center' },
  captioned: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  columns: { flexDirection: 'row-reverse', gap: 6 },
});

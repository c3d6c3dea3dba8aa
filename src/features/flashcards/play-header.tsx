import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCardIndex, getReportablePoemNumber, type FlashcardRun } from '../../domain/flashcards';
import type { Stopwatch } from '../../domain/stopwatch';
import { useBestFlashcardTimeMs } from '../../hooks/use-best-flashcard-time-ms';
import { TatamiEdge } from '../../ui/art/tatami';
import { ProgressBar } from '../../ui/indicators/progress-bar';
import { useLayout } from '../../ui/layout/use-layout';
import { CardCounter } from '../../ui/screen/card-counter';
import { FeedbackHeaderButton } from '../../ui/screen/feedback-links';
import { Header } from '../../ui/screen/header';
import { PauseButton } from '../../ui/screen/pause-menu';
import { Duration } from '../../ui/text/duration';
import { Text } from '../../ui/text/text';
import { spacing, textScaleLimits } from '../../ui/theme';
import { usePlayMetrics } from './use-play-metrics';

const TICK_INTERVAL_MS = 100;

function ElapsedTime({ stopwatch, size }: { stopwatch: Stopwatch; size: number }) {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(stopwatch.getElapsedMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stopwatch]);
  return <Duration durationMs={elapsedMs} size={size} color="onInverseAccent" />;
}

interface TimerRowProps {
  stopwatch: Stopwatch;
  poemNumbers: readonly number[];
}

const TimerRow = memo(function TimerRow({ stopwatch, poemNumbers }: TimerRowProps) {
  const { t } = useTranslation('flashcards');
  const { isShort } = useLayout();
  const { timerRowHeight } = usePlayMetrics();
  const bestTimeMs = useBestFlashcardTimeMs(poemNumbers);
  return (
    <View style={[styles.timerRow, { minHeight: timerRowHeight }]}>
      <ElapsedTime stopwatch={stopwatch} size={isShort ? 26 : 52} />
      {bestTimeMs !== null && (
        <View style={isShort ? styles.inlineBestTime : styles.bestTime}>
          <Text variant="label" size={12} color="onInverseMuted" maxScale={textScaleLimits.regular}>
            {t('bestTime')}
          </Text>
          <Duration durationMs={bestTimeMs} size={isShort ? 18 : 24} color="onInverse" />
        </View>
      )}
    </View>
  );
});

interface PlayHeaderProps {
  run: FlashcardRun;
  stopwatch: Stopwatch;
  onPause: () => void;
}

export function PlayHeader({ run, stopwatch, onPause }: PlayHeaderProps) {
  const cardCount = run.poemNumbers.length;
  return (
    <Header
      leading={<PauseButton onPress={onPause} />}
      center={<CardCounter cardNumber={getCardIndex(run) + 1} cardCount={cardCount} />}
      trailing={<FeedbackHeaderButton poemNumber={getReportablePoemNumber(run)} />}
    >
      <ProgressBar fraction={run.answers.length / cardCount} />
      <TimerRow stopwatch={stopwatch} poemNumbers={run.poemNumbers} />
      <TatamiEdge />
    </Header>
  );
}

const styles = StyleSheet.create({
  timerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  bestTime: { alignItems: 'flex-end' },
  inlineBestTime: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import { usePreventRemove } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getReportablePoemNumber, isRunComplete, type FlashcardRun } from '../../domain/flashcards';
import { TatamiEdge, TatamiFloor } from '../../ui/art/tatami';
import { useLayout } from '../../ui/layout/use-layout';
import { Screen } from '../../ui/screen/screen';
import { Panel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { TextScaleContext } from '../../ui/text/text-scale';
import { colors, spacing, textScaleLimits } from '../../ui/theme';
import { AnswerButtons } from './answer-buttons';
import { CardStack } from './card-stack';
import { FinishButton } from './finish-button';
import { PauseSheet } from './pause-sheet';
import { PlayHeader } from './play-header';
import { PreviousAnswer } from './previous-answer';
import { useFlashcardRun } from './use-flashcard-run';
import { usePlayMetrics } from './use-play-metrics';

interface FlashcardPlayProps {
  initialRun: FlashcardRun;
  onComplete: (run: FlashcardRun) => void;
  onQuit: () => void;
}

export function FlashcardPlay({ initialRun, onComplete, onQuit }: FlashcardPlayProps) {
  const { t } = useTranslation('flashcards');
  const { isSideBySide, textScale } = usePlayMetrics();
  const { isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const { run, stopwatch, isPaused, setIsPaused, submitAnswer, toggleAnswer } =
    useFlashcardRun(initialRun);
  const isComplete = isRunComplete(run);
  const pauseRun = () => setIsPaused(true);
  usePreventRemove(true, pauseRun);

  const instruction = (
    <Text
      variant={isSideBySide ? 'heading' : 'label'}
      align="center"
      maxScale={textScaleLimits.regular}
    >
      {t(isComplete ? 'play.lastInstruction' : 'play.instruction')}
    </Text>
  );
  const cardStack = <CardStack run={run} isFaceDown={isPaused} />;
  const previousAnswer = (
    <TextScaleContext value={textScale}>
      <PreviousAnswer run={run} onToggle={toggleAnswer} />
    </TextScaleContext>
  );
  const buttons = (
    <TextScaleContext value={textScale}>
      {isComplete ? (
        <FinishButton onPress={() => onComplete(run)} />
      ) : (
        <AnswerButtons onAnswer={submitAnswer} />
      )}
    </TextScaleContext>
  );

  return (
    <Screen
      tone="indigo"
      contentWidth="full"
      coversBottomInset={isSideBySide}
      header={<PlayHeader run={run} stopwatch={stopwatch} onPause={pauseRun} />}
      footer={!isSideBySide && buttons}
    >
      <TatamiFloor style={styles.mat}>
        {isSideBySide ? (
          <View style={styles.halves}>
            <View style={styles.cardHalf}>{cardStack}</View>
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              style={styles.controlsHalf}
              contentContainerStyle={[styles.controlsContent, { paddingBottom: insets.bottom }]}
            >
              <Panel style={[styles.controls, isShort && styles.shortControls]}>
                {!isShort && instruction}
                {previousAnswer}
                {buttons}
              </Panel>
            </ScrollView>
          </View>
        ) : (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {instruction}
            {cardStack}
            {previousAnswer}
          </ScrollView>
        )}
      </TatamiFloor>
      {!isSideBySide && <TatamiEdge />}
      {isPaused && (
        <PauseSheet
          poemNumber={getReportablePoemNumber(run)}
          onResume={() => setIsPaused(false)}
          onQuit={onQuit}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mat: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: spacing.md },
  halves: { flex: 1, flexDirection: 'row' },
  cardHalf: { flex: 1, justifyContent: 'center' },
  controlsHalf: { flex: 1, minWidth: 340 },
  controlsContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  controls: { width: '100%', maxWidth: 440, gap: spacing.lg, backgroundColor: colors.background },
  shortControls: { gap: spacing.xs, padding: spacing.xs },
});

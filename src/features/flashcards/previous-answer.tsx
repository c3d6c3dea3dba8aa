import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { getCurrentPoemNumber, type FlashcardRun } from '../../domain/flashcards';
import { getModernReading } from '../../domain/poem-text/phrases';
import { panelSurface } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { radii, spacing } from '../../ui/theme';
import { PoemOpening } from './poem-opening';
import { usePlayMetrics } from './use-play-metrics';

export function PreviousAnswer({ run }: { run: FlashcardRun }) {
  const { t } = useTranslation('flashcards');
  const { previousAnswerHeight } = usePlayMetrics();
  const answer = run.answers.at(-1);
  const poem = answer && getPoem(answer.poemNumber);

  // A screen reader's focus stays on the button, so the answer and the next card are announced.
  const cardText = getModernReading(getPoem(getCurrentPoemNumber(run)), 'lower');
  useAnnouncement(
    poem ? t('play.announcement', { answer: poem.decidingUpper, cardText }) : cardText,
  );

  return (
    <View accessible style={[styles.pill, { minHeight: previousAnswerHeight }]}>
      <Text variant="micro" color="textSecondary" maxScale={poem ? 1 : 1.5}>
        {t(poem ? 'play.previousCard' : 'play.answerPlaceholder')}
      </Text>
      {poem && <PoemOpening poem={poem} accessible={false} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...panelSurface,
    minWidth: '76%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
  },
});

import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { getCurrentPoemNumber, isRunComplete, type FlashcardRun } from '../../domain/flashcards';
import { getModernReading } from '../../domain/poem-text/phrases';
import { Icon } from '../../ui/controls/icon';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { panelSurface } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { colors, radii, spacing, textScaleLimits } from '../../ui/theme';
import { PoemOpening } from './poem-opening';
import { usePlayMetrics } from './use-play-metrics';

const CHECKBOX_SIZE = 22;

/** A screen reader's focus stays on the button, so the answer and the next card are announced. */
function useRunAnnouncement(run: FlashcardRun): void {
  const { t } = useTranslation('flashcards');
  const answer = run.answers.at(-1);
  const cardText = getModernReading(getPoem(getCurrentPoemNumber(run)), 'lower');
  const key = isRunComplete(run) ? 'play.lastAnnouncement' : 'play.announcement';
  useAnnouncement(
    answer ? t(key, { answer: getPoem(answer.poemNumber).decidingUpper, cardText }) : cardText,
  );
}

/** Shows the latest answer. A tap marks that card as missed, or as recalled again. */
export function PreviousAnswer({ run, onToggle }: { run: FlashcardRun; onToggle: () => void }) {
  const { t } = useTranslation('flashcards');
  const { isNarrowForText } = useLayout();
  const { previousAnswerHeight } = usePlayMetrics();
  useRunAnnouncement(run);
  const answer = run.answers.at(-1);
  const pillStyle = [styles.pill, { minHeight: previousAnswerHeight }];

  if (!answer) {
    return (
      <View style={[pillStyle, styles.placeholder]}>
        <Text variant="micro" color="textSecondary" maxScale={textScaleLimits.regular}>
          {t('play.answerPlaceholder')}
        </Text>
      </View>
    );
  }

  const poem = getPoem(answer.poemNumber);
  const isMissed = !answer.isRecalled;
  return (
    <Touchable
      role="checkbox"
      label={`${t('play.markMissed')}: ${poem.decidingUpper}`}
      aria-checked={isMissed}
      onPress={onToggle}
      style={pillStyle}
    >
      {!isNarrowForText && (
        <Text variant="micro" color="textSecondary" maxScale={1}>
          {t(isRunComplete(run) ? 'play.answer' : 'play.previousCard')}
        </Text>
      )}
      <PoemOpening poem={poem} accessible={false} />
      <View style={styles.correction}>
        <View style={[styles.checkbox, isMissed && styles.checkedBox]}>
          {isMissed && <Icon glyph={XIcon} color="onSecondary" size={14} />}
        </View>
        <Text variant="micro" color="secondary" maxScale={1}>
          {t('play.markMissed')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...panelSurface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.button,
  },
  placeholder: { justifyContent: 'center' },
  correction: { alignItems: 'center', paddingTop: spacing.xxs },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  },
  checkedBox: { backgroundColor: colors.secondary },
});

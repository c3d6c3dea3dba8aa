import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Question } from '../../../domain/lesson/lesson';
import { useLanguage } from '../../../i18n/use-language';
import { Character } from '../../../ui/art/character';
import { TATAMI_EDGE_HEIGHT } from '../../../ui/art/tatami';
import { Button } from '../../../ui/controls/button';
import { DoubleTapGuard } from '../../../ui/controls/double-tap-guard';
import { ContentColumn } from '../../../ui/layout/content-column';
import { useLayout } from '../../../ui/layout/use-layout';
import { useSideInsetStyles } from '../../../ui/layout/use-side-inset-styles';
import { ReportCardButton } from '../../../ui/screen/feedback-links';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { colors, radii, spacing, textScaleLimits } from '../../../ui/theme';
import { getAnswer, getFeedbackText, getRabbitName, type Answer } from './answer-feedback';

const RABBIT_HEIGHT = 104;
const RABBIT_OVERHANG = 30;
const MAX_FEEDBACK_TEXT_SCALE = 1.5;

function FeedbackMessage({ answer }: { answer: Answer }) {
  const { t } = useTranslation('lesson');
  const { isWide, isShort, isNarrowForText } = useLayout();
  const { title, message } = getFeedbackText(answer, useLanguage(), t);
  useAnnouncement(`${title} ${message}`);

  const isCorrect = answer.selectedPoem === answer.poem;
  // The footer does not scroll, so its text must leave room for the choices.
  const maxScale = isShort ? textScaleLimits.regular : MAX_FEEDBACK_TEXT_SCALE;
  return (
    <View style={[styles.feedback, isWide && styles.wideFeedback]}>
      {!isWide && !isShort && !isNarrowForText && (
        <Character name={getRabbitName(isCorrect)} height={RABBIT_HEIGHT} style={styles.rabbit} />
      )}
      <View accessible style={styles.texts}>
        <Text
          variant="heading"
          size={19}
          maxScale={maxScale}
          color={isCorrect ? 'primary' : 'secondary'}
        >
          {title}
        </Text>
        <Text variant="caption" size={isShort ? 13 : 15} maxScale={maxScale}>
          {message}
        </Text>
      </View>
    </View>
  );
}

interface QuestionFooterProps {
  question: Question;
  isLast: boolean;
  onNext: () => void;
}

export function QuestionFooter({ question, isLast, onNext }: QuestionFooterProps) {
  const { t } = useTranslation('lesson');
  const { isWide } = useLayout();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { margins, padding } = useSideInsetStyles();
  const answer = getAnswer(question);
  const reportButton = <ReportCardButton poemNumber={question.poemNumber} hidesPoem={!answer} />;

  return (
    <View style={[margins, padding, { paddingBottom }, answer && styles.answered]}>
      <ContentColumn style={isWide ? styles.row : styles.column}>
        {answer && <FeedbackMessage answer={answer} />}
        {isWide && <View style={answer && styles.wideReport}>{reportButton}</View>}
        {answer && (
          <DoubleTapGuard style={isWide && styles.wideNext}>
            <Button
              label={t(isLast ? 'showResults' : 'next')}
              trailingIcon={CaretRightIcon}
              onPress={onNext}
            />
          </DoubleTapGuard>
        )}
        {!isWide && reportButton}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  answered: {
    marginTop: -TATAMI_EDGE_HEIGHT,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  column: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  feedback: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  wideFeedback: { flex: 1 },
  rabbit: { marginTop: -RABBIT_OVERHANG },
  texts: { flex: 1 },
  wideReport: { maxWidth: '36%' },
  wideNext: { minWidth: '22%' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import type { FlashcardAnswer } from '../../domain/flashcards';
import { useSettings } from '../../hooks/use-settings';
import { formatSeconds } from '../../i18n/format-seconds';
import { PoemResultRow } from '../../ui/results/poem-result-row';
import { ListPanel } from '../../ui/surfaces/panel';
import { Duration } from '../../ui/text/duration';
import { SectionHeader } from '../../ui/text/section-header';
import { spacing } from '../../ui/theme';

function AnswerRow({
  answer,
  noVoicingMarks,
}: {
  answer: FlashcardAnswer;
  noVoicingMarks: boolean;
}) {
  const { t } = useTranslation('flashcards');
  const outcomeLabel = answer.isRecalled
    ? `${formatSeconds(answer.responseTimeMs)} ${t('results.totalUnit')}`
    : t('play.missed');
  const duration = answer.isRecalled && (
    <Duration durationMs={answer.responseTimeMs} size={22} color="accentText" accessible={false} />
  );
  return (
    <PoemResultRow
      poem={getPoem(answer.poemNumber)}
      noVoicingMarks={noVoicingMarks}
      outcomeLabel={outcomeLabel}
      trailing={duration}
    />
  );
}

export function AnswerList({ title, answers }: { title: string; answers: FlashcardAnswer[] }) {
  const [{ noVoicingMarks }] = useSettings();
  if (answers.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={title} />
      <ListPanel>
        {answers.map((answer) => (
          <AnswerRow key={answer.poemNumber} answer={answer} noVoicingMarks={noVoicingMarks} />
        ))}
      </ListPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});

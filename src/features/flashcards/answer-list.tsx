import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import type { FlashcardAnswer } from '../../domain/flashcards';
import { getModernReading } from '../../domain/poem-text/phrases';
import { useSettings } from '../../hooks/use-settings';
import { TakingCard } from '../../ui/cards/taking-card';
import { Icon } from '../../ui/controls/icon';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { openPoemDetail } from '../../ui/screen/open-poem-detail';
import { ListPanel } from '../../ui/surfaces/panel';
import { SectionHeader } from '../../ui/text/section-header';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { Duration } from './duration';
import { PoemOpening } from './poem-opening';

function AnswerRow({
  answer,
  noVoicingMarks,
}: {
  answer: FlashcardAnswer;
  noVoicingMarks: boolean;
}) {
  const { isNarrowForText } = useLayout();
  const poem = getPoem(answer.poemNumber);
  const duration = answer.isRecalled && (
    <Duration durationMs={answer.responseTimeMs} size={22} color="accentText" />
  );
  return (
    <Touchable
      label={`${poem.decidingUpper}, ${getModernReading(poem, 'lower')}`}
      onPress={() => openPoemDetail(poem.number)}
      style={styles.row}
    >
      <TakingCard poem={poem} width={40} noVoicingMarks={noVoicingMarks} accessible={false} />
      <View style={styles.texts}>
        <PoemOpening poem={poem} />
        <Text variant="caption" color="textSecondary">
          {poem.lower}
        </Text>
        {isNarrowForText && duration}
      </View>
      {!isNarrowForText && duration}
      {!answer.isRecalled && <Icon glyph={CaretRightIcon} color="textSecondary" size={18} />}
    </Touchable>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  texts: { flex: 1 },
});

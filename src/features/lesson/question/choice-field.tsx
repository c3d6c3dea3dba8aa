import type { ComponentRef, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { chunkItems } from '../../../domain/arrays';
import type { Question } from '../../../domain/lesson/lesson';
import { useSettings } from '../../../hooks/use-settings';
import { TatamiEdge, TatamiFloor } from '../../../ui/art/tatami';
import { DoubleTapGuard } from '../../../ui/controls/double-tap-guard';
import { getAnswer } from './answer-feedback';
import { Choice } from './choice';
import { QUESTION_FORMATS } from './question-formats';
import { usePendingChoice } from './use-pending-choice';
import { FIELD_PADDING, useChoiceGrid } from './use-question-layout';

interface ChoiceFieldProps {
  question: Question;
  correctChoiceRef: Ref<ComponentRef<typeof View>>;
  onSelect: (poemNumber: number) => void;
}

interface ChoiceRowsProps extends ChoiceFieldProps {
  grid: ReturnType<typeof useChoiceGrid>;
  noVoicingMarks: boolean;
}

/** Holds the pending choice, so that its mark does not wait for a render of the whole field. */
function ChoiceRows({
  question,
  grid,
  noVoicingMarks,
  correctChoiceRef,
  onSelect,
}: ChoiceRowsProps) {
  const { pendingPoemNumber, selectChoice } = usePendingChoice(onSelect);
  const answer = getAnswer(question);

  return chunkItems(question.choices, grid.columnCount).map((poemNumbers, rowIndex) => (
    <View key={rowIndex} style={[styles.row, { gap: grid.gap }]}>
      {poemNumbers.map((poemNumber) => (
        <Choice
          key={poemNumber}
          ref={poemNumber === question.poemNumber ? correctChoiceRef : null}
          poem={getPoem(poemNumber)}
          content={QUESTION_FORMATS[question.type].choiceContent}
          answer={answer}
          width={grid.columnWidth}
          cardWidth={grid.cardWidth}
          noVoicingMarks={noVoicingMarks}
          isSelected={poemNumber === (question.selectedPoemNumber ?? pendingPoemNumber)}
          isCorrect={poemNumber === question.poemNumber}
          onSelect={selectChoice}
        />
      ))}
    </View>
  ));
}

export function ChoiceField(props: ChoiceFieldProps) {
  const { t } = useTranslation('lesson');
  const [{ noVoicingMarks }] = useSettings();
  const { type, selectedPoemNumber } = props.question;
  const isAnswered = selectedPoemNumber !== null;
  const grid = useChoiceGrid(QUESTION_FORMATS[type].choiceContent, isAnswered);

  return (
    <TatamiFloor style={styles.floor}>
      <TatamiEdge />
      <DoubleTapGuard
        role="group"
        aria-label={t('choices')}
        style={[styles.grid, { rowGap: grid.rowGap }]}
      >
        <ChoiceRows {...props} grid={grid} noVoicingMarks={noVoicingMarks} />
      </DoubleTapGuard>
      {/* The feedback covers this edge, except at its rounded corners. */}
      <View style={isAnswered && styles.hidden}>
        <TatamiEdge />
      </View>
    </TatamiFloor>
  );
}

const styles = StyleSheet.create({
  floor: { flexGrow: 1, justifyContent: 'space-between' },
  hidden: { opacity: 0 },
  grid: { paddingVertical: FIELD_PADDING },
  row: { flexDirection: 'row', justifyContent: 'center' },
});

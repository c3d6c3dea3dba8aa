import type { ComponentRef, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { createRange } from '../../../domain/arrays';
import { CHOICE_COUNT, type Question } from '../../../domain/lesson/lesson';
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

export function ChoiceField({ question, correctChoiceRef, onSelect }: ChoiceFieldProps) {
  const { t } = useTranslation('lesson');
  const [{ noVoicingMarks }] = useSettings();
  const { choiceContent } = QUESTION_FORMATS[question.type];
  const { pendingPoemNumber, selectChoice } = usePendingChoice(onSelect);
  const answer = getAnswer(question);
  const { columnCount, columnWidth, cardWidth, gap, rowGap } = useChoiceGrid(
    choiceContent,
    answer !== null,
  );
  const rows = createRange(CHOICE_COUNT / columnCount).map((rowIndex) =>
    question.choices.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <TatamiFloor style={styles.floor}>
      <TatamiEdge />
      <DoubleTapGuard role="group" aria-label={t('choices')} style={[styles.grid, { rowGap }]}>
        {rows.map((poemNumbers, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {poemNumbers.map((poemNumber) => (
              <View
                key={poemNumber}
                ref={poemNumber === question.poemNumber ? correctChoiceRef : null}
                collapsable={false}
                style={{ width: columnWidth }}
              >
                <Choice
                  poem={getPoem(poemNumber)}
                  content={choiceContent}
                  answer={answer}
                  cardWidth={cardWidth}
                  noVoicingMarks={noVoicingMarks}
                  isSelected={poemNumber === (question.selectedPoemNumber ?? pendingPoemNumber)}
                  isCorrect={poemNumber === question.poemNumber}
                  onSelect={selectChoice}
                />
              </View>
            ))}
          </View>
        ))}
      </DoubleTapGuard>
      {/* The feedback covers this edge, except at its rounded corners. */}
      <View style={answer && styles.hidden}>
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

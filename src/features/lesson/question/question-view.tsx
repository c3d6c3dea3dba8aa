import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { getPoem } from '../../../content/poems';
import { getItemAt } from '../../../domain/arrays';
import type { LessonSession } from '../../../domain/lesson/lesson';
import { useSideInsetStyles } from '../../../ui/layout/use-side-inset-styles';
import { useIsMotionReduced } from '../../../ui/motion/reduced-motion';
import { ChoiceField } from './choice-field';
import { QuestionFooter } from './question-footer';
import { QuestionPrompt } from './question-prompt';
import { useAnswerSaver } from './use-answer-saver';

const MARK_LABEL_MARGIN = 24;

interface QuestionViewProps {
  lesson: LessonSession;
  questionIndex: number;
  onNext: () => void;
}

/** Give each question its own `key`, so that its audio, timer and marks end with it. */
export function QuestionView({ lesson, questionIndex, onNext }: QuestionViewProps) {
  const question = getItemAt(lesson.questions, questionIndex);
  const saveAnswer = useAnswerSaver(lesson.id, questionIndex, question.poemNumber);
  const isMotionReduced = useIsMotionReduced();
  const { margins, padding } = useSideInsetStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const correctChoiceRef = useRef<ComponentRef<typeof View>>(null);

  // The feedback shortens the scroll view, which can hide the correct choice.
  function revealCorrectChoice({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (question.isCorrect === null || !contentRef.current) return;
    correctChoiceRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const topMargin = Math.max(MARK_LABEL_MARGIN, (layout.height - height) / 2);
      const y = Math.max(0, top - topMargin);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        style={margins}
        contentContainerStyle={[styles.content, padding]}
        onLayout={revealCorrectChoice}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <QuestionPrompt
            poem={getPoem(question.poemNumber)}
            type={question.type}
            isCorrect={question.isCorrect}
          />
          <ChoiceField
            question={question}
            correctChoiceRef={correctChoiceRef}
            onSelect={saveAnswer}
          />
        </View>
      </ScrollView>
      <QuestionFooter
        question={question}
        isLast={questionIndex === lesson.questions.length - 1}
        onNext={onNext}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

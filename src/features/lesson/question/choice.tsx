import { memo, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Language } from '../../../domain/language';
import type { Poem } from '../../../domain/poem';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useLanguage } from '../../../i18n/use-language';
import { Touchable } from '../../../ui/controls/touchable';
import { AnswerMark } from '../../../ui/indicators/answer-mark';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { SHAKE, useAnimation } from '../../../ui/motion/use-animation';
import { Romanization } from '../../../ui/poem/romanization';
import type { Answer } from './answer-feedback';
import { AuthorTile, LowerVerseCard, PoemTile, UpperVerseCard } from './choice-faces';
import { isSingleVerse, type ChoiceContent } from './question-formats';

function getSpokenLabel(poem: Poem, content: ChoiceContent, language: Language) {
  if (content === 'author' && language === 'en') return { label: poem.authorEnglish };
  const label = content === 'author' ? poem.authorKana : getModernReading(poem, content);
  return { label, accessibilityLanguage: 'ja-JP' };
}

/** A plain view until it shakes, because an animated one is slower to mount and to update. */
function ShakingView({ isShaking, style, children }: ViewProps & { isShaking: boolean }) {
  const shake = useAnimation(SHAKE);
  if (!isShaking) return <View style={style}>{children}</View>;
  return <AnimatedView style={[style, shake]}>{children}</AnimatedView>;
}

interface ChoiceProps {
  ref: Ref<ComponentRef<typeof View>>;
  poem: Poem;
  content: ChoiceContent;
  /** Null until the answer is saved, which is two frames after `isSelected` turns true. */
  answer: Answer | null;
  isSelected: boolean;
  isCorrect: boolean;
  width: number;
  cardWidth: number;
  noVoicingMarks: boolean;
  onSelect: (poemNumber: number) => void;
}

export const Choice = memo(function Choice({
  ref,
  poem,
  content,
  answer,
  isSelected,
  isCorrect,
  width,
  cardWidth,
  noVoicingMarks,
  onSelect,
}: ChoiceProps) {
  const { t } = useTranslation('lesson');
  const language = useLanguage();
  const isRevealed = isCorrect && answer !== null;
  const markLabel =
    isRevealed || isSelected ? t(isCorrect ? 'marks.correct' : 'marks.selected') : undefined;

  return (
    <View ref={ref} collapsable={false} style={{ width }}>
      <Touchable
        {...getSpokenLabel(poem, content, language)}
        accessibilityValue={{ text: markLabel }}
        disabled={answer !== null}
        onPress={() => onSelect(poem.number)}
        style={[styles.choice, answer && !markLabel && styles.dimmed]}
      >
        <ShakingView
          isShaking={answer !== null && isSelected && !isCorrect}
          style={isSingleVerse(content) ? styles.card : styles.tile}
        >
          {content === 'lower' && (
            <LowerVerseCard
              poem={poem}
              width={cardWidth}
              noVoicingMarks={noVoicingMarks}
              answer={markLabel ? answer : null}
            />
          )}
          {content === 'upper' && (
            <UpperVerseCard poem={poem} width={cardWidth} isHighlighted={isRevealed} />
          )}
          {content === 'author' && <AuthorTile poem={poem} />}
          {content === 'both' && <PoemTile poem={poem} />}
          {markLabel !== undefined && <AnswerMark isCorrect={isCorrect} label={markLabel} />}
        </ShakingView>
        {isSingleVerse(content) && (
          <Romanization
            poem={poem}
            verse={content}
            separator={'\n'}
            variant="micro"
            color="text"
            align="center"
          />
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  choice: { flexGrow: 1, gap: 6 },
  dimmed: { opacity: 0.7 },
  card: { alignSelf: 'center' },
  tile: { flexGrow: 1 },
});

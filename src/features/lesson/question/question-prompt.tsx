import { memo, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuestionType } from '../../../domain/lesson/lesson';
import type { Poem } from '../../../domain/poem';
import { ContentColumn } from '../../../ui/layout/content-column';
import { Notice } from '../../../ui/surfaces/notice';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { spacing } from '../../../ui/theme';
import { useVerseAudio } from '../use-verse-audio';
import { CompactPrompt } from './compact-prompt';
import { QUESTION_FORMATS } from './question-formats';
import { useHasWidePrompt } from './use-question-layout';
import { WidePrompt } from './wide-prompt';

interface QuestionPromptProps {
  poem: Poem;
  type: QuestionType;
  isCorrect: boolean | null;
}

export const QuestionPrompt = memo(function QuestionPrompt({
  poem,
  type,
  isCorrect,
}: QuestionPromptProps) {
  const { t } = useTranslation('lesson');
  const audio = useVerseAudio(
    QUESTION_FORMATS[type].clipKinds.map((kind) => ({ kind, poemNumber: poem.number })),
  );
  // `audio.hasFailed` resets with each new playback, and the printed verse must stay.
  const [isAudible, setIsAudible] = useState(!audio.isMuted);
  if (isAudible && audio.hasFailed) setIsAudible(false);
  const displayedType = type === 'listening' && !isAudible ? 'lowerVerse' : type;
  const isListening = displayedType === 'listening';

  const startListening = useEffectEvent(() => {
    if (isListening) audio.playVerse();
  });
  useEffect(() => startListening(), []);
  // An announcement would drown out the deciding syllables of a listening question.
  useAnnouncement(isListening ? null : t(`instructions.${displayedType}`), { isQueued: true });

  const Prompt = useHasWidePrompt() ? WidePrompt : CompactPrompt;
  return (
    <ContentColumn testID="question-prompt" style={styles.column}>
      <Prompt poem={poem} type={displayedType} isCorrect={isCorrect} audio={audio} />
      {audio.errorMessage !== null && <Notice isAlert message={audio.errorMessage} />}
    </ContentColumn>
  );
});

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
});

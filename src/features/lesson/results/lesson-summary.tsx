import { useTranslation } from 'react-i18next';

import { ScoreSummary } from '../../../ui/results/score-summary';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { textScaleLimits } from '../../../ui/theme';

interface LessonSummaryProps {
  correctCount: number;
  questionCount: number;
  isCelebration: boolean;
}

function getGrade({ correctCount, questionCount, isCelebration }: LessonSummaryProps) {
  if (correctCount === questionCount) return 'perfect';
  return isCelebration ? 'good' : 'finished';
}

export function LessonSummary(props: LessonSummaryProps) {
  const { correctCount, questionCount, isCelebration } = props;
  const { t } = useTranslation('lesson');
  const scoreLabel = t('results.score', { correctCount, questionCount });
  useAnnouncement(scoreLabel);

  return (
    <>
      <Text
        role="heading"
        variant="title"
        size={28}
        maxScale={textScaleLimits.regular}
        align="center"
      >
        {t(`results.${getGrade(props)}`)}
      </Text>
      <ScoreSummary
        pose={isCelebration ? 'cheering' : 'greeting'}
        label={scoreLabel}
        caption={t('results.scorePrefix', { questionCount })}
        score={String(correctCount)}
        unit={t('results.scoreSuffix')}
      />
    </>
  );
}

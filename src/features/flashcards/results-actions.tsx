import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { useLayout } from '../../ui/layout/use-layout';
import { navigateBack } from '../../ui/screen/navigate-back';

interface ResultsActionsProps {
  missedCount: number;
  isFullSet: boolean;
  onRetryMissed: () => void;
  onPlayFullSet: () => void;
}

export function ResultsActions({
  missedCount,
  isFullSet,
  onRetryMissed,
  onPlayFullSet,
}: ResultsActionsProps) {
  const { t } = useTranslation('flashcards');
  const { isLandscapePhone, isNarrowForText } = useLayout();
  const retryButton = missedCount > 0 && (
    <Button label={t('results.retryMissed', { count: missedCount })} onPress={onRetryMissed} />
  );

  return (
    <>
      {!isLandscapePhone && retryButton}
      <ButtonRow>
        <Button variant="secondary" label={t('results.done')} onPress={navigateBack} />
        <Button
          variant={missedCount > 0 ? 'secondary' : 'primary'}
          icon={isNarrowForText ? undefined : ArrowCounterClockwiseIcon}
          label={t(isFullSet ? 'results.playAgain' : 'results.playFullSet')}
          onPress={onPlayFullSet}
        />
        {isLandscapePhone && retryButton}
      </ButtonRow>
    </>
  );
}
